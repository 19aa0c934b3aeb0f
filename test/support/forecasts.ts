import { surveySite } from '@/domain/bite/site';
import { DAY_MS, HOUR_MS } from '@/utils/time';

import { aSpot } from './factories';

export const TODAY = '2026-10-13';
const TIDE_PERIOD_HOURS = 12;

/**
 * Thirty days back and eleven ahead of steady, ideal weather. A reading is replaced by a number,
 * `null`, or a function of the instant.
 */
export function createSteadyWeather(readings = {}, today = TODAY) {
  const start = Date.parse(today) - 30 * DAY_MS;
  const all = {
    airTempC: 12,
    pressureHpa: 1012,
    windMs: 4,
    gustMs: 7,
    windDirDeg: 225,
    cloudPct: 60,
    rainMm: 0,
    weatherCode: 2,
    ...readings,
  };
  const series = Object.entries(all).map(([name, reading]) => [
    name,
    Array.from({ length: 41 * 24 }, (_, hour) =>
      typeof reading === 'function' ? reading(start + hour * HOUR_MS) : reading,
    ),
  ]);
  return {
    fetchedAt: Date.parse(today),
    credit: { name: 'Test', url: null },
    sample: false,
    hourly: { start, ...Object.fromEntries(series) },
  };
}

/** Six weeks of a tide that is high at 00:00 and 12:00 UTC, from the day before today. */
export function createRegularTide(getAmplitudeM = (_day) => 1) {
  const start = Date.parse(TODAY) - DAY_MS;
  const getLevelM = (hours) =>
    2 + getAmplitudeM(hours / 24) * Math.cos((2 * Math.PI * hours) / TIDE_PERIOD_HOURS);
  return {
    station: { id: 'test', name: 'Harbour', distanceKm: 2, datum: 'LAT', credit: 'Test' },
    start,
    stepMinutes: 30,
    levelsM: Array.from({ length: 44 * 48 }, (_, step) => getLevelM(step / 2)),
    turns: Array.from({ length: 44 * 4 }, (_, turn) => ({
      at: start + turn * 6 * HOUR_MS,
      levelM: getLevelM(turn * 6),
      type: turn % 2 === 0 ? 'high' : 'low',
    })),
  };
}

export const createSite = (forecast, spotFields = {}, today = TODAY) =>
  surveySite(aSpot(spotFields), forecast, today);

/** A time of day in UTC, today or some days on. */
export const parseUtcTime = (time, days = 0) => Date.parse(`${TODAY}T${time}Z`) + days * DAY_MS;
