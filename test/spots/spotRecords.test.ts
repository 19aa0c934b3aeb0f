import { expect, it } from 'vitest';

import { compareSpots, computeSpotRecords } from '@/domain/spots/spotRecords';

const createTrip = (id, spotId = 'A') => ({ id, spotId, localDate: '2026-10-13' });
const createCatch = (fields = {}) => ({
  tripId: null,
  spotId: 'A',
  localDate: '2026-10-13',
  fishCount: 1,
  position: { lat: 52.1, lon: 5.18 },
  ...fields,
});
const computeRecord = (trips, catches) => computeSpotRecords(trips, catches).get('A');
const listComparedIds = (trips, catches) =>
  compareSpots([{ id: 'B' }, { id: 'A' }], computeSpotRecords(trips, catches)).map(
    ({ spot }) => spot.id,
  );

it('ranks a spot below another with the same catches and fewer blank trips', () => {
  const trips = [createTrip('a1'), ...['b1', 'b2', 'b3', 'b4'].map((id) => createTrip(id, 'B'))];
  const catches = [
    createCatch({ tripId: 'a1', fishCount: 2 }),
    createCatch({ tripId: 'b1', spotId: 'B', fishCount: 2 }),
  ];

  expect(listComparedIds(trips, catches)).toEqual(['A', 'B']);
});

it('breaks a tie in favour of the spot with more trips', () => {
  const catches = [
    createCatch({ spotId: 'B' }),
    createCatch(),
    createCatch({ localDate: '2026-10-14' }),
  ];

  expect(listComparedIds([], catches)).toEqual(['A', 'B']);
});

it('omits a spot that has not been fished', () => {
  expect(listComparedIds([createTrip('a1')], [])).toEqual(['A']);
});

it("counts a day's catches outside a trip as one trip", () => {
  expect(computeRecord([], [createCatch(), createCatch()])).toEqual({
    tripCount: 1,
    blankTripCount: 0,
    fishCount: 2,
  });
});

it('implies no second trip on a day that already has one', () => {
  expect(
    computeRecord([createTrip('a1')], [createCatch({ tripId: 'a1' }), createCatch()]).tripCount,
  ).toBe(1);
});

it("credits a catch with only a position to its trip's spot", () => {
  expect(
    computeRecord([createTrip('a1')], [createCatch({ tripId: 'a1', spotId: null })]).fishCount,
  ).toBe(1);
});

it('excludes a catch without a place, but does not call its trip blank', () => {
  const catches = [createCatch({ tripId: 'a1', spotId: null, position: null })];

  expect(computeRecord([createTrip('a1')], catches)).toEqual({
    tripCount: 1,
    blankTripCount: 0,
    fishCount: 0,
  });
});
