import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';
import type { Haunt } from '@/types/fishGuide';
import { SEASONS, type Season } from '@/types/measures';

const PLOT_HEIGHT = 84;

interface SeasonDepthChartProps {
  haunts: Record<Season, Haunt>;
  currentSeason?: Season;
}

/** One bar for each season, spanning its depth range below the surface line. */
export function SeasonDepthChart({ haunts, currentSeason }: SeasonDepthChartProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const pixelsPerMetre =
    PLOT_HEIGHT / Math.max(...SEASONS.map((season) => haunts[season].depthM[1]));
  const columns = SEASONS.map((season) => {
    const { depthM } = haunts[season];
    return {
      season,
      label: t(`common.season.${season}`),
      depth: format.measure('depthM', depthM),
      barLayout: {
        marginTop: depthM[0] * pixelsPerMetre,
        height: (depthM[1] - depthM[0]) * pixelsPerMetre,
      },
    };
  });
  const summary = columns
    .map(({ label, depth }) => t('guide.find.depthSpoken', { season: label, depth }))
    .join(' ');
  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      {columns.map(({ season, label, depth, barLayout }) => (
        <View key={season} style={styles.column}>
          <Text
            variant="captionStrong"
            tone={season === currentSeason ? 'text' : 'soft'}
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </Text>
          <View style={styles.water}>
            <View style={[styles.bar, season === currentSeason && styles.currentBar, barLayout]} />
          </View>
          <Text variant="caption" tone="soft" align="center" maxFontSizeMultiplier={1.2}>
            {depth}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  chart: { flexDirection: 'row' },
  column: { flex: 1, gap: 4 },
  water: {
    height: PLOT_HEIGHT + 10,
    alignItems: 'center',
    borderTopWidth: 2,
    borderTopColor: palette.good,
    backgroundColor: palette.raised,
  },
  bar: {
    width: 26,
    minHeight: 6,
    borderRadius: 4,
    borderWidth: 1.5,
    borderColor: palette.accent,
    backgroundColor: palette.accentTint,
  },
  currentBar: { backgroundColor: palette.accent },
}));
