import type { Rhythm } from '@/types/bite';

import { lightFit } from '../bite/fits';

/** The noon altitude of the sun at an equinox at 50° N. */
const NOON_SUN_DEG = 40;
const SAMPLE_COUNT = 97;

/** Samples the light factor of `rhythm` from midnight to midnight, with sunrise at 06:00. */
export function sampleRhythm(rhythm: Rhythm): { dayFraction: number; activity: number }[] {
  return Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const dayFraction = index / (SAMPLE_COUNT - 1);
    const hourAngle = 2 * Math.PI * dayFraction;
    const sun = {
      altitudeDeg: -NOON_SUN_DEG * Math.cos(hourAngle),
      climbDegPerHour: (NOON_SUN_DEG * Math.sin(hourAngle) * 2 * Math.PI) / 24,
    };
    return { dayFraction, activity: lightFit(sun, rhythm) };
  });
}
