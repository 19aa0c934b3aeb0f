import { expect, it } from 'vitest';

import { SPECIES } from '@/data/species';
import { rankSpots } from '@/domain/spots/rankSpots';
import { HOUR_MS } from '@/utils/time';

import { aSpot } from '../support/factories';
import { createSteadyWeather } from '../support/forecasts';

const NOON = Date.parse('2026-10-13T12:00+02:00');

function createForecast(windMs, fetchedAt = NOON) {
  return { weather: { ...createSteadyWeather({ windMs }), fetchedAt } };
}

const createEntry = (name, forecast = null, fields = {}) => ({
  spot: aSpot({ id: name, name, ...fields }),
  forecast,
});
const rankForPike = (entries, options = {}) =>
  rankSpots(entries, { target: SPECIES.pike, now: NOON, isPro: true, ...options });
const listRankedNames = ({ ranked }) => ranked.map(({ spot }) => spot.name);

it('ranks the spot with the better conditions first', () => {
  const entries = [
    createEntry('Gale', createForecast(20)),
    createEntry('Breeze', createForecast(4)),
  ];

  expect(listRankedNames(rankForPike(entries))).toEqual(['Breeze', 'Gale']);
});

it('ranks a spot without weather after those with it, whatever its score', () => {
  const entries = [createEntry('Seasonal'), createEntry('Gale', createForecast(20))];

  const ranking = rankForPike(entries);
  const [gale, seasonal] = ranking.ranked;

  expect(listRankedNames(ranking)).toEqual(['Gale', 'Seasonal']);
  expect(seasonal.today.score).toBeGreaterThan(gale.today.score);
});

it("ranks a free user's top three and lists the rest by name", () => {
  // A stronger wind scores lower, so the full ranking is E, D, C, B, A.
  const windMsByName = { B: 10, C: 9, A: 20, E: 4, D: 8 };
  const entries = Object.entries(windMsByName).map(([name, windMs]) =>
    createEntry(name, createForecast(windMs)),
  );

  const ranking = rankForPike(entries, { isPro: false });

  expect(listRankedNames(ranking)).toEqual(['E', 'D', 'C']);
  expect(ranking.unranked).toMatchObject([{ name: 'A' }, { name: 'B' }]);
});

it('gives no score where the target has no local model', () => {
  const sydney = createEntry('Sydney', null, {
    lat: -33.8,
    lon: 151,
    timeZone: 'Australia/Sydney',
  });

  expect(rankForPike([sydney])).toMatchObject({ ranked: [], withoutModel: [{ name: 'Sydney' }] });
});

it('chooses a best time that is still ahead', () => {
  const now = Date.parse('2026-10-13T21:00+02:00');

  const [{ bestTime }] = rankForPike([createEntry('Bay')], { now }).ranked;

  expect(bestTime.start).toBeGreaterThanOrEqual(now);
});

it("falls back to the day's best hour just before midnight", () => {
  const now = Date.parse('2026-10-13T23:30+02:00');

  const [{ bestTime, today }] = rankForPike([createEntry('Bay')], { now }).ranked;

  expect(bestTime.peak.score).toBe(Math.max(...today.points.map(({ score }) => score)));
});

it('marks a forecast older than six hours as stale', () => {
  const entry = createEntry('Bay', createForecast(4, NOON - 7 * HOUR_MS));

  expect(rankForPike([entry]).ranked[0].isStale).toBe(true);
});

it('reports a gale during the best time', () => {
  const [{ cautions }] = rankForPike([createEntry('Bay', createForecast(20))]).ranked;

  expect(cautions.map(({ code }) => code)).toContain('gale');
});
