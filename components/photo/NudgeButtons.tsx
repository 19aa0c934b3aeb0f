import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { RADIUS } from '@/constants/theme';
import { clampPoint, type Point } from '@/domain/photo/geometry';
import { themedStyles } from '@/hooks/useTheme';
import type { PixelSize } from '@/types/photos';
import { keysOf } from '@/utils/keysOf';

const DIRECTIONS = {
  left: { x: -1, y: 0 },
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
  right: { x: 1, y: 0 },
};

interface NudgeButtonsProps {
  photo: PixelSize;
  /** The buttons are disabled without it. */
  point: Point | undefined;
  /** How far one press moves, as a fraction of the photo's longer edge. */
  step: number;
  onMove: (point: Point) => void;
}

/** Arrows that move a point on a photo without dragging. */
export function NudgeButtons({ photo, point, step, onMove }: NudgeButtonsProps) {
  const { t } = useTranslation();
  const stepPx = step * Math.max(photo.width, photo.height);

  function movePoint({ x, y }: Point) {
    if (point) onMove(clampPoint({ x: point.x + x * stepPx, y: point.y + y * stepPx }, photo));
  }

  return (
    <View style={useStyles().arrows}>
      {keysOf(DIRECTIONS).map((direction) => (
        <IconButton
          key={direction}
          icon={`arrow-${direction}`}
          size={20}
          label={t(`photo.move.${direction}`)}
          disabled={!point}
          onPress={() => movePoint(DIRECTIONS[direction])}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  arrows: {
    flexDirection: 'row',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.panel,
  },
}));
