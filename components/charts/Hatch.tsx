import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { usePalette } from '@/hooks/useTheme';

/** Fills its parent with diagonal lines, faint enough to lie behind text. */
export function Hatch() {
  const patternId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={8} height={8} patternUnits="userSpaceOnUse">
            <Path
              d="M-2 2L2 -2M0 8L8 0M6 10L10 6"
              stroke={usePalette().soft}
              strokeOpacity={0.16}
              strokeWidth={1.5}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
