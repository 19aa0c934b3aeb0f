import { useWindowDimensions } from 'react-native';
import { Text } from 'react-native-svg';

import { FONTS, MAX_FIXED_LABEL_SCALE, TYPE } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';
import { clamp } from '@/utils/maths';

interface AxisTextProps {
  x: number;
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  children: string;
}

/** A chart label. SVG text ignores the system's text size, so this applies it. */
export function AxisText({ anchor = 'middle', ...text }: AxisTextProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Text
      fontFamily={FONTS.regular}
      fontSize={TYPE.caption.fontSize * clamp(fontScale, 1, MAX_FIXED_LABEL_SCALE)}
      fill={usePalette().soft}
      textAnchor={anchor}
      {...text}
    />
  );
}
