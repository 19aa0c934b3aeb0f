import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { smoothLine } from '@/components/charts/smoothLine';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { sampleRhythm } from '@/domain/guide/sampleRhythm';
import { usePalette } from '@/hooks/useTheme';
import { useWidth } from '@/hooks/useWidth';
import type { Rhythm } from '@/types/bite';
import { lerp } from '@/utils/maths';

const HEIGHT = 84;
const INSET = 6;

/** Feeding activity from midnight to midnight, on a day with twelve hours of sun. */
export function RhythmChart({ rhythm }: { rhythm: Rhythm }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [width, onLayout] = useWidth();
  const nightColour = palette.isDark ? palette.page : palette.raised;
  const dayColour = palette.isDark ? palette.raised : palette.fairTint;
  const curvePath = smoothLine(
    sampleRhythm(rhythm).map(({ dayFraction, activity }) => [
      dayFraction * width,
      lerp(HEIGHT - INSET, INSET, activity),
    ]),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('guide.find.rhythmSpoken', {
        pattern: t(`guide.find.pattern.${rhythm.pattern}`),
      })}
      onLayout={onLayout}
    >
      <Svg width={width} height={HEIGHT} aria-hidden>
        <Rect width={width} height={HEIGHT} rx={6} fill={nightColour} />
        <Rect x={width / 4} width={width / 2} height={HEIGHT} fill={dayColour} />
        <Path d={`${curvePath}V${HEIGHT}H0Z`} fill={palette.accent} fillOpacity={0.18} />
        <Path d={curvePath} fill="none" stroke={palette.accent} strokeWidth={2.5} />
      </Svg>
      <View style={styles.icons}>
        <Icon name="weather-night" size={18} tone="soft" />
        <Icon name="weather-sunny" size={18} tone="fair" />
        <Icon name="weather-night" size={18} tone="soft" />
      </View>
      <View style={styles.axis}>
        <Text variant="caption" tone="soft" align="center" style={styles.axisLabel}>
          {t('guide.find.sunrise')}
        </Text>
        <Text variant="caption" tone="soft" align="center" style={styles.axisLabel}>
          {t('guide.find.sunset')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icons: {
    position: 'absolute',
    top: INSET,
    left: INSET,
    right: INSET,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  axis: { flexDirection: 'row', paddingTop: 4 },
  axisLabel: { flex: 1 },
});
