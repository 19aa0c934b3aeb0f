import { expect, it } from 'vitest';

import { findTripTimeError } from '@/domain/log/tripRules';
import { createSchedule, resolveSchedule, setScheduleStart } from '@/domain/log/tripSchedule';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';

const timeZone = 'Europe/Amsterdam';
const trip = { start: Date.parse('2026-10-13T06:00:41Z'), end: Date.parse('2026-10-13T09:30:07Z') };

it.each([
  ['on one day', '2026-07-01', '08:00', '12:00', 240],
  ['across midnight', '2026-07-01', '21:21', '00:50', 209],
  ['across New Year', '2026-12-31', '23:00', '01:00', 120],
  ['across the autumn clock change', '2025-10-25', '22:00', '06:00', 540],
  ['across the spring clock change', '2026-03-28', '22:00', '06:00', 420],
])('computes the duration of a trip %s', (_name, date, startTime, endTime, expectedMinutes) => {
  const schedule = {
    start: { date, time: startTime, timeZone },
    end: { date, time: endTime, timeZone },
  };
  const { start, end } = resolveSchedule(schedule, timeZone, trip);
  expect(end - start).toBe(expectedMinutes * MINUTE_MS);
});

it('keeps the seconds of untouched times', () => {
  expect(resolveSchedule(createSchedule(trip, timeZone), timeZone, trip)).toEqual(trip);
});

it('moves the end date with the start date', () => {
  const schedule = createSchedule(trip, timeZone);
  expect(setScheduleStart(schedule, { ...schedule.start, date: '2026-09-30' }).end.date).toBe(
    '2026-09-30',
  );
});

it.each([
  ['end-before-start', { end: trip.start - HOUR_MS }, []],
  ['in-future', { end: trip.end + HOUR_MS }, []],
  ['catch-outside', {}, [{ caughtAt: trip.start - HOUR_MS }]],
])('reports %s', (expectedError, changes, catches) => {
  expect(findTripTimeError({ ...trip, ...changes }, catches, trip.end)).toBe(expectedError);
});

it("accepts a catch entered in the trip's first minute", () => {
  expect(
    findTripTimeError(trip, [{ caughtAt: Date.parse('2026-10-13T06:00Z') }], trip.end),
  ).toBeNull();
});
