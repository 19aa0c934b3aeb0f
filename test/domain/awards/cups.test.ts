import { expect, it } from 'vitest';

import { getCupTier, getNextCup } from '@/domain/awards/cups';

const CUPS_CM = { bronze: 70, silver: 90, gold: 110 };

it.each([
  [69.9, null],
  [70, 'bronze'],
  [89.9, 'bronze'],
  [90, 'silver'],
  [110, 'gold'],
  [null, null],
])('maps a length of %s cm to tier %s', (lengthCm, expectedTier) => {
  expect(getCupTier(lengthCm, CUPS_CM)).toBe(expectedTier);
});

it('gives no tier to a species without cups', () => {
  expect(getCupTier(120, null)).toBeNull();
});

it('returns the distance to the next cup', () => {
  expect(getNextCup(92.3, CUPS_CM)).toEqual({ tier: 'gold', lengthCm: 110, remainingCm: 17.7 });
});

it('has no next cup at the gold length', () => {
  expect(getNextCup(110, CUPS_CM)).toBeNull();
});
