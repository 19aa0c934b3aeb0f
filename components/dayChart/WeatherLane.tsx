import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { buildSeriesPath, getValueRange, isDrawable } from '@/components/charts/buildSeriesPath';
import { NO_VALUE } from '@/components/forecast/wordConditions';
import { Text } from '@/components/ui/Text';
import type { WeatherReadings } from '@/domain/weather/weatherAt';
import { useFormat } from '@/hooks/useFormat';
import { usePalette } from '@/hooks/useTheme';

import { Lane, type LanePlotProps } from './Lane';

const HEIGHT = 52;

/** Each line has its own scale and dash pattern. `minSpan` is in the stored unit. */
const LINES = [
  { field: 'airTempC', quantity: 'tempC', minSpan: 3, tone: 'fair', dashes: undefined },
  { field: 'pressureHpa', quantity: 'pressureHpa', minSpan: 4, tone: 'good', dashes: '6 4' },
  { field: 'windMs', quantity: 'windMs', minSpan: 4, tone: 'text', dashes: '2 4' },
] as const;

function WeatherLine({ line, path }: { line: (typeof LINES)[number]; path: string }) {
  const stroke = usePalette()[line.tone];
  return (
    <Path d={path} fill="none" stroke={stroke} strokeWidth={2} strokeDasharray={line.dashes} />
  );
}

const WeatherPlot = memo(function WeatherPlot({ chart, width }: LanePlotProps) {
  return (
    <Svg width={width} height={HEIGHT}>
      {LINES.map((line) => {
        const series = chart[line.field];
        const path = buildSeriesPath(series, getValueRange(series, line.minSpan), width, HEIGHT);
        return <WeatherLine key={line.field} line={line} path={path} />;
      })}
    </Svg>
  );
});

/** Temperature, pressure and wind on one timeline. */
export function WeatherLane({ readings, ...plot }: LanePlotProps & { readings: WeatherReadings }) {
  const { t } = useTranslation();
  const format = useFormat();
  const label = t('forecast.day.weather');
  if (!LINES.some(({ field }) => isDrawable(plot.chart[field]))) {
    return <Lane label={label} reading={t('forecast.day.noWeather')} />;
  }

  const legend = (
    <View style={styles.legend}>
      {LINES.map((line) => {
        const value = readings[line.field];
        return (
          <View key={line.field} style={styles.entry}>
            <Svg width={16} height={4} aria-hidden>
              <WeatherLine line={line} path="M0 2H16" />
            </Svg>
            <Text variant="smallStrong" style={styles.value}>
              {value === null ? NO_VALUE : format.measure(line.quantity, value)}
            </Text>
          </View>
        );
      })}
    </View>
  );
  return (
    <Lane label={label} reading={legend}>
      <WeatherPlot {...plot} />
    </Lane>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, maxWidth: '100%' },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  value: { fontVariant: ['tabular-nums'] },
});
