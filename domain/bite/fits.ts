// How well each reading suits fishing, from 0 to 1. The best ranges are the product's rule; how
// fast a fit fades outside them is model-estimated.
import type { Rhythm } from '@/types/bite';
import type { Span } from '@/types/measures';
import { lerp, smoothStep } from '@/utils/maths';

import { isMorning, type SunPosition } from '../sky/sun';

export const BEST_WIND_MS: Span = [2, 6];
export const BEST_PRESSURE_CHANGE_HPA: Span = [-2, 0];
const BEST_MOON_DAYS: Span = [0, 2];

/** Around a rhythm's own sun altitude. A peak on the horizon gives windows within twilight. */
const PEAK_DEG: Span = [-2.5, 2.5];
const PEAK_FADE_DEG = 9;
/** A peak is whole when the sun moves this fast, as at an equinox sunset in Denmark. */
const BRISK_SUN_DEG_PER_HOUR = 8.5;
/** What is left of a peak while the sun skims along at one height, as in a northern June night. */
const UNCHANGING_LIGHT_FIT = 0.55;

/** 1 inside the best range, falling evenly to 0 at the given distances below and above it. */
function plateau(value: number, best: Span, fadeBelow: number, fadeAbove: number): number {
  if (value < best[0]) return Math.max(0, 1 - (best[0] - value) / fadeBelow);
  if (value > best[1]) return Math.max(0, 1 - (value - best[1]) / fadeAbove);
  return 1;
}

/** Appetite ebbs slowly in the cold and fails quickly in the heat. */
export function temperatureFit(waterC: number, tempOptC: Span): number {
  return plateau(waterC, tempOptC, 8, 6);
}

export function windFit(windMs: number): number {
  return plateau(windMs, BEST_WIND_MS, 2, 5);
}

export function pressureFit(changeHpa: number): number {
  return plateau(changeHpa, BEST_PRESSURE_CHANGE_HPA, 2, 1);
}

export function moonFit(daysFromNewOrFull: number): number {
  return plateau(daysFromNewOrFull, BEST_MOON_DAYS, 1, 1.5);
}

/** 1 while the sun stands where the fish feeds best, and 0 in full day or night. */
export function nearnessToPeak(sun: SunPosition, rhythm: Rhythm): number {
  return plateau(sun.altitudeDeg - rhythm.peakSunDeg, PEAK_DEG, PEAK_FADE_DEG, PEAK_FADE_DEG);
}

export function lightFit(sun: SunPosition, rhythm: Rhythm): number {
  const between = sun.altitudeDeg < rhythm.peakSunDeg ? rhythm.night : rhythm.day;
  const nearness = nearnessToPeak(sun, rhythm);
  if (nearness === 0) return between;
  // A slow twilight spreads the same feeding over more hours.
  const briskness = Math.min(1, (sun.climbDegPerHour / BRISK_SUN_DEG_PER_HOUR) ** 2);
  const peak = lerp(UNCHANGING_LIGHT_FIT, isMorning(sun) ? rhythm.dawn : rhythm.dusk, briskness);
  return lerp(between, peak, smoothStep(0, 1, nearness));
}
