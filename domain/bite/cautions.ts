import type { Instant } from '@/types/measures';
import type { Species } from '@/types/species';
import type { WaterKind } from '@/types/water';
import { HOUR_MS } from '@/utils/time';

import { weatherAt, type WeatherReadings } from '../weather/weatherAt';
import type { Site } from './site';

/** Most urgent first. */
export const CAUTIONS = ['thunder', 'gale', 'high-waves', 'ice', 'warm-water'] as const;
export type CautionCode = (typeof CAUTIONS)[number];

export interface Caution {
  code: CautionCode;
  /** When it first applies in the time asked about. */
  from: Instant;
}

/** A near gale (Beaufort 7), or gusts of gale force (Beaufort 8). */
const GALE = { windMs: 13.9, gustMs: 17.2 };
const HIGH_WAVES_M = 2;
/** WMO codes from this one up are thunderstorms. */
const FIRST_THUNDER_CODE = 95;
/** Still water freezes over while its bulk is well above zero. */
const ICE_AT_C: Record<WaterKind, number> = { lake: 2, river: 0.5, coast: 0, 'open-sea': -0.3 };
/** Catches of trout fall above this (McMichael & Kaya 1991), and survival follows by 21–23 °C. */
const TOO_WARM_TO_RELEASE_C = 19;

function weatherCautions({ weatherCode, windMs, gustMs, waveM }: WeatherReadings) {
  return {
    thunder: (weatherCode ?? 0) >= FIRST_THUNDER_CODE,
    gale: (windMs ?? 0) >= GALE.windMs || (gustMs ?? 0) >= GALE.gustMs,
    'high-waves': (waveM ?? 0) >= HIGH_WAVES_M,
  };
}

/**
 * The cautions at an instant, or from it until `end`, as for a window or a day. They never change
 * the score, and none does not mean safe: a missing reading raises no caution.
 */
export function cautionsFor(
  site: Site,
  target: Pick<Species, 'salmonid'> | null,
  start: Instant,
  end: Instant = start,
): Caution[] {
  // Readings are hourly, so the worst of a stretch is on an hour or at one of its ends.
  const times = [start];
  for (let at = (Math.floor(start / HOUR_MS) + 1) * HOUR_MS; at < end; at += HOUR_MS)
    times.push(at);
  if (end > start) times.push(end - 1);

  const checks = times.map((at) => {
    const { tempC } = site.waterAt(at);
    return {
      at,
      ...weatherCautions(weatherAt(site.hourly, at)),
      ice: tempC <= ICE_AT_C[site.place.water],
      'warm-water': target?.salmonid === true && tempC > TOO_WARM_TO_RELEASE_C,
    };
  });
  return CAUTIONS.flatMap((code) => {
    const first = checks.find((check) => check[code]);
    return first ? { code, from: first.at } : [];
  });
}
