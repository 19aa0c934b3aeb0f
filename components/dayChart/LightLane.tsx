import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PALETTES } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';
import { dotted } from '@/utils/dotted';

import { Lane, scaleX, type LanePlotProps } from './Lane';

export const LightLane = memo(function LightLane({
  timeZone,
  ...plot
}: LanePlotProps & { timeZone: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { sunrise, sunset, always } = plot.chart.sun;
  const reading = dotted(
    always && t(`forecast.sunStays.${always}`),
    sunrise !== null && t('forecast.day.sunrise', { time: format.time(sunrise, timeZone) }),
    sunset !== null && t('forecast.day.sunset', { time: format.time(sunset, timeZone) }),
  );
  return (
    <Lane label={t('why.factor.light')} reading={reading}>
      <View style={[styles.bar, { width: plot.width }]}>
        {plot.chart.light.map(({ phase, start, end }) => (
          <View
            key={start}
            style={[styles[phase], { width: scaleX(end, plot) - scaleX(start, plot) }]}
          />
        ))}
      </View>
    </Lane>
  );
});

// Day is lighter than night in both themes.
const SUN_COLOUR = PALETTES.night.normal.fair;

const useStyles = themedStyles((palette) => ({
  bar: {
    height: 14,
    flexDirection: 'row',
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: palette.isDark ? palette.raised : palette.softInk,
  },
  night: {},
  twilight: { backgroundColor: SUN_COLOUR, opacity: 0.45 },
  day: { backgroundColor: SUN_COLOUR },
}));
