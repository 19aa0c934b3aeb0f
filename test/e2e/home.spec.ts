import { aSpot, put } from '../support/factories';
import { expect, test } from './support/fixtures';

const AFTERNOON = '2026-10-13T14:00+02:00';

const createSpotRecords = (fields) => [put('spots', aSpot(fields))];
const getScore = (angler) => angler.role('heading', /^Score \d+ of 100$/);

test('a free user gets the general window, labelled as such', async ({ angler }) => {
  await angler.open('/', { at: AFTERNOON });

  await expect(angler.role('group', 'General bite window')).toContainText(
    /1[78]:\d\d–(19|20):\d\d/,
  );
});

test("a Pro user gets the target's own window", async ({ angler }) => {
  const settings = { targets: { freshwater: 'burbot', marine: 'cod' } };
  await angler.open('/', { at: AFTERNOON, pro: true, settings });

  // Sunset is at 18:49, and burbot feed after it.
  await expect(angler.role('group', 'Next bite window')).toContainText(/(18:45|19:\d\d)–2\d:\d\d/);
});

test('a window in progress shows its end', async ({ angler }) => {
  await angler.open('/', { at: '2026-10-13T18:45+02:00' });

  await angler.sees(/On now, until (19|20):\d\d/);
});

test('tapping the curve at dusk shows a higher score than the afternoon', async ({ angler }) => {
  await angler.open('/', { at: AFTERNOON });
  const afternoonScore = Number(await getScore(angler).textContent());

  const curve = angler.role('slider', /Bite curve/);
  const { width } = await curve.boundingBox();
  await curve.click({ position: { x: (width * 4.75) / 12, y: 40 } });

  await angler.sees(/at (18:45|19:00)/);
  expect(Number(await getScore(angler).textContent())).toBeGreaterThan(afternoonScore + 20);
});

test('a measured water temperature replaces the estimate', async ({ angler }) => {
  await angler.open('/why', { at: AFTERNOON });
  await angler.tap('Enter a measured temperature');
  await angler.type('Your reading', '7,5');
  await angler.tap('Save');

  await angler.sees('Your own reading. It counts for 48 hours.');
});

test('a pike gets no score in Sydney', async ({ angler }) => {
  const records = createSpotRecords({ lat: -33.87, lon: 151.2, timeZone: 'Australia/Sydney' });
  await angler.open('/', { records });

  await angler.sees('No local forecast for this species here.');
  await expect(getScore(angler)).toBeHidden();
});

test('the polar night at 78° N gives the best hour in place of a window', async ({ angler }) => {
  const svalbard = { lat: 78.22, lon: 15.65, water: 'coast', timeZone: 'Arctic/Longyearbyen' };
  await angler.open('/', {
    at: '2026-12-15T12:00Z',
    settings: { mode: 'marine' },
    records: createSpotRecords(svalbard),
  });

  await angler.sees('None in ten days');
  await angler.sees(/Best hour: .* scoring \d+/);
});
