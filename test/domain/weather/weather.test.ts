import { expect, it } from 'vitest';

import { isStale } from '@/domain/weather/isStale';
import { summariseWeather } from '@/domain/weather/summariseWeather';
import { weatherAt } from '@/domain/weather/weatherAt';
import { createSteadyWeather, parseUtcTime } from '@/test/support/forecasts';
import { HOUR_MS } from '@/utils/time';

const getHoursSinceMidnight = (at) => (at - parseUtcTime('00:00')) / HOUR_MS;

it('interpolates levels, but not directions or what fell in an hour', () => {
  const { hourly } = createSteadyWeather({
    pressureHpa: (at) => 1012 - getHoursSinceMidnight(at) / 2,
    windDirDeg: (at) => (at <= parseUtcTime('12:00') ? 350 : 10),
    rainMm: (at) => (at === parseUtcTime('13:00') ? 3 : 0),
  });
  expect(weatherAt(hourly, parseUtcTime('12:15'))).toMatchObject({
    pressureHpa: 1005.875,
    pressureChangeHpa: -1.5,
    windDirDeg: 350,
    rainMm: 3,
    waveM: null,
  });
});

it('does not fill in a missing hour', () => {
  const { hourly } = createSteadyWeather({
    windMs: (at) => (at === parseUtcTime('12:00') ? null : 4),
  });
  const times = ['11:00', '11:15', '12:00', '12:45', '13:00'];
  expect(times.map((time) => weatherAt(hourly, parseUtcTime(time)).windMs)).toEqual([
    4,
    null,
    null,
    null,
    4,
  ]);
});

it("sums a day, with the rain of its last hour, which is stamped at the next day's start", () => {
  const { hourly } = createSteadyWeather({
    airTempC: getHoursSinceMidnight,
    rainMm: (at) => ({ 0: 9, 1: 1, 24: 2 })[getHoursSinceMidnight(at)] ?? 0,
  });
  expect(summariseWeather(hourly, parseUtcTime('00:00'), parseUtcTime('00:00', 1))).toEqual({
    cloudPct: 60,
    highC: 23,
    lowC: 0,
    rainMm: 3,
    meanWindMs: 4,
    maxWindMs: 4,
  });
});

it('does not sum a day that the readings only half cover', () => {
  expect(
    summariseWeather(
      createSteadyWeather().hourly,
      parseUtcTime('12:00', 10),
      parseUtcTime('12:00', 11),
    ),
  ).toBeNull();
});

it('goes stale after six hours', () => {
  const weather = { fetchedAt: parseUtcTime('06:00') };
  expect([
    isStale(weather, parseUtcTime('12:00')),
    isStale(weather, parseUtcTime('12:01')),
  ]).toEqual([false, true]);
});

it('is never stale without weather', () => {
  expect(isStale(undefined, parseUtcTime('12:01'))).toBe(false);
});
