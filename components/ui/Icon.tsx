import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ICON_PATHS, type IconName } from '@/constants/iconPaths';
import type { Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export const Icon = memo(function Icon({ name, size = 22, tone = 'text' }: IconProps) {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={styles.icon}>
      <Path d={ICON_PATHS[name]} fill={palette[tone]} />
    </Svg>
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
