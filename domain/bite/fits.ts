// How well each reading suits fishing, from 0 to 1. The best ranges are the product's rule; how
// fast a fit fades outside them is model-estimated.
import type { Rhythm } from '@/types/bite';
import type { Span } from '@/types/measures';
import { lerp, smoothStep } from '@/utils/maths';

import type { SunPosition } from '../sky/sun';

export const BEST_WIND_MS: Span = [2, 6];
export const BEST_PRESSURE_CHANGE_HPA: Span = [-2, 0];
const BEST_MOON_DAYS: Span = [0, 2];

const PEAK_FADE_TO_NIGHT_DEG = 7;
const PEAK_FADE_TO_DAY_DEG = 11;
/** The morning's peak gives way to the evening's while the sun is this near north or south. */
const MERIDIAN_SINE = 0.25;

/** 1 inside the best range, falling evenly to 0 at the given distances below and above it. */
function plateau(value: number, best: Span, fadeBelow: number, fadeAbove: number): number {
  if (value < best[0]) return Math.max(0, 1 - (best[0] - value) / fadeBelow);
  if (value > best[1]) return Math.max(0, 1 - (value - best[1]) / fadeAbove);
  return 1;
}

/** Appetite ebbs slowly in the cold and fails quickly in the heat. */
export function temperatureFit(waterC: number, tempOptC: Span): number {
  return plateau(waterC, tempOptC, 10, 6);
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
export function nearnessToPeak(sunAltitudeDeg: number, { peakSunDeg }: Rhythm): number {
  return plateau(sunAltitudeDeg, peakSunDeg, PEAK_FADE_TO_NIGHT_DEG, PEAK_FADE_TO_DAY_DEG);
}

export function lightFit({ altitudeDeg, azimuthDeg }: SunPosition, rhythm: Rhythm): number {
  const between = altitudeDeg < rhythm.peakSunDeg[0] ? rhythm.night : rhythm.day;
  const nearPeak = nearnessToPeak(altitudeDeg, rhythm);
  if (nearPeak === 0) return between;
  // In a northern summer dusk runs into dawn, so the two peaks are blended and not switched.
  const eastward = Math.sin((azimuthDeg * Math.PI) / 180);
  const peak = lerp(rhythm.dusk, rhythm.dawn, smoothStep(-MERIDIAN_SINE, MERIDIAN_SINE, eastward));
  return lerp(between, peak, smoothStep(0, 1, nearPeak));
}
