import type { TFunction } from 'i18next';

import type { WeatherSummary } from '@/domain/weather/summariseWeather';
import type { Format } from '@/hooks/useFormat';
import { dotted } from '@/utils/dotted';

const DRY_DAY_MM = 0.2;

export function formatDegrees(format: Format, tempC: number): string {
  return `${format.parts('tempC', tempC).figure}°`;
}

/** Returns high and low, wind and rain on one line. Missing readings are left out. */
export function formatDayWeather(t: TFunction, format: Format, weather: WeatherSummary): string {
  const { highC, lowC, meanWindMs, rainMm } = weather;
  return dotted(
    highC !== null &&
      lowC !== null &&
      `${formatDegrees(format, highC)} / ${formatDegrees(format, lowC)}`,
    meanWindMs !== null && t('forecast.dayWind', { speed: format.measure('windMs', meanWindMs) }),
    rainMm !== null &&
      (rainMm < DRY_DAY_MM
        ? t('forecast.dry')
        : t('forecast.dayRain', { amount: format.measure('smallMm', rainMm) })),
  );
}
