// The numbers are model-estimated. A published rhythm says only which of these a fish follows.
import type { DepthHabit, Rhythm } from '@/types/bite';

// prettier-ignore
export const RHYTHMS = {
  twilight: { pattern: 'dawn-and-dusk', peakSunDeg: 0, dawn: 1, day: 0.12, dusk: 1, night: 0.05 },
  /** Peaks at dawn and dusk, but feeds better in the dark than in full daylight. */
  lowLight: { pattern: 'dawn-and-dusk', peakSunDeg: -3, dawn: 0.95, day: 0.05, dusk: 1, night: 0.14 },
  dusk: { pattern: 'dusk', peakSunDeg: 0, dawn: 0.88, day: 0.14, dusk: 1, night: 0 },
  /** Hunts by sight, so its peaks come after sunrise and before sunset. */
  day: { pattern: 'day', peakSunDeg: 10, dawn: 0.9, day: 0.16, dusk: 0.9, night: 0 },
  night: { pattern: 'night', peakSunDeg: -8, dawn: 0.75, day: 0, dusk: 1, night: 0.2 },
} satisfies Record<string, Rhythm>;

export const DEPTH_HABITS = {
  /** Comes up to feed at dawn and dusk, and drops back to rest. */
  upAtTwilight: { day: 0.9, twilight: 0, night: 0.5 },
  upAtNight: { day: 1, twilight: 0.35, night: 0 },
  /** Follows the sun's warmth or its food into the shallows. */
  upByDay: { day: 0.1, twilight: 0.3, night: 0.9 },
  /** Keeps to its ground and only edges shallower in poor light. */
  steady: { day: 0.65, twilight: 0.45, night: 0.4 },
} satisfies Record<string, DepthHabit>;
