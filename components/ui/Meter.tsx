import { View } from 'react-native';

import type { Tone } from '@/constants/theme';
import { themedStyles, usePalette } from '@/hooks/useTheme';
import { clamp } from '@/utils/maths';

interface MeterProps {
  /** From 0 to 1. Text beside the bar gives the figure. */
  share: number;
  tone?: Tone;
}

export function Meter({ share, tone = 'accent' }: MeterProps) {
  const styles = useStyles();
  const backgroundColor = usePalette()[tone];
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${clamp(share) * 100}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { height: 8, borderRadius: 3, overflow: 'hidden', backgroundColor: palette.track },
  fill: { height: 8, borderRadius: 3 },
}));
