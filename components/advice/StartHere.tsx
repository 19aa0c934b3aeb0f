import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PICTURES } from '@/assets/guide/lure';
import { Greyed } from '@/components/forecast/Greyed';
import { openEntry } from '@/components/guide/openEntry';
import { Plate } from '@/components/guide/Plate';
import { RigThumb } from '@/components/rigs/RigThumb';
import { Notice } from '@/components/ui/Notice';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { GAP, PANEL_PADDING } from '@/constants/theme';
import { FISH_GUIDES } from '@/data/guide/fish';
import { getHeadlineKey } from '@/domain/advice/getHeadlineKey';
import { useAdvice, useBoxAdvice } from '@/hooks/useAdvice';
import { useClosedSeason } from '@/hooks/useClosedSeason';
import { useFormat } from '@/hooks/useFormat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { SpotOutlook } from '@/hooks/useOutlook';
import type { Advice } from '@/types/advice';
import { dotted } from '@/utils/dotted';
import { localDateOf } from '@/utils/localTime';

import { AdviceReasonsSheet } from './AdviceReasonsSheet';
import { AdviceWindowCaption } from './AdviceWindowCaption';
import { BestOwnedRow } from './BoxAdviceRows';
import { formatLocation, formatOffering } from './formatAdvice';
import { IceFreeToggle } from './WaterObservationInputs';

interface StartHereProps {
  outlook: SpotOutlook;
}

function StartSummary({ advice: { start, location } }: { advice: Advice }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const { offering } = start;
  const { title, presentation, weight, hook, colour } = formatOffering(start, t, format);
  const details = dotted(weight, hook, colour);
  return (
    <Tappable onPress={() => openEntry(offering)} style={styles.summary}>
      <View style={styles.picture}>
        {offering.kind === 'lure' ? (
          <Plate picture={PICTURES[offering.id]} style={styles.plate} />
        ) : (
          <RigThumb id={start.setup.rig} />
        )}
      </View>
      <View style={isLargeText ? styles.stackedText : styles.summaryText}>
        <Text variant="strong">{title}</Text>
        <Text>{formatLocation(location, t, format)}</Text>
        <Text>{presentation}</Text>
        {details !== '' && (
          <Text variant="small" tone="soft">
            {details}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

function StartPanel({ outlook }: StartHereProps) {
  const { t } = useTranslation();
  const { spot, target, now } = outlook;
  const { advice, adviceWindow } = useAdvice(outlook);
  const adviceDate = localDateOf(adviceWindow?.start ?? now, spot.timeZone);
  const isClosed = useClosedSeason(spot, target.id, [adviceDate])?.season.scope === 'general';
  const bestOwned = useBoxAdvice(advice)?.best;
  const [isSheetOpen, setSheetOpen] = useState(false);

  if (!advice || isClosed) {
    return (
      <Panel label={t('advice.title')}>
        <PanelBody>
          <Text tone="soft">{t(isClosed ? 'advice.closedSeason' : 'advice.unknownHere')}</Text>
        </PanelBody>
      </Panel>
    );
  }

  const openSpecies = (params: { view: string; method?: string }) =>
    router.push({ pathname: '/guide/fish/[id]', params: { id: target.id, ...params } });
  const setupLink = (
    <TextLink
      label={t('advice.fullSetup')}
      onPress={() => openSpecies({ view: 'catch', method: advice.start.setup.method })}
    />
  );

  return (
    <>
      <Panel label={t('advice.title')} action={setupLink}>
        <PanelBody>
          {FISH_GUIDES[target.id].status === 'protected' && (
            <Notice
              kind="caution"
              action={{ label: t('advice.rules'), onPress: () => openSpecies({ view: 'rules' }) }}
            >
              {t('advice.protected')}
            </Notice>
          )}
          <AdviceWindowCaption adviceWindow={adviceWindow} timeZone={spot.timeZone} />
          <StartSummary advice={advice} />
          <Text variant="small" tone="soft">
            {t('advice.caveat')}
          </Text>
          <IceFreeToggle spotSite={outlook} conditions={advice.conditions} />
        </PanelBody>
        <View style={styles.reasonRow}>
          <Text variant="small" style={styles.reason}>
            {t(`advice.${getHeadlineKey(advice)}`)}
          </Text>
          <TextLink label={t('advice.why')} onPress={() => setSheetOpen(true)} />
        </View>
        {bestOwned && <BestOwnedRow {...bestOwned} />}
      </Panel>
      {isSheetOpen && (
        <AdviceReasonsSheet
          spotSite={outlook}
          advice={advice}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}

/** The starting depth, structure, lure or bait, and retrieve for the target and spot of `outlook`. */
export function StartHere({ outlook }: StartHereProps) {
  return (
    <Greyed when={outlook.isStale}>
      <StartPanel outlook={outlook} />
    </Greyed>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 12 },
  picture: { width: '36%' },
  plate: { minHeight: 83 },
  summaryText: { flex: 1 },
  stackedText: { width: '100%' },
  reasonRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: GAP,
    paddingHorizontal: PANEL_PADDING,
  },
  reason: { flexGrow: 1, flexBasis: 140, paddingVertical: 8 },
});
