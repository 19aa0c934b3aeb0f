import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { BASE_COLORS } from '@/constants/map';
import { usePalette } from '@/hooks/useTheme';

/** A depth colour as it looks on the map's water. Without `color` it is water of unknown depth. */
export function DepthSwatch({ color, style }: { color?: string; style: StyleProp<ViewStyle> }) {
  const { water } = BASE_COLORS[usePalette().isDark ? 'base-night' : 'base'];
  return (
    <View style={[{ backgroundColor: water }, style]}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: color }]} />
    </View>
  );
}
