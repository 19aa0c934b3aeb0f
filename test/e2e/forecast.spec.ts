import { sum } from '@/utils/maths';

import { aSpot, put } from '../support/factories';
import { expect, test } from './support/fixtures';

const AFTERNOON = '2026-10-13T14:00+02:00';
/** Its nearest usable tide station is across Jutland. */
const KOLDING = {
  name: 'Kolding',
  lat: 55.49,
  lon: 9.55,
  water: 'coast',
  timeZone: 'Europe/Copenhagen',
};

const getGridDays = (angler, name) =>
  angler
    .role('group', name, { exact: true })
    .getByRole('button', { name: / · \d+ (Poor|Fair|Good|Prime)/ });

test('a marine spot without a station has no tide data and re-normalised weights @acceptance-6', async ({
  angler,
  backend,
}) => {
  await angler.open('/forecast', {
    at: AFTERNOON,
    settings: { mode: 'marine' },
    records: [put('spots', aSpot(KOLDING))],
  });
  await backend.signIn(angler);
  await angler.sees(/^Updated/);

  await angler.tap(/^Tomorrow/);

  await expect(angler.role('group', /^Cod at/)).toContainText(/Tide\s*no tide data/);
  const explanation = await angler.role('group', /^Why \d+/).innerText();
  const rows = [...explanation.matchAll(/(\d+) \/ (\d+)/g)].map(([, won, possible]) => ({
    won: Number(won),
    possible: Number(possible),
  }));
  const total = rows.pop();
  expect(rows).toHaveLength(5);
  expect(sum(rows.map(({ won }) => won))).toBe(total.won);
  expect(sum(rows.map(({ possible }) => possible))).toBe(100);
});

test('dragging over the moon lane moves the whole chart and its explanation', async ({
  angler,
}) => {
  await angler.open('/forecast', { at: AFTERNOON });
  await angler.tap(/^Tomorrow/);
  await expect(angler.role('group', /^Why \d+/)).toContainText('Dusk');

  const { x, width } = await angler.role('slider', /^Day chart/).boundingBox();
  const { y } = await angler.text(/waxing/).boundingBox();
  await angler.page.mouse.move(x + 10, y + 35);
  await angler.page.mouse.down();
  await angler.page.mouse.move(x + width / 2, y + 35, { steps: 6 });
  await angler.page.mouse.up();

  await angler.sees(/^Pike at 1[23]:\d\d$/);
  await expect(angler.role('group', /^Why \d+/)).toContainText('Full daylight');
});

test('the day chart says that the sun stays up on a polar day', async ({ angler }) => {
  await angler.open('/day/2026-06-21?kind=region&regionId=lofoten&speciesId=cod', {
    at: '2026-06-21T12:00+02:00',
  });

  await expect(angler.role('group', /^Cod at/)).toContainText('sun stays up');
});

test('six weeks opens the Paywall, and 42 days after a purchase @acceptance-9', async ({
  angler,
}) => {
  await angler.open('/forecast', { at: AFTERNOON });

  await angler.tap('Six weeks');
  await angler.sees('Evenrise Pro');
  await angler.tap('Subscribe');

  await expect(getGridDays(angler, 'Seasonal')).toHaveCount(42);
});

test('a signed-in user gets ten days of weather and then the archive means', async ({
  angler,
  backend,
}) => {
  await angler.open('/six-weeks', { at: AFTERNOON, pro: true });
  await backend.signIn(angler);
  await expect(getGridDays(angler, 'Weather forecast')).toHaveCount(10);

  await angler.tap('Almanac', 'tab');

  const name = /Cloud \d+ % · High \d+ °C · Low -?\d+ °C · Rain [\d.]+ mm · Wind \d+ m\/s/;
  await expect(angler.role('table', 'Seasonal').getByRole('row', { name })).toHaveCount(32);
});

test('a species without a local model has no regional score @acceptance-12', async ({ angler }) => {
  await angler.open('/forecast', { at: AFTERNOON });
  await angler.tap('Regions');
  await expect(angler.role('heading', /^Score \d+ of 100$/)).toBeVisible();

  await angler.tap('Species: Pike');
  await angler.searchList('Search fish', 'muskie');
  await angler.tap('Muskie', 'radio');

  await angler.sees('No local forecast for this species here.');
  await expect(angler.text(/^\d+$/)).toHaveCount(0);
});

test('a region gets weather and tide without a saved spot, and keeps them offline', async ({
  angler,
  backend,
}) => {
  await angler.open('/regions?regionId=cornwall&speciesId=pollack', { at: AFTERNOON, records: [] });
  await backend.signIn(angler);
  await angler.sees(/^Tide for Newlyn/);

  await backend.goOffline(angler);
  await angler.page.reload();

  await angler.sees(/^Updated 13:\d\d/);
});
