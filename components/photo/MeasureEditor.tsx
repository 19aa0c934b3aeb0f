import { useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { GAP, GUTTER } from '@/constants/theme';
import type { Point } from '@/domain/photo/geometry';
import { INITIAL_MARKING, MARK_TARGETS, reduceMarking } from '@/domain/photo/marks';
import { measureFish, type Reference } from '@/domain/photo/measureFish';
import { useFormat } from '@/hooks/useFormat';
import type { UprightPhoto } from '@/types/photoAnalysis';
import { dotted } from '@/utils/dotted';

import { CanvasControls } from './CanvasControls';
import { BendChips, MarkingControls } from './MarkingControls';
import { MarksOverlay } from './MarksOverlay';
import { MeasurementFooter } from './MeasurementFooter';
import { PhotoCanvas } from './PhotoCanvas';
import { ReferenceSheet } from './ReferenceSheet';

interface MeasureEditorProps {
  photo: UprightPhoto;
  onConfirm: (lengthCm: number) => unknown;
  onChangePhoto: () => void;
}

export function MeasureEditor({ photo, onConfirm, onChangePhoto }: MeasureEditorProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [marking, dispatch] = useReducer(reduceMarking, INITIAL_MARKING);
  // There is no default reference, because a wrong one would give a plausible, wrong length.
  const [reference, setReference] = useState<Reference | null>(null);
  const [isChoosingReference, setChoosingReference] = useState(true);
  const points = marking.marks[marking.target];
  const measurement = reference && measureFish(marking.marks, reference, photo);

  function handleTap(point: Point, index: number | null) {
    const isSelecting = index !== null && points.length >= 2;
    dispatch(isSelecting ? { type: 'select', index } : { type: 'place', point });
  }

  function renderFooter() {
    if (measurement) return <MeasurementFooter measurement={measurement} onConfirm={onConfirm} />;
    if (!reference) {
      return (
        <Button label={t('photo.reference.choose')} onPress={() => setChoosingReference(true)} />
      );
    }
    const target = marking.target === 'reference' ? 'fish' : 'reference';
    const isLastStep = marking.marks[target].length >= 2 && points.length < 2;
    return (
      <Button
        label={isLastStep ? t('photo.measure.confirm') : t(`photo.measure.next.${target}`)}
        disabled={points.length < 2}
        onPress={() => dispatch({ type: 'setTarget', target })}
      />
    );
  }

  return (
    <Screen
      title={t('photo.measure.title')}
      scroll={false}
      action={
        <IconButton icon="image-outline" label={t('photo.changePhoto')} onPress={onChangePhoto} />
      }
      footer={renderFooter()}
    >
      <View style={styles.steps}>
        <Segments
          label={t('photo.measure.steps')}
          options={MARK_TARGETS}
          labelOf={(target) => t(`photo.measure.step.${target}`)}
          value={marking.target}
          onChange={(target) => dispatch({ type: 'setTarget', target })}
        />
      </View>
      <PhotoCanvas
        photo={photo}
        label={t('photo.measure.canvas')}
        handles={points}
        focus={points[marking.selectedIndex]}
        onTap={handleTap}
        onSelectHandle={(index) => dispatch({ type: 'select', index })}
        onMoveHandle={(index, point) => dispatch({ type: 'move', index, point })}
        renderOverlay={(projection) => <MarksOverlay marking={marking} projection={projection} />}
      />
      <CanvasControls height={180}>
        {measurement?.isWithinLimits === false && (
          <Notice kind="error">{t('photo.measure.implausible')}</Notice>
        )}
        {measurement?.isWithinLimits && measurement.isReferenceTooSmall && (
          <Notice kind="caution">{t('photo.measure.referenceTooSmall')}</Notice>
        )}
        {marking.target === 'fish' && <BendChips marking={marking} dispatch={dispatch} />}
        {marking.target === 'reference' && reference && (
          <ChipRow>
            <Chip
              kind="menu"
              icon="ruler"
              label={dotted(
                t(`photo.reference.kind.${reference.kind}`),
                format.measure('lengthCm', reference.lengthCm),
              )}
              onPress={() => setChoosingReference(true)}
            />
          </ChipRow>
        )}
        <MarkingControls
          photo={photo}
          referenceKind={reference?.kind ?? 'other'}
          marking={marking}
          dispatch={dispatch}
        />
      </CanvasControls>
      {isChoosingReference && (
        <ReferenceSheet
          reference={reference}
          onChange={setReference}
          onClose={() => setChoosingReference(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ steps: { paddingHorizontal: GUTTER, paddingBottom: GAP } });
