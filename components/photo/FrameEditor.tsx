import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Path } from 'react-native-svg';

import { Button } from '@/components/ui/Button';
import { Picker } from '@/components/ui/Picker';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { CORNER_NAMES, getFrameCorners, getFullFrame, moveFrameCorner } from '@/domain/photo/frame';
import { findNearestIndex, type Point } from '@/domain/photo/geometry';
import type { Projection } from '@/domain/photo/viewport';
import type { PixelRect, UprightPhoto } from '@/types/photoAnalysis';

import { CanvasControls, ControlRow } from './CanvasControls';
import { NudgeButtons } from './NudgeButtons';
import { formatPolyline, OutlinedPath, OVERLAY_PALETTE } from './OutlinedPath';
import { PhotoCanvas } from './PhotoCanvas';

const NUDGE_STEP = 0.02;

interface FrameEditorProps {
  photo: UprightPhoto;
  initialFrame: PixelRect;
  onConfirm: (frame: PixelRect) => void;
  onCancel: () => void;
}

export function FrameEditor({ photo, initialFrame, onConfirm, onCancel }: FrameEditorProps) {
  const { t } = useTranslation();
  const [frame, setFrame] = useState(initialFrame);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const corners = getFrameCorners(frame);
  // The system's back button and gesture return to the result, as the header's button does.
  usePreventRemove(true, onCancel);

  function moveCorner(index: number, point: Point) {
    setSelectedIndex(index);
    setFrame(moveFrameCorner(frame, index, point, photo));
  }

  function renderOverlay({ mapToView }: Projection) {
    const formatRect = (rect: PixelRect) =>
      `${formatPolyline(getFrameCorners(rect).map(mapToView))}Z`;
    return (
      <>
        <Path
          d={formatRect(getFullFrame(photo)) + formatRect(frame)}
          fill={OVERLAY_PALETTE.page}
          fillOpacity={0.55}
          fillRule="evenodd"
        />
        <OutlinedPath path={formatRect(frame)} color={OVERLAY_PALETTE.accent} />
        {corners.map(mapToView).map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={index === selectedIndex ? 13 : 9}
            fill={OVERLAY_PALETTE.accent}
            stroke={OVERLAY_PALETTE.page}
            strokeWidth={2}
          />
        ))}
      </>
    );
  }

  return (
    <Screen
      title={t('photo.frame.title')}
      scroll={false}
      onBack={onCancel}
      footer={<Button label={t('photo.identify.open')} onPress={() => onConfirm(frame)} />}
    >
      <PhotoCanvas
        photo={photo}
        label={t('photo.frame.canvas')}
        handles={corners}
        onTap={(point) => moveCorner(findNearestIndex(corners, point, Infinity) ?? 0, point)}
        onSelectHandle={setSelectedIndex}
        onMoveHandle={moveCorner}
        renderOverlay={renderOverlay}
      />
      <CanvasControls>
        <ControlRow>
          <Picker
            look="tag"
            icon="crop"
            label={t('photo.frame.selectedCorner')}
            options={CORNER_NAMES}
            labelOf={(name) => t(`photo.frame.corner.${name}`)}
            value={CORNER_NAMES[selectedIndex] ?? 'topLeft'}
            onChange={(name) => setSelectedIndex(CORNER_NAMES.indexOf(name))}
          />
          <NudgeButtons
            photo={photo}
            point={corners[selectedIndex]}
            step={NUDGE_STEP}
            onMove={(point) => moveCorner(selectedIndex, point)}
          />
        </ControlRow>
        <Text variant="small" tone="soft">
          {t('photo.frame.hint')}
        </Text>
      </CanvasControls>
    </Screen>
  );
}
