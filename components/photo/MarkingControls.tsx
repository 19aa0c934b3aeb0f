import type { Dispatch } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { Picker } from '@/components/ui/Picker';
import { Text } from '@/components/ui/Text';
import {
  getPointRole,
  MAX_FISH_POINTS,
  type MarkingAction,
  type MarkingState,
} from '@/domain/photo/marks';
import type { ReferenceKind } from '@/domain/photo/measureFish';
import type { PixelSize } from '@/types/photos';

import { ControlRow } from './CanvasControls';
import { NudgeButtons } from './NudgeButtons';

const NUDGE_STEP = 0.001;

interface MarkingProps {
  marking: MarkingState;
  dispatch: Dispatch<MarkingAction>;
}

interface MarkingControlsProps extends MarkingProps {
  photo: PixelSize;
  referenceKind: ReferenceKind;
}

/** Says which point to tap next. Once both ends are marked, selects and moves the points. */
export function MarkingControls({ photo, referenceKind, marking, dispatch }: MarkingControlsProps) {
  const { t } = useTranslation();
  const points = marking.marks[marking.target];

  if (points.length < 2) {
    const subject = marking.target === 'fish' ? 'fish' : referenceKind;
    return (
      <Text variant="strong" aria-live="polite">
        {t(`photo.measure.${points.length === 0 ? 'tapFirst' : 'tapSecond'}.${subject}`)}
      </Text>
    );
  }
  return (
    <>
      <ControlRow>
        <Picker
          look="tag"
          icon="target"
          label={t('photo.measure.selectedPoint')}
          options={[...points.keys()]}
          labelOf={(index) =>
            t(`photo.measure.point.${getPointRole(marking, index)}`, { number: index })
          }
          value={marking.selectedIndex}
          onChange={(index) => dispatch({ type: 'select', index })}
        />
        <NudgeButtons
          photo={photo}
          point={points[marking.selectedIndex]}
          step={NUDGE_STEP}
          onMove={(point) => dispatch({ type: 'move', index: marking.selectedIndex, point })}
        />
      </ControlRow>
      <Text variant="small" tone="soft">
        {t('photo.measure.adjust')}
      </Text>
    </>
  );
}

export function BendChips({ marking, dispatch }: MarkingProps) {
  const { t } = useTranslation();
  const pointCount = marking.marks.fish.length;
  if (pointCount < 2) return null;
  return (
    <ChipRow>
      {pointCount < MAX_FISH_POINTS && (
        <Chip
          icon="vector-polyline"
          label={t('photo.measure.addBend')}
          onPress={() => dispatch({ type: 'addBend' })}
        />
      )}
      {getPointRole(marking, marking.selectedIndex) === 'bend' && (
        <Chip
          icon="close"
          label={t('photo.measure.removeBend')}
          onPress={() => dispatch({ type: 'removeBend' })}
        />
      )}
    </ChipRow>
  );
}
