import type { HourlyWeather, Series } from '@/types/forecast';
import type { Instant } from '@/types/measures';
import { mean, sum } from '@/utils/maths';

import { hourIndexOf, readingsBetween } from './series';

/** With less of the day than this, a morning's high would pass for the day's. */
const LEAST_SHARE_READ = 0.85;

/** `null` is a missing reading. */
export interface WeatherSummary {
  cloudPct: number | null;
  highC: number | null;
  lowC: number | null;
  rainMm: number | null;
  meanWindMs: number | null;
  maxWindMs: number | null;
}

const highest = (readings: number[]) => Math.max(...readings);
const lowest = (readings: number[]) => Math.min(...readings);

/** One row of the daily weather table, or `null` if it would be empty. */
export function summariseWeather(
  hourly: HourlyWeather,
  start: Instant,
  end: Instant,
): WeatherSummary | null {
  const from = hourIndexOf(hourly, start);
  const to = hourIndexOf(hourly, end);
  function over(series: Series, reduce: (readings: number[]) => number, stampedLater = 0) {
    const readings = readingsBetween(series, from + stampedLater, to + stampedLater);
    return readings.length > LEAST_SHARE_READ * (to - from) ? reduce(readings) : null;
  }
  const summary = {
    cloudPct: over(hourly.cloudPct, mean),
    highC: over(hourly.airTempC, highest),
    lowC: over(hourly.airTempC, lowest),
    rainMm: over(hourly.rainMm, sum, 1),
    meanWindMs: over(hourly.windMs, mean),
    maxWindMs: over(hourly.windMs, highest),
  };
  return Object.values(summary).some((value) => value !== null) ? summary : null;
}
