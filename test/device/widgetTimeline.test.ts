import { expect, it } from 'vitest';

import { SPECIES } from '@/data/species';
import { scoreAt } from '@/domain/bite/score';
import { STEP_MS } from '@/domain/bite/site';
import { nextWindow } from '@/domain/bite/timeline';
import { outlookFor } from '@/services/outlookFor';
import { findCurrentEntry } from '@/utils/findCurrentEntry';
import { DAY_MS, HOUR_MS } from '@/utils/time';

import { createSite } from '../support/forecasts';
import { createTestDevice } from './createTestDevice';

it('has an entry for every 15 minutes of the next 36 hours', async () => {
  const { phone, publishState } = await createTestDevice();

  const { widgetTimeline } = await publishState();

  const expectedTimes = Array.from({ length: 145 }, (_, index) => phone.clock.at + index * STEP_MS);
  expect(widgetTimeline.map(({ at }) => at)).toEqual(expectedTimes);
});

it('shows the same score as Home in every entry', async () => {
  const { storeWeather, publishState } = await createTestDevice();
  const site = createSite(await storeWeather());

  const entries = (await publishState()).widgetTimeline.slice(0, -1);

  expect(entries.map(({ content }) => content.score)).toEqual(
    entries.map(({ at }) => scoreAt(site, SPECIES.pike.model, at)),
  );
});

it('charts the next twelve hours in half-hour steps', async () => {
  const { publishState } = await createTestDevice();

  const { widgetTimeline } = await publishState();

  expect(widgetTimeline[1].content.chartScores).toEqual(
    Array.from({ length: 24 }, (_, index) => widgetTimeline[1 + 2 * index].content.score),
  );
});

it.each([
  [false, 'General bite window'],
  [true, 'Next bite window'],
])("shows Home's window when isPro is %s", async (isPro, expectedLabel) => {
  const { phone, spot, settings, format, publishState } = await createTestDevice();
  settings.isPro = isPro;
  const { windowed } = outlookFor(createSite(null), SPECIES.pike, isPro);
  const { window } = nextWindow(windowed.timeline, phone.clock.at);

  const [{ content }] = (await publishState()).widgetTimeline;

  expect(content.windowLabel).toBe(expectedLabel);
  expect(content.windowText).toContain(format.time(window.end, spot.timeZone));
});

it('changes an upcoming window to "On now" at its start', async () => {
  const { phone, publishState } = await createTestDevice();
  const { windows } = outlookFor(createSite(null), SPECIES.pike, false).windowed.timeline;
  const { start } = windows.find((window) => window.start > phone.clock.at);

  const { widgetTimeline } = await publishState();

  expect(findCurrentEntry(widgetTimeline, start - 1).content.windowText).toMatch(/^\d\d:\d\d–/);
  expect(findCurrentEntry(widgetTimeline, start).content.windowText).toMatch(/^On now/);
});

it('labels a score that has no weather', async () => {
  const { publishState } = await createTestDevice();

  const [{ content, answers }] = (await publishState()).widgetTimeline;

  expect(content.statusText).toBe('Sun, moon and season');
  expect(answers.biteNow).toContain('This leaves the weather out.');
});

it('becomes stale six hours after the weather was fetched, without a refresh', async () => {
  const { phone, storeWeather, publishState } = await createTestDevice();
  await storeWeather();

  const { widgetTimeline } = await publishState();

  const firstStaleEntry = widgetTimeline.find(({ content }) => content.isStale);
  expect(firstStaleEntry).toMatchObject({
    at: phone.clock.at + 6 * HOUR_MS + STEP_MS,
    content: { statusText: 'Stale forecast' },
  });
});

it('shows no score after the timeline has run out', async () => {
  const { phone, publishState } = await createTestDevice();

  const { widgetTimeline } = await publishState();

  const { content } = findCurrentEntry(widgetTimeline, phone.clock.at + 7 * DAY_MS);
  expect(content).toMatchObject({ kind: 'message', title: 'Out of date' });
});

it('asks for a spot when the current mode has none', async () => {
  const { settings, publishState } = await createTestDevice();
  settings.mode = 'marine';

  expect((await publishState()).widgetTimeline).toMatchObject([
    { content: { title: 'No spot yet' } },
  ]);
});

it('shows no score for a target without a local model', async () => {
  const { settings, publishState } = await createTestDevice();
  settings.targets.freshwater = 'cod';

  expect((await publishState()).widgetTimeline).toMatchObject([
    { content: { message: 'No local forecast' } },
  ]);
});
