import { Text } from 'react-native-svg';

import { FONTS } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

interface AxisTextProps {
  x: number;
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  children: string;
}

export function AxisText({ anchor = 'middle', ...text }: AxisTextProps) {
  return (
    <Text
      fontFamily={FONTS.regular}
      fontSize={12}
      fill={usePalette().soft}
      textAnchor={anchor}
      {...text}
    />
  );
}
