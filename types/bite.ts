import type { Span } from './measures';

export const FACTORS = ['light', 'temperature', 'tide', 'wind', 'pressure', 'moon'] as const;
export type Factor = (typeof FACTORS)[number];

/** Worst first. */
export const BANDS = ['poor', 'fair', 'good', 'prime'] as const;
export type Band = (typeof BANDS)[number];

/** How keenly a fish feeds through the day, from 0 to 1, tied to the sun and not to the clock. */
export interface Rhythm {
  /** When it is most active, in a word. */
  pattern: 'dawn-and-dusk' | 'dusk' | 'day' | 'night';
  /** The sun altitude of the morning and evening peaks. */
  peakSunDeg: number;
  dawn: number;
  day: number;
  dusk: number;
  night: number;
}

/** Where in its season's depth range a fish lies: 0 is the shallow end and 1 the deep end. */
export interface DepthHabit {
  day: number;
  twilight: number;
  night: number;
}

/** All that the score needs to know of a fish. */
export interface BiteModel {
  /** They sum to 1. Tide counts at sea only. */
  weights: Record<Factor, number>;
  /** The water temperatures in which it feeds best. */
  tempOptC: Span;
  rhythm: Rhythm;
}
