import { aCatch, aSpot, aTrip, put } from '../support/factories';
import { expect, test } from './support/fixtures';

const spot = put('spots', aSpot());
const createSession = (startTime) =>
  put(
    'trips',
    aTrip({ state: 'active', spotId: spot.id, start: Date.parse(startTime), end: null }),
  );

async function pickHour(angler, fieldLabel, hour) {
  await angler.tap(`${fieldLabel}:`);
  await angler.role('radio', hour, { exact: true }).click();
  await angler.tap('Done');
}

test('a session survives a restart and ends as a blank trip', async ({ angler }) => {
  await angler.open('/', { records: [spot] });
  await angler.sees('Reed Bay');
  await angler.tap('Start session');
  await angler.sees('Time fishing');
  await angler.page.goto('/log');
  await angler.tap('Session running');
  await angler.tap('End session');
  await angler.tap('Add a lure');
  await angler.tap('Casting spoon');
  await angler.tap('Save blank trip');
  await expect(angler.role('group', 'Conditions at the start')).toContainText('Sunrise');
  await expect(angler.role('group', 'Lures fished')).toContainText(/Casting spoon.*0 fish/);
});

test('one tap logs another fish, and undo removes it', async ({ angler }) => {
  const session = createSession('2026-10-13T15:00Z');
  const records = [spot, session, put('catches', aCatch({ tripId: session.id }))];
  await angler.open('/session', { at: '2026-10-13T16:00Z', records });
  await angler.tap('Another one: Pike');
  await expect(angler.role('group', 'Catches')).toContainText('2 fish');
  await angler.tap('Undo');
  await expect(angler.role('group', 'Catches')).toContainText('1 fish');
});

test('a forgotten session asks for its real end', async ({ angler }) => {
  await angler.open('/log', {
    at: '2026-10-15T10:00Z',
    records: [spot, createSession('2026-10-13T16:00+02:00')],
  });
  await angler.tap('Still fishing?');
  await angler.tap('Set the real end');
  await pickHour(angler, 'End time', '19');
  await angler.tap('Save blank trip');
  await angler.sees('16:00–19:00 · 3 h');
});

test('a past trip can run across midnight', async ({ angler }) => {
  await angler.open('/log?view=trips', { at: '2026-10-13T10:00Z' });
  await angler.tap('Add a past trip');
  await angler.tap('Start date:');
  await angler.tap('Saturday 3 October', 'radio');
  await pickHour(angler, 'Start time', '21');
  await pickHour(angler, 'End time', '01');
  await angler.tap('Save');
  await angler.sees('21:00–01:00 · 4 h');
});

test('a session superseded by another phone is explained until its end is confirmed', async ({
  angler,
}) => {
  const records = [spot, createSession('2026-10-13T06:00Z'), createSession('2026-10-13T09:00Z')];
  await angler.open('/log?view=trips', { at: '2026-10-13T10:00Z', records });
  await angler.tap('Check its end time');
  await angler.tap('Save');
  await angler.sees('08:00–11:00 · 3 h');
  await expect(angler.text('Check its end time')).toBeHidden();
});

test("a drift shows live, and with its catches in the trip's recap", async ({ angler }) => {
  const session = createSession('2026-10-13T15:20Z');
  const records = [spot, session, put('catches', aCatch({ tripId: session.id }))];
  await angler.open('/session', { pro: true, at: '2026-10-13T15:40Z', records });
  await angler.tap('Start drift');
  await angler.sees('Waiting for a good position.');
  await angler.devControl('Simulate a drift');
  await expect(angler.role('group', 'Drift')).toContainText(/Speed1\.\d\skm\/h/);
  await angler.tap('End session');
  await angler.tap('Save trip');
  await expect(angler.role('group', 'Drift')).toContainText(/Distance6\d\d\sm.*Duration.*Pike/);
});

test('Drift opens the Paywall for a free user', async ({ angler }) => {
  await angler.open('/session', {
    at: '2026-10-13T16:00Z',
    records: [createSession('2026-10-13T15:00Z')],
  });
  await angler.tap(/^Drift/);
  await angler.sees('Subscribe');
});
