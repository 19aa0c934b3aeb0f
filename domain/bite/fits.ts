// How well each reading suits fishing, from 0 to 1. The best ranges are the product's rule; how
// fast a fit fades outside them is model-estimated.
import type { Rhythm } from '@/types/bite';
import type { Span } from '@/types/measures';
import { lerp, smoothStep } from '@/utils/maths';

import { isMorning, type SunPosition } from '../sky/sun';

export const BEST_WIND_MS: Span = [2, 6];
export const BEST_PRESSURE_CHANGE_HPA: Span = [-2, 0];
const BEST_MOON_DAYS: Span = [0, 2];

const PEAK_HOURS: Span = [-0.3, 0.3];
const PEAK_FADE_TO_NIGHT_HOURS = 0.7;
const PEAK_FADE_TO_DAY_HOURS = 1.3;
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

/**
 * 1 while the sun stands where the fish feeds best, and 0 in full day or night. It fades by the
 * hour and not by the degree, or a short tropical dusk could never hold a window.
 */
export function nearnessToPeak(sun: SunPosition, rhythm: Rhythm): number {
  const hoursAbove = (sun.altitudeDeg - rhythm.peakSunDeg) / sun.paceDegPerHour;
  return plateau(hoursAbove, PEAK_HOURS, PEAK_FADE_TO_NIGHT_HOURS, PEAK_FADE_TO_DAY_HOURS);
}

export function lightFit(sun: SunPosition, rhythm: Rhythm): number {
  const between = sun.altitudeDeg < rhythm.peakSunDeg ? rhythm.night : rhythm.day;
  const nearness = nearnessToPeak(sun, rhythm);
  if (nearness === 0) return between;
  // Light changes fastest with the sun due east or west, and not at all due north or south.
  const change = Math.sin((sun.azimuthDeg * Math.PI) / 180) ** 2;
  const peak = lerp(UNCHANGING_LIGHT_FIT, isMorning(sun) ? rhythm.dawn : rhythm.dusk, change);
  return lerp(between, peak, smoothStep(0, 1, nearness));
}
