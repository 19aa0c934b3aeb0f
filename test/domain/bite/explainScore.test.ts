import fc from 'fast-check';
import { expect, it } from 'vitest';

import { SPECIES } from '@/data/species';
import { explainScore } from '@/domain/bite/explainScore';
import { scoreAt } from '@/domain/bite/score';
import { timeZoneAt } from '@/domain/sky/timeZoneAt';
import {
  createSite,
  createRegularTide,
  createSteadyWeather,
  parseUtcTime,
} from '@/test/support/forecasts';
import { WATER_KINDS } from '@/types/water';
import { sum } from '@/utils/maths';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';

const MODEL = {
  weights: { light: 0.4, temperature: 0.2, tide: 0.2, wind: 0.1, pressure: 0.05, moon: 0.05 },
  tempOptC: [10, 16],
  rhythm: { pattern: 'dawn-and-dusk', peakSunDeg: 0, dawn: 1, day: 0.25, dusk: 1, night: 0 },
};
/** Full day at half flood, with the moon at its first quarter. */
const MORNING = parseUtcTime('09:00', 5);
const COAST_FORECAST = {
  weather: createSteadyWeather({ seaTempC: 12 }),
  tide: createRegularTide(),
};

const createCoastSite = (forecast) => createSite(forecast, { water: 'coast' });
const formatPoints = ({ factors }) =>
  Object.fromEntries(factors.map(({ factor, won, possible }) => [factor, `${won}/${possible}`]));
const getFactor = (site, name, at = MORNING, model = MODEL) =>
  explainScore(site, model, at).factors.find(({ factor }) => factor === name);

it('scores the weighted sum of the six factors', () => {
  const site = createCoastSite({
    weather: createSteadyWeather({ seaTempC: 6 }),
    tide: createRegularTide(),
  });
  const explanation = explainScore(site, MODEL, MORNING);

  expect(explanation).toMatchObject({ score: 55, band: 'good', missing: [] });
  expect(formatPoints(explanation)).toEqual({
    light: '10/40',
    temperature: '10/20',
    tide: '20/20',
    wind: '10/10',
    pressure: '5/5',
    moon: '0/5',
  });
});

it("shares a missing tide's weight among the other factors", () => {
  const weather = createSteadyWeather({ seaTempC: 12 });
  const score = Math.round((10 + 20 + 10 + 5) / 0.8);

  expect(explainScore(createCoastSite({ weather }), MODEL, MORNING)).toMatchObject({
    score,
    missing: [{ factor: 'tide', sharedPoints: 20 }],
  });
});

it('ignores tide at a lake without reporting it as missing', () => {
  const lake = createSite({ weather: createSteadyWeather(), tide: createRegularTide() });
  const score = Math.round((10 + 20 + 10 + 5) / 0.8);

  expect(explainScore(lake, MODEL, MORNING)).toMatchObject({ score, missing: [] });
});

it('drops a missing wind reading, and does not score it as a calm', () => {
  const getScoreForWind = (windMs) =>
    scoreAt(createSite({ weather: createSteadyWeather({ windMs }) }), MODEL, MORNING);
  expect([getScoreForWind(null), getScoreForWind(0)]).toEqual([35 / 0.7, Math.round(35 / 0.8)]);
});

it.each([
  ['without a forecast', null, MORNING],
  ['from the start of the eleventh local day', COAST_FORECAST, parseUtcTime('22:00', 9)],
  ['during the eleventh local day', COAST_FORECAST, parseUtcTime('09:00', 10)],
])('scores only sun, moon and season %s', (_, forecast, at) => {
  const { missing, factors } = explainScore(createCoastSite(forecast), MODEL, at);

  expect(missing.map(({ factor }) => factor)).toEqual(['tide', 'wind', 'pressure']);
  expect(factors).toMatchObject([{ factor: 'light' }, { origin: 'seasonal' }, { factor: 'moon' }]);
});

it.each([
  [-5, 'falling-fast', false],
  [-2, 'easing', true],
  [0, 'steady', true],
  [1.5, 'rising', false],
  [3, 'rising-fast', false],
])('classifies a pressure change of %d hPa as %s', (changeHpa, code, isBest) => {
  const pressureHpa = (at) => 1012 + (changeHpa * (at - MORNING)) / (3 * HOUR_MS);
  const pressure = getFactor(
    createSite({ weather: createSteadyWeather({ pressureHpa }) }),
    'pressure',
  );
  expect(pressure).toMatchObject({ code, changeHpa, won: isBest ? pressure.possible : 0 });
});

it.each([
  [0, 'calm', 0],
  [2, 'ripple', 10],
  [6, 'ripple', 10],
  [8, 'fresh', 6],
  [12, 'strong', 0],
])('classifies a wind of %d m/s as %s', (windMs, code, won) => {
  const site = createCoastSite({
    weather: createSteadyWeather({ windMs }),
    tide: createRegularTide(),
  });
  expect(getFactor(site, 'wind')).toMatchObject({ code, windMs, won });
});

it('gives the moon its points within two days of full', () => {
  const getMoonFactor = (days) => getFactor(createSite(null), 'moon', parseUtcTime('12:00', days));
  expect(getMoonFactor(11)).toMatchObject({ code: 'full', won: getMoonFactor(11).possible });
  expect(getMoonFactor(8)).toMatchObject({ code: 'full', won: 0 });
});

it.each([
  ['rudd', '07:30', 'morning'],
  ['pike', '07:30', 'day'],
  ['eel', '18:00', 'after-dusk'],
  ['pike', '18:00', 'night'],
])('classifies the light for %s at %s UTC as %s', (speciesId, time, expectedCode) => {
  const light = getFactor(createSite(null), 'light', parseUtcTime(time), SPECIES[speciesId].model);
  expect(light.code).toBe(expectedCode);
});

it('always gives whole points that add up to the score and to 100', () => {
  const createDecimalArbitrary = (min, max) =>
    fc.integer({ min: 10 * min, max: 10 * max }).map((n) => n / 10);
  const caseArbitrary = fc.record({
    lat: createDecimalArbitrary(-90, 90),
    lon: createDecimalArbitrary(-180, 180),
    water: fc.constantFrom(...WATER_KINDS),
    model: fc.constantFrom(...Object.values(SPECIES).flatMap(({ model }) => model ?? [])),
    minutes: fc.integer({ min: -5000, max: 20_000 }),
    hasTide: fc.boolean(),
    readings: fc.record({
      airTempC: fc.option(createDecimalArbitrary(-40, 45)),
      seaTempC: fc.option(createDecimalArbitrary(-2, 35)),
      windMs: fc.option(createDecimalArbitrary(0, 15)),
      pressureHpa: fc.constantFrom(null, (at) => 1012 + 4 * Math.sin(at / (3 * HOUR_MS))),
    }),
  });
  const tide = createRegularTide();
  fc.assert(
    fc.property(caseArbitrary, ({ model, minutes, hasTide, readings, ...place }) => {
      const forecast = { weather: createSteadyWeather(readings), tide: hasTide ? tide : undefined };
      const site = createSite(forecast, { ...place, timeZone: timeZoneAt(place) });
      const at = parseUtcTime('00:00') + minutes * MINUTE_MS;
      const { score, factors } = explainScore(site, model, at);

      expect(score).toBe(scoreAt(site, model, at));
      expect(sum(factors.map(({ won }) => won))).toBe(score);
      expect(sum(factors.map(({ possible }) => possible))).toBe(100);
      const isValid = ({ won, possible }) => Number.isInteger(won) && won >= 0 && won <= possible;
      expect(factors.filter(isValid)).toEqual(factors);
    }),
    { seed: 2, numRuns: 400 },
  );
});
