import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PICTURES } from '@/assets/guide/lure';
import { formatOffering, formatReasons } from '@/components/advice/formatAdvice';
import { openEntry } from '@/components/guide/openEntry';
import { Plate } from '@/components/guide/Plate';
import { Prose } from '@/components/guide/Prose';
import { ProsePanel } from '@/components/guide/ProsePanel';
import { FactRow } from '@/components/ui/FactRow';
import { Notice } from '@/components/ui/Notice';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { FISH_GUIDES } from '@/data/guide/fish';
import { KNOTS } from '@/data/guide/knots';
import { LURES } from '@/data/guide/lures';
import { RIGS } from '@/data/guide/rigs';
import { listSpeciesOfferings } from '@/domain/lures/lureOfferings';
import { useSelectedAdvice } from '@/hooks/useAdvice';
import { useFormat } from '@/hooks/useFormat';
import { useGuideText } from '@/hooks/useGuideText';
import { useLureWords } from '@/hooks/useLureWords';
import type { LureAdvice } from '@/types/advice';
import type { Lure } from '@/types/lure';
import type { Species } from '@/types/species';
import { dotted } from '@/utils/dotted';

import { ColourByWater } from './ColourByWater';
import { LureRow } from './LureRow';
import { RetrievePanel } from './RetrievePanel';
import { SizeBySpecies } from './SizeBySpecies';

function AdviceNotice({ advice, target }: { advice: LureAdvice; target: Species }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { size, weight, colour } = formatOffering(advice, t, format);
  return (
    <Notice icon="fish">
      <Text variant="smallStrong">
        {dotted(
          t('lures.browse.today', { name: format.name(target) }),
          advice.exclusion === null && dotted(size, weight, colour),
        )}
      </Text>
      <Text variant="small">{formatReasons(advice, t)}</Text>
    </Notice>
  );
}

export function LureEntry({ lure }: { lure: Lure }) {
  const { t } = useTranslation();
  const format = useFormat();
  const depth = useLureWords().formatDepth(lure);
  const { target, advice } = useSelectedAdvice();
  const offerings = useMemo(
    () => listSpeciesOfferings(lure.id, Object.values(FISH_GUIDES), target.id),
    [lure, target],
  );
  const text = useGuideText('lure')[lure.id];

  const lureAdvice = advice?.lures.find(({ offering }) => offering.id === lure.id);
  const needsWireNote =
    lure.leader !== 'wire' &&
    offerings.some(({ fishId }) => FISH_GUIDES[fishId].setups[0].leader.material === 'wire');

  return (
    <>
      <Plate large picture={PICTURES[lure.id]} alt={format.name(lure)} />
      <Prose>{text.summary}</Prose>
      <RetrievePanel
        lure={lure}
        advisedId={lureAdvice?.exclusion === null ? lureAdvice.retrieve.id : undefined}
      />
      {lureAdvice && <AdviceNotice advice={lureAdvice} target={target} />}
      {lure.family === 'ice' && <Notice kind="caution">{t('lures.entry.iceSafety')}</Notice>}
      <SizeBySpecies offerings={offerings} />
      <ColourByWater palette={lure.palette} />
      <Panel label={t('lures.entry.action')}>
        <PanelBody>
          <Prose>{text.action}</Prose>
        </PanelBody>
        <FactRow label={t('lures.entry.depth')} value={depth} />
        <FactRow label={t('lures.entry.speed')} value={t(`lures.pace.${lure.pace}`)} />
        <FactRow
          label={t('lures.entry.snags')}
          value={t(`lures.entry.snagRisk.${lure.snagRisk}`)}
        />
      </Panel>
      <ProsePanel label={t('lures.entry.shines')}>{text.shines}</ProsePanel>
      <ProsePanel label={t('lures.entry.leave')}>{text.leave}</ProsePanel>
      <Panel label={t('lures.entry.rigging')}>
        <PanelBody>
          <Prose>{text.rigging}</Prose>
        </PanelBody>
        <FactRow
          label={t('lures.entry.rig')}
          value={format.name(RIGS[lure.rig])}
          onPress={() => openEntry({ kind: 'rig', id: lure.rig })}
        />
        <FactRow
          label={t('lures.entry.leader')}
          value={t(`tackle.material.${lure.leader}`)}
          note={needsWireNote ? t('lures.entry.wireNote') : undefined}
        />
        <FactRow
          label={t('lures.entry.knot')}
          value={format.name(KNOTS[lure.knot])}
          onPress={() => openEntry({ kind: 'knot', id: lure.knot })}
        />
      </Panel>
      <ProsePanel label={t('lures.entry.mistake')}>{text.mistake}</ProsePanel>
      <Panel label={t('lures.entry.instead')}>
        <PanelBody>
          <Prose>{text.instead}</Prose>
        </PanelBody>
        {lure.alternatives.map((id) => (
          <LureRow key={id} lure={LURES[id]} />
        ))}
      </Panel>
      <Text variant="caption" tone="soft">
        {t('lures.entry.estimated')}
      </Text>
    </>
  );
}
