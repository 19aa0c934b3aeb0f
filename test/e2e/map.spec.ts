import { aCatch, put } from '../support/factories';
import { expect, test } from './support/fixtures';

const MAP_PATH = '/log?view=map';
const GOOIMEER = { lat: 52.318, lon: 5.205 };
const IJMUIDEN = { lat: 52.47, lon: 4.547 };
const STOCKHOLM = { lat: 59.3, lon: 18.1 };

const createCatch = (position, fields = {}) => put('catches', aCatch({ position, ...fields }));
const getCatchMarkers = ({ page }) => page.getByRole('button', { name: /^\d+ catch(es)? here$/ });

test(
  'a catch without a place is absent from the map',
  { tag: '@acceptance-4' },
  async ({ angler }) => {
    await angler.open(MAP_PATH, { records: [createCatch(GOOIMEER), createCatch(null)] });

    await angler.sees('1 catch has no place and is not on the map.');
    await expect(getCatchMarkers(angler)).toHaveAccessibleName('1 catch here');
  },
);

test('a tap on a cluster zooms in until it splits', async ({ angler }) => {
  const records = [createCatch(GOOIMEER), createCatch({ ...GOOIMEER, lon: 5.26 })];
  await angler.open(MAP_PATH, { records });

  await angler.tap('2 catches here');

  await expect(getCatchMarkers(angler)).toHaveCount(2);
});

test('the species filter hides other catches', async ({ angler }) => {
  const records = [createCatch(GOOIMEER), createCatch(IJMUIDEN, { speciesId: 'mackerel' })];
  await angler.open(MAP_PATH, { records });
  await expect(getCatchMarkers(angler)).toHaveCount(2);

  await angler.tap('Species');
  await angler.tap(/mackerel/i, 'radio');

  await expect(getCatchMarkers(angler)).toHaveCount(1);
});

test('the list of catches in view opens a catch without a gesture', async ({ angler, page }) => {
  const pike = createCatch(GOOIMEER, { lengthCm: 92 });
  await angler.open(MAP_PATH, { records: [pike] });

  await angler.tap('List 1 catch in view');
  await angler.tap(/Pike.*92/);

  await expect(page).toHaveURL(`/catch/${pike.id}`);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a download is offered to a local-only user through sign-in', async ({ angler }) => {
  await angler.open(MAP_PATH);

  await angler.tap('Offline areas');

  await angler.sees('Sign in for free to download more detail');
});

test('an area without detail on the server says so', async ({ angler, backend }) => {
  await angler.open(MAP_PATH, { records: [createCatch(STOCKHOLM)] });
  await backend.signIn(angler);
  await expect(getCatchMarkers(angler)).toHaveCount(1);

  await angler.tap('Offline areas');

  await angler.sees('The server has no more detail for this area.');
});

test('an area is cancelled, resumed, drawn offline and deleted', async ({
  angler,
  backend,
  page,
}) => {
  const noDetailNote = page.getByText(/^No map detail this close/);
  await angler.open(MAP_PATH, { records: [createCatch(IJMUIDEN)] });
  await backend.signIn(angler);
  await expect(getCatchMarkers(angler)).toHaveCount(1);
  // Leaves the first batch unanswered, so that there is time to cancel.
  await page.route('**/tiles/batch', () => undefined, { times: 1 });

  await angler.tap('Offline areas');
  await angler.tap('Download this area');
  await angler.tap('Cancel');
  await angler.sees(/^Stopped · 0.MB of 0\.\d.MB/);
  await angler.tap('Resume');
  await angler.sees('Ready offline');

  await backend.goOffline(angler);
  await page.reload();
  await expect(getCatchMarkers(angler)).toHaveCount(1);
  for (let step = 0; step < 3; step++) await angler.tap('Zoom in');
  await angler.sees(/^2.km$/);
  await angler.sees('Not for navigation · Natural Earth · NOAA ETOPO5');

  await angler.tap('Offline areas');
  await angler.tap('Delete');
  await angler
    .role('dialog', /^Delete/)
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(noDetailNote).toBeVisible();
});
