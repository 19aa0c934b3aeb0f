import { expect, it } from 'vitest';

import {
  measureFalseLuckyLures,
  measureFalsePatterns,
  measureFoundLuckyLures,
  measureFoundPatterns,
} from '@/scripts/insights/measureShares';
import { DEFAULT_FISH_PER_HOUR } from '@/scripts/insights/simulateLog';

const NO_EFFECT_OPTIONS = { seed: 1, logCount: 600, fishPerHour: DEFAULT_FISH_PER_HOUR };
const EFFECT_OPTIONS = { ...NO_EFFECT_OPTIONS, logCount: 200 };

it('reports a pattern in at most 6% of logs without an effect', async () => {
  expect(await measureFalsePatterns(NO_EFFECT_OPTIONS)).toBeLessThanOrEqual(0.06);
});

it('reports a lucky lure in at most 6% of logs with equally good lures', async () => {
  expect(await measureFalseLuckyLures(NO_EFFECT_OPTIONS)).toBeLessThanOrEqual(0.06);
});

it('finds a condition that triples the catch in at least 60% of 60-trip logs', async () => {
  expect(await measureFoundPatterns(EFFECT_OPTIONS)).toBeGreaterThanOrEqual(0.6);
});

it('finds a lure that is three times as good in at least 75% of 150-catch logs', async () => {
  expect(await measureFoundLuckyLures(EFFECT_OPTIONS)).toBeGreaterThanOrEqual(0.75);
});
