import { expect, it } from 'vitest';

import { waterFromAir } from '@/domain/water/airLag';
import { seasonalWater } from '@/domain/water/seasonal';
import { createSite, createSteadyWeather, parseUtcTime } from '@/test/support/forecasts';

const createAirSeries = (count, airC) => Array.from({ length: 24 * count }, () => airC);

it("trusts the angler's reading from that day's start for 48 hours, then the air, then the season", () => {
  const measuredWater = { tempC: 8.4, at: parseUtcTime('12:07') };
  const { waterAt } = createSite({ weather: createSteadyWeather() }, { measuredWater });

  expect(waterAt(parseUtcTime('12:00', -1)).origin).toBe('air-lag');
  expect(waterAt(parseUtcTime('05:00'))).toEqual({ tempC: 8.4, origin: 'measured' });
  expect(waterAt(parseUtcTime('12:06', 2)).origin).toBe('measured');
  expect(waterAt(parseUtcTime('12:07', 2))).toEqual({ tempC: 13.5, origin: 'air-lag' });
  expect(waterAt(parseUtcTime('12:00', 20)).origin).toBe('seasonal');
});

it('takes the sea from its surface reading, and never from the air or as zero', () => {
  const getSeaTemperature = (seaTempC) =>
    createSite({ weather: createSteadyWeather({ seaTempC }) }, { water: 'coast' }).waterAt(
      parseUtcTime('12:00'),
    );

  expect(getSeaTemperature(16.2)).toEqual({ tempC: 16.2, origin: 'sea-surface' });
  expect(getSeaTemperature(null).origin).toBe('seasonal');
  expect(getSeaTemperature(null).tempC).toBeGreaterThan(12);
});

it('lets a river follow a cold snap sooner than a lake', () => {
  const airC = [...createAirSeries(20, 15), ...createAirSeries(3, 5)];
  const getDropC = (water) => waterFromAir(airC, water)[0] - waterFromAir(airC, water).at(-1);
  expect(getDropC('river')).toBeCloseTo(10 * (1 - Math.exp(-3 / 3)), 1);
  expect(getDropC('lake')).toBeCloseTo(10 * (1 - Math.exp(-3 / 10)), 1);
});

it('never cools fresh water below freezing', () => {
  expect(new Set(waterFromAir(createAirSeries(10, -20), 'lake'))).toEqual(new Set([0]));
});

it('bridges a day without air readings, but no more, and starts afresh after a long gap', () => {
  const waterC = waterFromAir(
    [...createAirSeries(7, 20), ...createAirSeries(10, null), ...createAirSeries(7, 5)],
    'river',
  );
  expect([waterC[7 * 24 + 20], waterC[9 * 24], waterC[17 * 24]]).toEqual([20, null, 5]);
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
