import type { HourlyWeather } from '@/types/forecast';
import type { Instant } from '@/types/measures';

import { hourIndexOf, readingAt } from './series';

const PRESSURE_TREND_HOURS = 3;

/** `null` is a missing reading. */
export interface WeatherReadings {
  airTempC: number | null;
  pressureHpa: number | null;
  /** Over the last three hours. */
  pressureChangeHpa: number | null;
  windMs: number | null;
  gustMs: number | null;
  windDirDeg: number | null;
  cloudPct: number | null;
  /** In the hour that holds this instant. */
  rainMm: number | null;
  weatherCode: number | null;
  waveM: number | null;
}

/** What a place without a forecast has: every reading is missing. */
export const NO_WEATHER: HourlyWeather = {
  start: 0,
  airTempC: [],
  pressureHpa: [],
  windMs: [],
  gustMs: [],
  windDirDeg: [],
  cloudPct: [],
  rainMm: [],
  weatherCode: [],
};

/** Keeps only the readings that are needed up to an instant. */
export function weatherUntil(hourly: HourlyWeather, end: Instant): HourlyWeather {
  const { start, ...series } = hourly;
  const length = Math.max(0, Math.ceil(hourIndexOf(hourly, end)) + 1);
  const cut = Object.entries(series).map(([name, values]) => [name, values?.slice(0, length)]);
  return { ...hourly, ...Object.fromEntries(cut), start };
}

export function pressureChangeAt(hourly: HourlyWeather, index: number): number | null {
  const now = readingAt(hourly.pressureHpa, index);
  if (now === null) return null;
  const earlier = readingAt(hourly.pressureHpa, index - PRESSURE_TREND_HOURS);
  return earlier === null ? null : now - earlier;
}

export function weatherAt(hourly: HourlyWeather, at: Instant): WeatherReadings {
  const index = hourIndexOf(hourly, at);
  // Rain and gusts are stamped at the end of their hour. Directions and codes cannot be averaged.
  const endOfHour = Math.ceil(index);
  const nearestHour = Math.round(index);
  return {
    airTempC: readingAt(hourly.airTempC, index),
    pressureHpa: readingAt(hourly.pressureHpa, index),
    pressureChangeHpa: pressureChangeAt(hourly, index),
    windMs: readingAt(hourly.windMs, index),
    gustMs: readingAt(hourly.gustMs, endOfHour),
    windDirDeg: readingAt(hourly.windDirDeg, nearestHour),
    cloudPct: readingAt(hourly.cloudPct, index),
    rainMm: readingAt(hourly.rainMm, endOfHour),
    weatherCode: readingAt(hourly.weatherCode, nearestHour),
    waveM: readingAt(hourly.waveM, index),
  };
}
