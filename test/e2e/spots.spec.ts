import { aCatch, aSpot, aTrip, put } from '../support/factories';
import { expect, test } from './support/fixtures';

const NOON = '2026-10-13T12:00+02:00';
const IJMUIDEN = { name: 'North pier', lat: 52.4705, lon: 4.547, water: 'coast' };

const createSpots = (spotCount) =>
  Array.from({ length: spotCount }, (_, index) =>
    put('spots', aSpot({ name: `Lake ${index + 1}`, lat: 52 + index / 200 })),
  );
const getRankedRows = ({ page }) => page.getByRole('button', { name: /^Number \d+:/ });

/** A spot with one trip of two catches, and `blankTripCount` blank trips. */
function createFishedSpot(name, blankTripCount) {
  const spot = put('spots', aSpot({ name }));
  const [trip, ...blankTrips] = Array.from({ length: 1 + blankTripCount }, () =>
    put('trips', aTrip({ spotId: spot.id })),
  );
  const catches = [1, 2].map(() => put('catches', aCatch({ spotId: spot.id, tripId: trip.id })));
  return [spot, trip, ...blankTrips, ...catches];
}

test('blank trips lower a spot in the comparison', { tag: '@acceptance-8' }, async ({ angler }) => {
  const records = [...createFishedSpot('Spot B', 3), ...createFishedSpot('Spot A', 0)];
  await angler.open('/spots', { records });

  await angler.tap('Compare', 'tab');

  await expect(angler.role('button', /^Number 1: Spot A/)).toContainText(
    '2 catches · 1 trip · 0 blank',
  );
  await expect(angler.role('button', /^Number 2: Spot B/)).toContainText(
    '2 catches · 4 trips · 3 blank',
  );
});

test('a tap on the map places a new spot', async ({ angler }) => {
  await angler.open('/spots', { records: [] });
  await angler.tap('Add a spot');
  await angler.type('Coordinates', 'N 52° 06,0′ E 5° 10,8′');
  await angler.page.locator('.leaflet-container').waitFor();

  await angler.role('group', 'Map for placing the pin').click({ position: { x: 60, y: 220 } });
  await angler.type('Name', 'Polder drain');
  await angler.tap('Save spot');

  await angler.tap(/^Number 1: Polder drain/);
  await angler.sees(/Lake · 51\.9\d*, 4\.8\d*/);
});

test('a deleted spot comes back with Undo', async ({ angler }) => {
  await angler.open('/spots');
  await angler.tap(/Reed Bay/);
  await angler.tap('Edit');
  await angler.tap('Delete spot');
  await angler.sees('No spots yet');

  await angler.tap('Undo');

  await expect(angler.role('button', /^Number 1: Reed Bay/)).toBeVisible();
});

test('a free user gets three spots ranked and the rest listed', async ({ angler }) => {
  await angler.open('/spots', { records: createSpots(5) });

  await expect(angler.page.getByRole('button', { name: /Lake \d/ })).toHaveCount(5);
  await expect(getRankedRows(angler)).toHaveCount(3);
});

test("a Pro user gets a spot's factors and their own record", async ({ angler }) => {
  await angler.open('/spots', { pro: true, records: createFishedSpot('Reed Bay', 3) });

  await angler.tap(/Reed Bay/);

  await expect(angler.role('group', /^Why \d+/)).toContainText('Light');
  await expect(angler.role('group', 'Your record here')).toContainText(
    'Trips4Blank3Catches2Per trip0.5',
  );
});

test('forty spots refresh in a few requests, then rank offline', async ({
  angler,
  backend,
  page,
}) => {
  const forecastUrls = [];
  page.on(
    'request',
    (request) => request.url().includes('/api/forecast') && forecastUrls.push(request.url()),
  );
  await angler.open('/spots', { at: NOON, records: createSpots(40) });
  await backend.signIn(angler);
  await expect(angler.text(/^Updated 12:0\d/)).toBeVisible({ timeout: 30_000 });
  expect(forecastUrls).not.toEqual([]);
  expect(forecastUrls.length).toBeLessThanOrEqual(4);

  await backend.goOffline(angler);
  await page.clock.setSystemTime(new Date('2026-10-13T19:00+02:00'));
  await page.reload();

  await expect(getRankedRows(angler)).toContainText([/stale/, /stale/, /stale/]);
});

test('the tide station picker offers sign-in to a local-only user', async ({ angler }) => {
  const spot = put('spots', aSpot(IJMUIDEN));
  await angler.open(`/spot/${spot.id}`, { records: [spot] });

  await angler.tap(/^Tide station/);

  await angler.sees('Sign in for free to get tides and choose their station.');
});

test('a signed-in user chooses another tide station', async ({ angler, backend }) => {
  const spot = put('spots', aSpot(IJMUIDEN));
  await angler.open(`/spot/${spot.id}`, { records: [spot] });
  await backend.signIn(angler);
  await angler.tap(/^Tide station: .*\(nearest\), .* heights above/);

  await angler.tap(/^Scheveningen/, 'radio');
  await angler.tap('Save spot');

  await expect
    .poll(() => backend.listRecords('spots'))
    .toMatchObject([
      { tideStation: { use: 'station', id: expect.stringMatching(/scheveningen/) } },
    ]);
});
