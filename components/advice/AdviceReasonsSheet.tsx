import { useTranslation } from 'react-i18next';

import { openEntry } from '@/components/guide/openEntry';
import { FactRow } from '@/components/ui/FactRow';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import type { SpotSite } from '@/hooks/useOutlook';
import type { Advice } from '@/types/advice';
import type { GuideRef } from '@/types/guideIds';

import { formatLocation, formatOffering, formatReasons } from './formatAdvice';
import { ClarityChoice } from './WaterObservationInputs';

const MIN_CLEAR_VISIBILITY_CM = 150;
const MAX_MURKY_VISIBILITY_CM = 40;

interface AdviceReasonsSheetProps {
  spotSite: SpotSite;
  advice: Advice;
  onClose: () => void;
}

/** Lists each part of `advice` with its reasons, and the readings that were missing. */
export function AdviceReasonsSheet({ spotSite, advice, onClose }: AdviceReasonsSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { location, start, conditions } = advice;
  const { title, weight, colour, presentation } = formatOffering(start, t, format);

  function navigateToEntry(entry: GuideRef) {
    onClose();
    openEntry(entry);
  }

  return (
    <Sheet title={t('advice.whyTitle')} onClose={onClose}>
      <ClarityChoice spotSite={spotSite} />
      <Text variant="caption" tone="soft">
        {t('lures.clarity.hint', {
          clearDepth: format.measure('tackleCm', MIN_CLEAR_VISIBILITY_CM),
          murkyDepth: format.measure('tackleCm', MAX_MURKY_VISIBILITY_CM),
        })}
      </Text>
      <Panel>
        <FactRow
          label={t('advice.where')}
          value={formatLocation(location, t, format)}
          note={location.reasons.map((reason) => t(`advice.location.${reason}`)).join(' ')}
        />
        <FactRow
          label={t('advice.what')}
          value={title}
          note={formatReasons(start, t)}
          onPress={() => navigateToEntry(start.offering)}
        />
        {start.weight && (
          <FactRow
            label={t('advice.weight')}
            value={weight}
            note={t(`advice.weightReason.${start.weight.reason}`)}
          />
        )}
        {start.kind === 'lure' && (
          <FactRow
            label={t('advice.colour')}
            value={colour}
            note={t(colour === null ? 'advice.colourUnknown' : 'advice.colourReason')}
          />
        )}
        {start.kind === 'lure' ? (
          <FactRow
            label={t('advice.how')}
            value={presentation}
            note={t(`advice.retrieve.${start.retrieve.reason}`)}
            onPress={() => navigateToEntry({ kind: 'retrieve', id: start.retrieve.id })}
          />
        ) : (
          <FactRow
            label={t('advice.how')}
            value={presentation}
            onPress={() => navigateToEntry({ kind: 'rig', id: start.setup.rig })}
          />
        )}
      </Panel>
      {conditions.windMs === null && <Notice>{t('advice.missing.wind')}</Notice>}
      {spotSite.site.mode === 'marine' && (
        <Notice>
          {t(conditions.tide === 'unknown' ? 'advice.missing.tide' : 'advice.notSlack')}
        </Notice>
      )}
      <Text variant="small" tone="soft">
        {t('advice.limits')}
      </Text>
    </Sheet>
  );
}
