import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { moonAltitudeDeg, moonAt, moonDay, nearestNewOrFull } from '@/domain/sky/moon';
import { northernMonthOf, seasonOf } from '@/domain/sky/season';
import { lightPhaseOf, sunAt, sunDay } from '@/domain/sky/sun';
import { timeZoneAt } from '@/domain/sky/timeZoneAt';
import { addDays, isTimeZone, localDateOf, localTimeOf } from '@/utils/localTime';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';

const createLocation = (lat, lon) => ({ lat, lon, timeZone: timeZoneAt({ lat, lon }) });

it.each([
  [66.096, 29.715, '2020-06-11', 'up'],
  [74.7, -94.83, '2024-06-15', 'up'],
  [-78.16, 16.41, '2024-06-15', 'down'],
])('gives no sunrise at %d, %d on %s, where the sun stays %s', (lat, lon, date, always) => {
  expect(sunDay(createLocation(lat, lon), date)).toMatchObject({
    sunrise: null,
    sunset: null,
    always,
  });
});

it('gives Tromsø a first light but no sunrise at midwinter', () => {
  const day = sunDay(createLocation(69.65, 18.96), '2026-12-21');
  expect(day).toMatchObject({ firstLight: expect.any(Number), sunrise: null, always: 'down' });
});

it('lets the sun set before it rises in Luleå at midsummer', () => {
  const { sunset, sunrise, always } = sunDay(createLocation(65.58, 22.15), '2026-06-21');
  expect(sunset).toBeLessThan(sunrise);
  expect(always).toBeNull();
});

it('moves sunrise an hour back on the clock when summer time ends', () => {
  const berlin = createLocation(52.52, 13.4);
  const getSunriseTime = (date) => localTimeOf(sunDay(berlin, date).sunrise, berlin.timeZone);
  expect([getSunriseTime('2025-10-25'), getSunriseTime('2025-10-26')]).toEqual([
    expect.stringMatching(/^07:5/),
    expect.stringMatching(/^06:5/),
  ]);
});

it('keeps every time within its local date, anywhere on Earth', () => {
  const createDegreesArbitrary = (max) =>
    fc.integer({ min: -10 * max, max: 10 * max }).map((n) => n / 10);
  fc.assert(
    fc.property(
      createDegreesArbitrary(90),
      createDegreesArbitrary(180),
      fc.nat(730),
      (lat, lon, days) => {
        const location = createLocation(lat, lon);
        expect(isTimeZone(location.timeZone)).toBe(true);
        const date = addDays('2026-01-01', days);
        const values = [sunDay(location, date), moonDay(location, date)].flatMap(Object.values);
        for (const at of values.filter((value) => typeof value === 'number')) {
          expect(localDateOf(at, location.timeZone)).toBe(date);
        }
      },
    ),
    {
      seed: 1,
      numRuns: 300,
      examples: [
        [1.87, -157.4, 0],
        [-16.8, 180, 0],
        [-16.8, -180, 0],
      ],
    },
  );
});

it.each([
  ['Utrecht', 52.1, 5.18],
  ['Sydney', -33.87, 151.2],
  ['Kiritimati, a day ahead of its longitude', 1.87, -157.4],
])('tells dawn from dusk in %s', (_, lat, lon) => {
  const location = createLocation(lat, lon);
  const { sunrise, sunset } = sunDay(location, '2026-10-13');
  const times = [sunrise - 2 * HOUR_MS, sunrise, (sunrise + sunset) / 2, sunset];
  expect(times.map((at) => lightPhaseOf(sunAt(location, at)))).toEqual([
    'night',
    'dawn',
    'day',
    'dusk',
  ]);
});

describe('around the new moon of 15 January 2010', () => {
  // The time is the US Naval Observatory's.
  const newMoonAt = Date.parse('2010-01-15T07:11Z');

  it('reports an unlit moon at that instant', () => {
    expect(moonAt(newMoonAt)).toMatchObject({ name: 'new', litPct: expect.closeTo(0, 1) });
  });

  it('reports a waxing gibbous moon twelve days later', () => {
    expect(moonAt(newMoonAt + 12 * DAY_MS)).toMatchObject({ name: 'waxing-gibbous', waxing: true });
  });

  it('counts the days to the new moon', () => {
    expect(nearestNewOrFull(newMoonAt - 2 * DAY_MS)).toEqual({
      moon: 'new',
      daysAway: expect.closeTo(2),
    });
  });

  it('selects the full moon as the nearest twelve days later', () => {
    expect(nearestNewOrFull(newMoonAt + 12 * DAY_MS).moon).toBe('full');
  });
});

// The expected times are the US Naval Observatory's.
it('finds a moonset and a moonrise only 90 minutes apart at Longyearbyen', () => {
  const location = { lat: 78.22334, lon: 15.64689, timeZone: 'UTC' };
  const { moonset, moonrise } = moonDay(location, '2026-01-25');
  expect(Math.abs(moonset - Date.parse('2026-01-25T02:50Z'))).toBeLessThan(3 * MINUTE_MS);
  expect(Math.abs(moonrise - Date.parse('2026-01-25T04:19Z'))).toBeLessThan(3 * MINUTE_MS);
  expect(moonAltitudeDeg(location, (moonset + moonrise) / 2)).toBeLessThan(0);
});

it.each([
  [52, ['winter', 'spring', 'summer', 'autumn', 'winter']],
  [-34, ['summer', 'autumn', 'winter', 'spring', 'summer']],
])('maps dates to the seasons of latitude %d', (lat, expectedSeasons) => {
  const dates = ['2026-02-28', '2026-03-01', '2026-08-31', '2026-11-30', '2026-12-01'];
  expect(dates.map((date) => seasonOf(date, lat))).toEqual(expectedSeasons);
});

it('maps January south of the equator to the northern July', () => {
  expect(northernMonthOf('2026-01-15', -34)).toBe(7);
});
