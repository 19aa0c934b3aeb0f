import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { PICTURES } from '@/assets/guide/fish';
import { Paper, Plate } from '@/components/guide/Plate';
import { usePalette } from '@/hooks/useTheme';

const FRAME_CORNERS = 'M22 34V12h22M316 12h22v22M338 146v22h-22M44 168H22v-22';
const DIMENSION_LINES = 'M49 24v12m0-6h262m0-6v12M80 160v8m0-4h44m0-4v8';

/** A drawing of a good photo: a fish in a frame, or a fish beside a bank card. */
export function ExamplePlate({ purpose }: { purpose: 'identify' | 'measure' }) {
  const { ink } = usePalette();
  const isMeasure = purpose === 'measure';
  return (
    <Paper large>
      <View aria-hidden style={styles.drawing}>
        <Plate picture={PICTURES[isMeasure ? 'brown-trout' : 'perch']} style={styles.fish} />
        <Svg viewBox="0 0 360 180" style={StyleSheet.absoluteFill}>
          <G fill="none" stroke={ink} strokeWidth={isMeasure ? 1.2 : 2.5}>
            <Path d={isMeasure ? DIMENSION_LINES : FRAME_CORNERS} />
            {isMeasure && <Rect x={80} y={128} width={44} height={28} rx={3} />}
            {isMeasure && <Rect x={80} y={134} width={44} height={4} fill={ink} />}
          </G>
        </Svg>
      </View>
    </Paper>
  );
}

const styles = StyleSheet.create({
  drawing: { aspectRatio: 2, alignItems: 'center', justifyContent: 'center' },
  fish: { width: '78%', padding: 0 },
});
