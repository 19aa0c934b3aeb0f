import { describe, expect, it } from 'vitest';

import { SPECIES } from '@/data/species';
import { scoreTimeline } from '@/domain/bite/timeline';
import { getDayWeather, groupDays, PLANNER_DAYS } from '@/domain/planning/dayGroups';
import { averageByPeriod, getMeanWeather } from '@/domain/weather/seasonalMeans';
import { listDates, listWeeks } from '@/utils/dateRange';
import { DAY_MS } from '@/utils/time';

import { createRegularTide, createSite, createSteadyWeather, TODAY } from '../support/forecasts';

const SEASONAL_NOON = Date.parse('2026-11-10T12:00Z');

const buildConstantSeries = (value) => Array(24).fill(value);
const buildMeans = (fields = {}) => ({
  credit: { name: 'Test', url: null },
  sample: false,
  firstYear: 2016,
  lastYear: 2025,
  meanC: buildConstantSeries(20),
  highC: buildConstantSeries(25),
  lowC: buildConstantSeries(15),
  rainMm: buildConstantSeries(2),
  cloudPct: buildConstantSeries(70),
  meanWindMs: buildConstantSeries(4),
  ...fields,
});
const getGroups = (site) =>
  groupDays(site, scoreTimeline(site, SPECIES.pike.model, PLANNER_DAYS).days, 3);
const getGroupSizes = (site) => getGroups(site).map(({ kind, days }) => [kind, days.length]);

describe('day groups', () => {
  it('are 10 weather days and 32 seasonal days', () => {
    expect(getGroupSizes(createSite({ weather: createSteadyWeather() }))).toEqual([
      ['weather', 10],
      ['seasonal', 32],
    ]);
  });

  it('are one seasonal group for a local-only user', () => {
    expect(getGroupSizes(createSite(null))).toEqual([['seasonal', 42]]);
  });

  it('separate days scored with tide from the rest when there is no weather', () => {
    const site = createSite({ tide: createRegularTide() }, { water: 'coast' });

    expect(getGroupSizes(site)).toEqual([
      ['tide', 10],
      ['seasonal', 32],
    ]);
  });

  it('hold each date once across a clock change', () => {
    const [{ days }] = getGroups(createSite(null));

    expect(days.map(({ date }) => date)).toEqual(listDates(TODAY, '2026-11-23'));
  });

  it('give stormy forecast days their own best days, though seasonal days score higher', () => {
    const weather = createSteadyWeather({ windMs: 20, airTempC: 2 });

    const [forecastGroup, seasonalGroup] = getGroups(
      createSite({ weather, seasonal: buildMeans() }),
    );

    expect(forecastGroup.bestDays.map(({ basis }) => basis)).toEqual(Array(3).fill('weather'));
    expect(forecastGroup.bestDays[0].score).toBeLessThan(seasonalGroup.bestDays[2].score);
  });

  it('put the top score first among the best days', () => {
    const [{ days, bestDays }] = getGroups(createSite(null));

    expect(bestDays[0].score).toBe(Math.max(...days.map(({ score }) => score)));
  });

  it.each(['2026-06-01', '2026-12-01'])('have a score for each polar day from %s', (today) => {
    const [{ days }] = getGroups(createSite(null, { lat: 78.2, lon: 15.6 }, today));

    expect(days.filter(({ score }) => Number.isInteger(score))).toHaveLength(42);
  });
});

describe('seasonal means', () => {
  const ARCHIVE_START = Date.parse('2016-01-01');
  const getWaveC = (at) =>
    10 - 10 * Math.cos((2 * Math.PI * (at - ARCHIVE_START - 20 * DAY_MS)) / (365.2425 * DAY_MS));
  const archive = Array.from({ length: 3653 }, (_, day) =>
    getWaveC(ARCHIVE_START + (day + 0.5) * DAY_MS),
  );

  it.each(['2026-12-31', '2027-01-01', '2027-04-20', '2028-02-29'])(
    'recover the yearly wave on %s',
    (date) => {
      const means = buildMeans({ highC: averageByPeriod(archive, ARCHIVE_START, DAY_MS) });

      const { highC } = getMeanWeather(means, Date.parse(date));

      expect(Math.abs(highC - getWaveC(Date.parse(date)))).toBeLessThan(0.2);
    },
  );

  it('skip a missing archive day and do not count it as zero', () => {
    const readings = archive.map((_, day) => (day % 5 === 0 ? null : 8));

    expect(averageByPeriod(readings, ARCHIVE_START, DAY_MS)).toEqual(buildConstantSeries(8));
  });

  it('are missing where most of the archive is', () => {
    const readings = archive.map((_, day) => (day % 5 === 0 ? 8 : null));

    expect(averageByPeriod(readings, ARCHIVE_START, DAY_MS)).toEqual(buildConstantSeries(null));
  });

  it("set a lake's seasonal water temperature from the mean air temperature", () => {
    expect(createSite({ seasonal: buildMeans() }).waterAt(SEASONAL_NOON)).toEqual({
      tempC: 21.5,
      origin: 'seasonal',
    });
  });

  it("set the sea's seasonal temperature from its own mean", () => {
    const seasonal = buildMeans({ seaTempC: buildConstantSeries(3) });

    expect(createSite({ seasonal }, { water: 'coast' }).waterAt(SEASONAL_NOON).tempC).toBe(3);
  });

  it('leave the built-in estimate in place for a sea without a mean', () => {
    const seasonal = buildMeans({ seaTempC: buildConstantSeries(null) });
    const expected = createSite(null, { water: 'coast' }).waterAt(SEASONAL_NOON);

    expect(createSite({ seasonal }, { water: 'coast' }).waterAt(SEASONAL_NOON)).toEqual(expected);
  });

  it('never put the mean wind into the score', () => {
    expect(createSite({ seasonal: buildMeans() }).stepAt(SEASONAL_NOON).windFit).toBeNull();
  });

  it('never replace the forecast in the almanac', () => {
    const day = createSite({ weather: createSteadyWeather({ airTempC: 12 }) }).dayOn(TODAY);

    expect(getDayWeather(day, buildMeans()).highC).toBe(12);
  });
});

it.each([
  [1, ['2026-10-12']],
  [0, ['2026-10-11', '2026-10-18']],
])(
  'splits Tuesday to Sunday into calendar weeks that start on weekday %i',
  (firstWeekday, expectedStarts) => {
    const weeks = listWeeks(listDates(TODAY, '2026-10-18'), firstWeekday);

    expect(weeks.map(([start]) => start)).toEqual(expectedStarts);
  },
);
