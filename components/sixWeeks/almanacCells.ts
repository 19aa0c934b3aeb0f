import type { TFunction } from 'i18next';

import { formatDegrees } from '@/components/forecast/formatDayWeather';
import { NO_VALUE } from '@/components/forecast/wordConditions';
import type { Site, SiteDay } from '@/domain/bite/site';
import { moonAt } from '@/domain/sky/moon';
import { sunDay } from '@/domain/sky/sun';
import type { Quantity } from '@/domain/units/quantities';
import { isEstimate } from '@/domain/water/waterTemperature';
import type { WeatherSummary } from '@/domain/weather/summariseWeather';
import type { Format } from '@/hooks/useFormat';
import type { Instant } from '@/types/measures';

export interface AlmanacCell {
  heading: string;
  unit?: string;
  value: string;
}

export function listWeatherCells(
  t: TFunction,
  format: Format,
  weather: WeatherSummary,
): AlmanacCell[] {
  const formatMeasure = (quantity: Quantity, value: number | null) => {
    const { figure, unit } = format.parts(quantity, value ?? 0);
    return { unit, value: value === null ? NO_VALUE : figure };
  };
  const cloud = weather.cloudPct === null ? NO_VALUE : format.number(weather.cloudPct);
  return [
    { heading: t('forecast.almanac.cloud'), unit: '%', value: cloud },
    { heading: t('forecast.almanac.high'), ...formatMeasure('tempC', weather.highC) },
    { heading: t('forecast.almanac.low'), ...formatMeasure('tempC', weather.lowC) },
    { heading: t('forecast.reading.rain'), ...formatMeasure('smallMm', weather.rainMm) },
    { heading: t('forecast.reading.wind'), ...formatMeasure('windMs', weather.meanWindMs) },
  ];
}

/** The columns that the phone can compute without any weather data. */
export function listSkyCells(
  t: TFunction,
  format: Format,
  site: Site,
  day: SiteDay,
): AlmanacCell[] {
  const formatTime = (at: Instant | null) =>
    at === null ? NO_VALUE : format.time(at, site.place.timeZone);
  const noon = (day.start + day.end) / 2;
  const { sunrise, sunset } = sunDay(site.place, day.date);
  const { tempC, origin } = site.waterAt(noon);
  return [
    { heading: t('forecast.almanac.sunrise'), value: formatTime(sunrise) },
    { heading: t('forecast.almanac.sunset'), value: formatTime(sunset) },
    { heading: t('forecast.reading.moon'), value: format.percent(moonAt(noon).litPct / 100) },
    {
      heading: t('forecast.reading.water'),
      value: (isEstimate(origin) ? '≈\u00a0' : '') + formatDegrees(format, tempC),
    },
  ];
}
