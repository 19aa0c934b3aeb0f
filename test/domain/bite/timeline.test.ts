import { expect, it } from 'vitest';

import { GENERAL_MODELS } from '@/data/bite/general';
import { SPECIES } from '@/data/species';
import { bandOf } from '@/domain/bite/score';
import { STEP_MS } from '@/domain/bite/site';
import { nextWindow, scoreTimeline } from '@/domain/bite/timeline';
import { findWindows } from '@/domain/bite/windows';
import { sunDay } from '@/domain/sky/sun';
import { timeZoneAt } from '@/domain/sky/timeZoneAt';
import { createSite, createSteadyWeather, TODAY } from '@/test/support/forecasts';
import { localTimeOf } from '@/utils/localTime';
import { mean } from '@/utils/maths';
import { HOUR_MS } from '@/utils/time';

const PIKE = SPECIES.pike.model;
const createPoints = (...scores) => scores.map((score, step) => ({ at: step * STEP_MS, score }));
const createSiteAt = (lat, lon, water, today) =>
  createSite(null, { lat, lon, water, timeZone: timeZoneAt({ lat, lon }) }, today);

it('bands scores at 35, 55 and 75', () => {
  const bands = [0, 34, 35, 54, 55, 74, 75, 100].map(bandOf);
  expect(bands.join(' ')).toBe('poor poor fair fair good good prime prime');
});

it('makes a window of a whole hour at 55, and not of three quarters', () => {
  expect(findWindows(createPoints(90, 90, 90, 54, 55, 70, 55, 55, 54))).toEqual([
    { start: 4 * STEP_MS, end: 8 * STEP_MS, peak: { at: 5 * STEP_MS, score: 70 } },
  ]);
});

it('gives pike a window around sunrise and a better one around sunset', () => {
  const site = createSite({ weather: createSteadyWeather({ windMs: 1 }) });
  const [dawn, dusk, ...others] = scoreTimeline(site, PIKE).days[0].windows;
  const { sunrise, sunset } = sunDay(site.place, TODAY);

  expect(Math.abs(dawn.peak.at - sunrise)).toBeLessThan(HOUR_MS / 2);
  expect(Math.abs(dusk.peak.at - sunset)).toBeLessThan(HOUR_MS / 2);
  expect(dusk.peak.score).toBeGreaterThan(dawn.peak.score);
  expect(others).toEqual([]);
});

it('calls a window upcoming until its start, and on now until its end', () => {
  const timeline = scoreTimeline(createSite(null), PIKE);
  const [window, following] = timeline.windows;

  expect(nextWindow(timeline, window.start - 1)).toEqual({ state: 'upcoming', window });
  expect(nextWindow(timeline, window.start)).toEqual({ state: 'on-now', window });
  expect(nextWindow(timeline, window.end - 1)).toEqual({ state: 'on-now', window });
  expect(nextWindow(timeline, window.end)).toEqual({ state: 'upcoming', window: following });
});

it('offers the best hour still to come when there is no window', () => {
  const timeline = { points: createPoints(54, 54, 54, 54, 10, 40, 50, 45, 40, 10), windows: [] };
  expect(nextWindow(timeline, 3.5 * STEP_MS)).toEqual({
    state: 'none',
    bestHour: { start: 5 * STEP_MS, end: 9 * STEP_MS, peak: { at: 6 * STEP_MS, score: 50 } },
  });
});

it('offers no best hour when less than an hour of scores remains', () => {
  const timeline = { points: createPoints(54, 54, 54, 54, 10), windows: [] };
  expect(nextWindow(timeline, 3 * STEP_MS)).toEqual({ state: 'none', bestHour: null });
});

it('keeps a window over midnight whole, whichever day it is seen from', () => {
  const getWindowsFrom = (today) =>
    scoreTimeline(createSiteAt(56, 13, 'lake', today), SPECIES.eel.model, 1).windows;
  const overnight = getWindowsFrom('2026-07-10').at(-1);

  expect(overnight.end).toBeGreaterThan(Date.parse('2026-07-11T00:00+02:00'));
  expect(getWindowsFrom('2026-07-11')[0]).toEqual(overnight);
});

it('scores a day as the mean of its best six hours', () => {
  const { days } = scoreTimeline(createSite(null), PIKE);

  expect(days).toHaveLength(10);
  for (const { points, score, band } of days) {
    const descendingScores = points.map((point) => point.score).sort((a, b) => b - a);
    expect(score).toBe(Math.round(mean(descendingScores.slice(0, 24))));
    expect(band).toBe(bandOf(score));
  }
});

it.each([
  ['2025-10-24', ['2025-10-25', '2025-10-26', '2025-10-27'], [24, 25, 24]],
  ['2026-03-27', ['2026-03-28', '2026-03-29', '2026-03-30'], [24, 23, 24]],
])('splits days at local midnight across the clock change after %s', (today, dates, hours) => {
  const site = createSite({ weather: createSteadyWeather({ rainMm: 1 }, today) }, {}, today);
  const days = scoreTimeline(site, PIKE).days.slice(1, 4);

  expect(days.map(({ date }) => date)).toEqual(dates);
  expect(days.map(({ points }) => points.length / 4)).toEqual(hours);
  expect(days.map(({ weather }) => weather.rainMm)).toEqual(hours);
  for (const { start } of days) expect(localTimeOf(start, site.place.timeZone)).toBe('00:00');
});

it('marks days seasonal from the eleventh, and from where an old forecast ends', () => {
  const countWeatherDays = (today) =>
    scoreTimeline(
      createSite({ weather: createSteadyWeather() }, {}, today),
      PIKE,
      42,
    ).days.findIndex(({ basis }) => basis === 'seasonal');
  expect([countWeatherDays(TODAY), countWeatherDays('2026-10-20')]).toEqual([10, 4]);
});

it('scores a trip months ahead on the season', () => {
  const site = createSite({ weather: createSteadyWeather() });
  const getCarpDaysFrom = (date) => scoreTimeline(site, SPECIES.carp.model, 3, date).days;

  expect(getCarpDaysFrom('2027-07-20')[0]).toMatchObject({ date: '2027-07-20', basis: 'seasonal' });
  expect(getCarpDaysFrom('2027-07-20')[0].score).toBeGreaterThan(
    getCarpDaysFrom('2027-01-20')[0].score + 25,
  );
});

it('gives the same scores whichever model read the site first', () => {
  const reusedSite = createSite({ weather: createSteadyWeather() });
  scoreTimeline(reusedSite, SPECIES.burbot.model);

  const expected = scoreTimeline(createSite({ weather: createSteadyWeather() }), PIKE);
  expect(scoreTimeline(reusedSite, PIKE)).toEqual(expected);
});

it('starts the timeline at local midnight', () => {
  const { points } = scoreTimeline(createSite({ weather: createSteadyWeather() }), PIKE);
  expect(points[0].at).toBe(Date.parse('2026-10-13T00:00+02:00'));
});

it.each([
  ['Florida', 27, -81, 'lake', '2027-03-20', SPECIES['largemouth-bass'].model],
  ['New Zealand', -45, 169, 'river', '2027-01-10', SPECIES['brown-trout'].model],
  ['the Chatham Islands', -44, -176.5, 'coast', '2027-01-10', GENERAL_MODELS.marine],
  ['Kuusamo under the midnight sun', 66.096, 29.715, 'lake', '2020-06-11', PIKE],
  ['Tromsø under the midnight sun', 69.65, 18.96, 'coast', '2026-06-15', SPECIES.cod.model],
  ['Tromsø in the polar night', 69.65, 18.96, 'coast', '2026-12-15', SPECIES.cod.model],
])(
  'finds windows that close each day, with no weather, in %s',
  (_, lat, lon, water, today, model) => {
    const { days, windows } = scoreTimeline(createSiteAt(lat, lon, water, today), model);
    expect(days.filter((day) => day.windows.length === 0)).toEqual([]);
    expect(windows.filter(({ start, end }) => end - start > 10 * HOUR_MS)).toEqual([]);
  },
);

it('has scores but no window where the light never changes', () => {
  const site = createSiteAt(78.22, 15.65, 'coast', '2026-12-15');
  const timeline = scoreTimeline(site, SPECIES.cod.model);
  const next = nextWindow(timeline, timeline.days[0].start);
  expect(next.state).toBe('none');
  expect(next.bestHour.peak.score).toBeGreaterThan(0);
});
