import { expect, it } from 'vitest';

import { findStationInUse, resolveTideStation } from '@/domain/spots/resolveTideStation';

const IJMUIDEN = { lat: 52.47, lon: 4.55 };
const VLISSINGEN = { lat: 51.44, lon: 3.57 };
const CHOSEN = { use: 'station', id: 'ijmuiden' };

it('keeps the chosen station after a small move', () => {
  expect(
    resolveTideStation({ choice: CHOSEN, chosenAt: IJMUIDEN }, { lat: 52.5, lon: 4.56 }),
  ).toEqual(CHOSEN);
});

it('returns to the nearest station after a long move', () => {
  expect(resolveTideStation({ choice: CHOSEN, chosenAt: IJMUIDEN }, VLISSINGEN)).toEqual({
    use: 'nearest',
  });
});

it('keeps a removed station removed after a long move', () => {
  expect(resolveTideStation({ choice: { use: 'none' }, chosenAt: IJMUIDEN }, VLISSINGEN)).toEqual({
    use: 'none',
  });
});

it.each([
  ['beyond 25 km', { distanceKm: 26, tooSmall: false }],
  ['without enough range', { distanceKm: 3, tooSmall: true }],
])('names no station when the nearest is %s', (_name, nearest) => {
  const stations = [nearest, { distanceKm: nearest.distanceKm + 1, tooSmall: false }];

  expect(findStationInUse({ use: 'nearest' }, stations)).toBeUndefined();
});
