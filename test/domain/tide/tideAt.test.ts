import { expect, it } from 'vitest';

import { tideAt, tideMovement } from '@/domain/tide/tideAt';
import { createRegularTide, parseUtcTime } from '@/test/support/forecasts';

it('names high and low water for half an hour around each turn', () => {
  const times = ['00:30', '00:31', '05:29', '05:30', '09:00', '11:45'];
  const states = times.map((time) => tideAt(createRegularTide(), parseUtcTime(time)).state);
  expect(states).toEqual(['high', 'falling', 'falling', 'low', 'rising', 'high']);
});

it('gives the level and the next turn', () => {
  expect(tideAt(createRegularTide(), parseUtcTime('03:00'))).toMatchObject({
    levelM: expect.closeTo(2),
    nextTurn: { type: 'low', at: parseUtcTime('06:00') },
  });
});

it.each([
  ['before', parseUtcTime('12:00', -2)],
  ['after', parseUtcTime('12:00', 60)],
])('has no reading %s the predicted period', (_, at) => {
  expect(tideAt(createRegularTide(), at)).toBeNull();
  expect(tideMovement(createRegularTide())(at)).toBeNull();
});

it.each(['03:00', '09:00'])('has a movement of 1 at the half tide of %s', (time) => {
  expect(tideMovement(createRegularTide())(parseUtcTime(time))).toBe(1);
});

it.each(['00:00', '06:00'])('has no movement at the turn of %s', (time) => {
  expect(tideMovement(createRegularTide())(parseUtcTime(time))).toBeCloseTo(0);
});

it('moves more at springs than at neaps', () => {
  const getMovement = tideMovement(
    createRegularTide((day) => 1 + 0.4 * Math.cos((Math.PI * day) / 7)),
  );
  expect(getMovement(parseUtcTime('03:00'))).toBe(1);
  expect(getMovement(parseUtcTime('03:00', 6))).toBeLessThan(0.85);
});
