import { describe, expect, it } from 'vitest';

import { buildDayChart } from '@/domain/planning/buildDayChart';
import { localTimeOf } from '@/utils/localTime';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';

import { createRegularTide, createSite, createSteadyWeather, TODAY } from '../support/forecasts';

const TROMSO = { lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo' };
const SVALBARD = { lat: 78.22, lon: 15.63, timeZone: 'Arctic/Longyearbyen' };
const LULEA = { lat: 65.58, lon: 22.15, timeZone: 'Europe/Stockholm' };

const buildChart = (date, spotFields = {}) =>
  buildDayChart(createSite(null, spotFields, date), date);

describe.each([
  ['2026-03-29', [0, 5, 11, 17, 23]],
  ['2026-10-13', [0, 6, 12, 18, 24]],
  ['2026-10-25', [0, 7, 13, 19, 25]],
])('%s in Amsterdam', (date, expectedTickHours) => {
  const { start, ticks, moonAltitudeDeg } = buildChart(date);

  it('has ticks at the elapsed hours of 00, 06, 12, 18 and 24', () => {
    expect(ticks.map((at) => (at - start) / HOUR_MS)).toEqual(expectedTickHours);
  });

  it('has a sample for every quarter-hour, including both midnights', () => {
    expect(moonAltitudeDeg).toHaveLength(4 * expectedTickHours.at(-1) + 1);
  });
});

describe('the light lane', () => {
  it.each([
    ['an ordinary day', TODAY, {}, ['night', 'twilight', 'day', 'twilight', 'night']],
    ['polar day', '2026-06-21', TROMSO, ['day']],
    ['polar twilight', '2026-12-21', TROMSO, ['night', 'twilight', 'night']],
    ['polar night', '2026-12-21', SVALBARD, ['night']],
    ['a sunset before sunrise', '2026-06-21', LULEA, ['day', 'twilight', 'day']],
  ])('shows %s', (_, date, spotFields, expectedPhases) => {
    expect(buildChart(date, spotFields).light.map(({ phase }) => phase)).toEqual(expectedPhases);
  });

  it('changes phase within five minutes of each sun event', () => {
    const { light, sun } = buildChart(TODAY, TROMSO);

    [sun.firstLight, sun.sunrise, sun.sunset, sun.lastLight].forEach((eventAt, index) => {
      expect(Math.abs(light[index].end - eventAt)).toBeLessThan(5 * MINUTE_MS);
    });
  });
});

describe('the tide lane', () => {
  it('has no level without a station', () => {
    expect(new Set(buildChart(TODAY, { water: 'coast' }).tideLevelM)).toEqual(new Set([null]));
  });

  it('lists the turns of the local day only', () => {
    const site = createSite({ tide: createRegularTide() }, { water: 'coast' });

    const times = buildDayChart(site, TODAY).tideTurns.map(({ at }) =>
      localTimeOf(at, site.place.timeZone),
    );

    expect(times).toEqual(['02:00', '08:00', '14:00', '20:00']);
  });
});

it('draws no weather on a seasonal day', () => {
  const chart = buildDayChart(createSite({ weather: createSteadyWeather() }), '2026-10-30');

  expect(new Set([...chart.airTempC, ...chart.pressureHpa, ...chart.windMs])).toEqual(
    new Set([null]),
  );
});
