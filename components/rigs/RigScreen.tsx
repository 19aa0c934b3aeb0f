import { useTranslation } from 'react-i18next';

import { openEntry } from '@/components/guide/openEntry';
import { Steps } from '@/components/guide/Steps';
import { KnotThumb } from '@/components/knots/KnotThumb';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { FISH_GUIDES } from '@/data/guide/fish';
import { KNOTS } from '@/data/guide/knots';
import { RIGS } from '@/data/guide/rigs';
import { SPECIES } from '@/data/species';
import { hasWire, knotsOf } from '@/domain/rigs/rigParts';
import { setupOnRig } from '@/domain/rigs/setupOnRig';
import { sizeRig } from '@/domain/rigs/sizeRig';
import { useFormat } from '@/hooks/useFormat';
import { useGuideText } from '@/hooks/useGuideText';
import type { FishId, RigId } from '@/types/guideIds';
import { MINUTE_MS } from '@/utils/time';

import { RigCatches } from './RigCatches';
import { RigDiagram } from './RigDiagram';
import { TyingAdvice } from './TyingAdvice';

interface RigScreenProps {
  id: RigId;
  /** The species and setup that it was opened from. */
  fishId?: FishId;
  method?: string;
}

export function RigScreen({ id, fishId, method }: RigScreenProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const setup = fishId && setupOnRig(FISH_GUIDES[fishId].setups, id, method);
  const rig = setup ? sizeRig(RIGS[id], setup) : RIGS[id];
  const effort = t('rigs.effort', {
    difficulty: t(`rigs.difficulty.${rig.difficulty}`),
    time: format.duration(rig.minutes * MINUTE_MS),
  });
  return (
    <Screen
      title={format.name(rig)}
      subtitle={setup && t('rigs.sizedFor', { fish: format.name(SPECIES[fishId]) })}
      badge={<Tag label={effort} />}
    >
      <RigDiagram rig={rig} />
      {hasWire(rig.parts) && !hasWire(RIGS[id].parts) && (
        <Notice kind="caution">{t('rigs.needsWire')}</Notice>
      )}
      <RigLesson id={id} />
      <Panel label={t('rigs.knots')}>
        {knotsOf(rig.parts).map((knot) => (
          <Row
            key={knot}
            title={format.name(KNOTS[knot])}
            detail={t(`knots.purpose.${KNOTS[knot].purpose}`)}
            leading={<KnotThumb id={knot} width={88} />}
            onPress={() => openEntry({ kind: 'knot', id: knot })}
          />
        ))}
      </Panel>
      <RigCatches rigId={id} />
      <Text variant="small" tone="soft">
        {t(setup ? 'rigs.estimate' : 'rigs.allRound')}
      </Text>
    </Screen>
  );
}

function RigLesson({ id }: { id: RigId }) {
  const { t } = useTranslation();
  const text = useGuideText('rig')[id];
  return (
    <>
      <Steps label={t('rigs.tieIt')} steps={text.steps} />
      <TyingAdvice text={text} />
    </>
  );
}
