import type { HourlyWeather, SeasonalMeans } from '@/types/forecast';
import type { Instant } from '@/types/measures';
import type { SpotFields } from '@/types/records';
import type { WaterTempOrigin } from '@/types/water';
import { localDateOf, startOfDay } from '@/utils/localTime';
import { HOUR_MS } from '@/utils/time';

import { getMeanWaterTempC } from '../weather/seasonalMeans';
import { hourIndexOf, readingAt } from '../weather/series';
import { waterFromAir } from './airLag';
import { seasonalWater } from './seasonal';

export const MEASURED_WATER_HOLDS_MS = 48 * HOUR_MS;

/** A saved spot, or any other point on the water, such as a region's middle or a catch's place. */
export type Place = Pick<SpotFields, 'lat' | 'lon' | 'water' | 'timeZone'> &
  Partial<Pick<SpotFields, 'measuredWater'>>;

export interface WaterTemperature {
  tempC: number;
  origin: WaterTempOrigin;
}

/** Whether a screen must label a water temperature as an estimate. */
export function isEstimate(origin: WaterTempOrigin): boolean {
  return origin === 'air-lag' || origin === 'seasonal';
}

/** Reads a place's water temperature from the most trusted origin that covers each instant. */
export function waterTemperature(
  place: Place,
  hourly: HourlyWeather,
  seasonalMeans?: SeasonalMeans,
): (at: Instant) => WaterTemperature {
  const { water, timeZone, measuredWater: measured } = place;
  // A reading speaks for all of its day, so that the day's curve has no step where it was typed.
  const measuredFrom = measured ? startOfDay(localDateOf(measured.at, timeZone), timeZone) : 0;
  const isFresh = water === 'lake' || water === 'river';
  const fromWeather = isFresh ? waterFromAir(hourly.airTempC, water) : hourly.seaTempC;
  let seasonalAt: ((at: Instant) => number) | undefined;

  return (at) => {
    if (measured && at >= measuredFrom && at < measured.at + MEASURED_WATER_HOLDS_MS) {
      return { tempC: measured.tempC, origin: 'measured' };
    }
    const tempC = readingAt(fromWeather, hourIndexOf(hourly, at));
    if (tempC !== null) return { tempC, origin: isFresh ? 'air-lag' : 'sea-surface' };
    const meanTempC = seasonalMeans ? getMeanWaterTempC(seasonalMeans, water, at) : null;
    if (meanTempC !== null) return { tempC: meanTempC, origin: 'seasonal' };
    seasonalAt ??= seasonalWater(place);
    return { tempC: seasonalAt(at), origin: 'seasonal' };
  };
}
