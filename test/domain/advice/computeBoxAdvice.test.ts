import { expect, it } from 'vitest';

import { LURES } from '@/data/guide/lures';
import { computeBoxAdvice } from '@/domain/advice/computeBoxAdvice';

import { buildBoxLure } from '../../support/buildBoxLure';
import { computeTestAdvice } from './adviceFixtures';

/** On the default autumn day, the ranking for pike starts with a shad and then a casting spoon. */
function computePikeBoxAdvice(box, overrides) {
  return computeBoxAdvice(computeTestAdvice('pike', overrides).lures, box.map(buildBoxLure), LURES);
}

it('returns null for an empty box', () => {
  expect(computePikeBoxAdvice([])).toBeNull();
});

it('names the highest-ranked lure that is owned', () => {
  const { best } = computePikeBoxAdvice([
    { stockId: 'inline-spinner' },
    { stockId: 'casting-spoon' },
  ]);

  expect(best.boxLure.stockId).toBe('casting-spoon');
});

it('names the top-ranked lure as the gap if it is not owned', () => {
  const { gap } = computePikeBoxAdvice([{ stockId: 'casting-spoon' }]);

  expect(gap).toMatchObject({ reason: 'better', advice: { offering: { id: 'paddle-tail-shad' } } });
});

it('names another family as the gap if the top-ranked lure is owned', () => {
  const { gap } = computePikeBoxAdvice([{ stockId: 'paddle-tail-shad' }]);

  expect(gap).toMatchObject({ reason: 'variety', advice: { offering: { id: 'casting-spoon' } } });
});

it.each([
  ['a perch-sized shad', { stockId: 'paddle-tail-shad', lengthCm: 5 }],
  ['a 4 g spoon', { stockId: 'casting-spoon', weightG: 4 }],
  ['a lure without a stock type', { name: 'Spinner 5 g' }],
  ['a lure for another fish', { stockId: 'pirk' }],
  ['an excluded lure', { stockId: 'hollow-frog' }],
])('does not advise %s for autumn pike', (_, lure) => {
  expect(computePikeBoxAdvice([lure]).best).toBeNull();
});

it('does not advise an open-water lure when ice is likely', () => {
  const ice = { waterTempC: 1, isIceLikely: true };

  expect(computePikeBoxAdvice([{ stockId: 'paddle-tail-shad' }], ice).best).toBeNull();
});

it('prefers a lure of a known, suitable size to one of unknown size', () => {
  const { best } = computePikeBoxAdvice([
    { stockId: 'paddle-tail-shad' },
    { stockId: 'paddle-tail-shad', lengthCm: 15 },
  ]);

  expect(best.boxLure.lengthCm).toBe(15);
});
