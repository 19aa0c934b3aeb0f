import { expect, it } from 'vitest';

import { waterFromAir } from '@/domain/water/airLag';
import { seasonalWater } from '@/domain/water/seasonal';
import { createSite, createSteadyWeather, parseUtcTime } from '@/test/support/forecasts';

const createAirSeries = (dayCount, airC) => Array.from({ length: 24 * dayCount }, () => airC);

function getSeaTemperature(seaTempC) {
  const site = createSite({ weather: createSteadyWeather({ seaTempC }) }, { water: 'coast' });
  return site.waterAt(parseUtcTime('12:00'));
}

it.each([
  ['the air on the day before', parseUtcTime('12:00', -1), { origin: 'air-lag' }],
  ['the measurement earlier that day', parseUtcTime('05:00'), { tempC: 8.4, origin: 'measured' }],
  ['the measurement for 48 hours', parseUtcTime('12:06', 2), { tempC: 8.4, origin: 'measured' }],
  ['the air after 48 hours', parseUtcTime('12:07', 2), { tempC: 13.5, origin: 'air-lag' }],
  ['the season after the forecast ends', parseUtcTime('12:00', 20), { origin: 'seasonal' }],
])('given a measured temperature, uses %s', (_, at, expected) => {
  const measuredWater = { tempC: 8.4, at: parseUtcTime('12:07') };
  const { waterAt } = createSite({ weather: createSteadyWeather() }, { measuredWater });

  expect(waterAt(at)).toEqual({ tempC: expect.any(Number), ...expected });
});

it('takes the sea temperature from its surface reading', () => {
  expect(getSeaTemperature(16.2)).toEqual({ tempC: 16.2, origin: 'sea-surface' });
});

it('falls back to the seasonal estimate for a sea without a surface reading', () => {
  const { origin, tempC } = getSeaTemperature(null);

  expect(origin).toBe('seasonal');
  expect(tempC).toBeGreaterThan(12);
});

it('cools a river faster than a lake after a drop in air temperature', () => {
  const airC = [...createAirSeries(20, 15), ...createAirSeries(3, 5)];
  const getDropC = (water) => waterFromAir(airC, water)[0] - waterFromAir(airC, water).at(-1);
  expect(getDropC('river')).toBeCloseTo(10 * (1 - Math.exp(-3 / 3)), 1);
  expect(getDropC('lake')).toBeCloseTo(10 * (1 - Math.exp(-3 / 10)), 1);
});

it('never cools fresh water below freezing', () => {
  expect(new Set(waterFromAir(createAirSeries(10, -20), 'lake'))).toEqual(new Set([0]));
});

it.each([
  ['keeps the last estimate on its first day', 7 * 24 + 20, 20],
  ['has no estimate on its third day', 9 * 24, null],
  ['restarts from the first reading after it', 17 * 24, 5],
])('given a ten-day gap in the air readings, %s', (_, hourIndex, expectedC) => {
  const airC = [...createAirSeries(7, 20), ...createAirSeries(10, null), ...createAirSeries(7, 5)];
  expect(waterFromAir(airC, 'river')[hourIndex]).toBe(expectedC);
});

it('makes no estimate from a single day of air', () => {
  expect(new Set(waterFromAir(createAirSeries(1, 20), 'lake'))).toEqual(new Set([null]));
});

it.each([
  ['a Minnesota lake', 46, -94, 'lake', [0, 0], [20, 26]],
  ['a lake as far north in western France', 46, 0, 'lake', [5, 9], [20, 25]],
  ['a lake near Sydney', -34, 151, 'lake', [22, 27], [9, 14]],
  ['the Gulf of Bothnia', 65, 23, 'coast', [-1, 1], [12, 17]],
  ['the sea off Lofoten', 68, 13, 'open-sea', [3, 7], [10, 14]],
])('has a seasonal estimate that fits %s', (_, lat, lon, water, lateJanuaryC, lateJulyC) => {
  const getSeasonalC = seasonalWater({ lat, lon, water });
  for (const [date, [low, high]] of [
    ['2027-01-31', lateJanuaryC],
    ['1987-07-31', lateJulyC],
  ]) {
    expect(getSeasonalC(Date.parse(date))).toBeGreaterThanOrEqual(low);
    expect(getSeasonalC(Date.parse(date))).toBeLessThanOrEqual(high);
  }
});

it('estimates the same on both sides of the date line', () => {
  const getSeasonalC = (lon) =>
    seasonalWater({ lat: -38, lon, water: 'coast' })(parseUtcTime('12:00'));
  expect(getSeasonalC(179.99)).toBeCloseTo(getSeasonalC(-179.99), 1);
});
