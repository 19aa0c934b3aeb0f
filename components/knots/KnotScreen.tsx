import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openEntry } from '@/components/guide/openEntry';
import { Prose } from '@/components/guide/Prose';
import { RigThumb } from '@/components/rigs/RigThumb';
import { TyingAdvice } from '@/components/rigs/TyingAdvice';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { KNOTS } from '@/data/guide/knots';
import { RIGS } from '@/data/guide/rigs';
import { knotsOf } from '@/domain/rigs/rigParts';
import { useFormat } from '@/hooks/useFormat';
import { useGuideText } from '@/hooks/useGuideText';
import type { KnotId } from '@/types/guideIds';

import { KNOT_ART } from './drawings';
import { KnotStep } from './KnotStep';

export function KnotScreen({ id }: { id: KnotId }) {
  const { t } = useTranslation();
  const format = useFormat();
  const knot = KNOTS[id];
  const rigs = Object.values(RIGS).filter(({ parts }) => knotsOf(parts).includes(id));
  return (
    <Screen
      title={format.name(knot)}

      badge={<Tag label={t(`rigs.difficulty.${knot.difficulty}`)} />}
    >
      <Text variant="small" tone="soft">
        {t(`knots.purpose.${knot.purpose}`)}
      </Text>
      <KnotLesson id={id} />
      <Panel label={t('knots.usedIn')}>
        {rigs.map((rig) => (
          <Row
            key={rig.id}
            title={format.name(rig)}
            leading={<RigThumb id={rig.id} width={88} />}
            onPress={() => openEntry({ kind: 'rig', id: rig.id })}
          />
        ))}
      </Panel>
    </Screen>
  );
}

function KnotLesson({ id }: { id: KnotId }) {
  const { t } = useTranslation();
  const text = useGuideText('knot')[id];
  const [step, setStep] = useState(0);
  const steps = KNOT_ART[id].steps.length;
  return (
    <>
      <KnotStep id={id} step={step} />
      {/* The buttons sit above the words, so that they stay put while hands are full of line. */}
      <ButtonRow>
        <Button
          label={t('knots.previous')}
          variant="outlined"
          disabled={step === 0}
          onPress={() => setStep(step - 1)}
        />
        <Button
          label={t(step + 1 < steps ? 'knots.next' : 'knots.again')}
          onPress={() => setStep((step + 1) % steps)}
        />
      </ButtonRow>
      <Panel label={t('knots.step', { step: step + 1, steps })}>
        <PanelBody>
          <Prose aria-live="polite">{text.steps[step] ?? ''}</Prose>
        </PanelBody>
      </Panel>
      <TyingAdvice text={text} />
    </>
  );
}
