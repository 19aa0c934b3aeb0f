import { json as readJson } from 'node:stream/consumers';

import { latestCode } from '@/dev/readMailbox';

import { aSpot, put } from '../support/factories';
import { expect, test } from './support/fixtures';
import { DEFAULT_ADDRESS } from './support/startTestBackend';

const addSpot = (angler) => angler.write([put('spots', aSpot({ name: 'Weir Pool' }))]);
const tapInSheet = (angler, name) =>
  angler.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

async function openSyncedSettings(angler, backend) {
  await angler.open('/');
  await backend.signIn(angler);
  await angler.tap('Profile');
  await angler.tap('Settings');
  await angler.sees(/^Everything is synced/);
}

test('an offline edit reaches a second device after reconnecting', async ({
  angler,
  secondAngler,
  backend,
}) => {
  await openSyncedSettings(angler, backend);
  await backend.goOffline(angler);
  await addSpot(angler);
  await angler.page.reload();
  await angler.sees('1 record waiting');
  await backend.goOnline(angler);
  await angler.sees(/^Everything is synced/);

  await secondAngler.open('/', { records: [] });
  await backend.signIn(secondAngler);
  await secondAngler.tap(/^Spot: /);
  await secondAngler.sees('Weir Pool');
  await secondAngler.sees('Reed Bay');
});

test('a changed mode is saved to the account', async ({ angler, backend }) => {
  await openSyncedSettings(angler, backend);
  await angler.tap(/Freshwater/);
  await angler.tap('Marine', 'radio');

  const readModes = () => backend.context.db.selectFrom('accounts').select('mode').execute();
  await expect.poll(readModes).toEqual([{ mode: 'marine' }]);
});

test('a 401 asks for a new sign-in and loses nothing', async ({ angler, backend }) => {
  await openSyncedSettings(angler, backend);
  await backend.context.db.deleteFrom('sessions').execute();
  await addSpot(angler);
  await angler.tap('You have been signed out');
  await angler.tap('Send code');
  await angler.sees('Enter your code');
  await angler.type('Code', await latestCode(backend.mailboxUrl, DEFAULT_ADDRESS));

  await angler.sees(/^Everything is synced/);
  expect(await backend.listRecords('spots')).toHaveLength(2);
});

test('a refused record shows its reason and can be retried', async ({ angler, backend }) => {
  const setUsedBytes = (bytes) =>
    backend.context.db.updateTable('accounts').set({ record_bytes: bytes }).execute();
  await openSyncedSettings(angler, backend);
  await setUsedBytes(1e9);
  await addSpot(angler);
  await angler.tap('1 change was refused');
  await angler.sees('Your account is full.');

  await setUsedBytes(0);
  await tapInSheet(angler, 'Try again');
  await angler.sees(/^Everything is synced/);
});

test('sign-out hides unsynced changes and keeps them for that account', async ({
  angler,
  backend,
}) => {
  await openSyncedSettings(angler, backend);
  await backend.goOffline(angler);
  await addSpot(angler);
  await angler.tap('Sign out');
  await angler.sees('1 change has not reached your account yet.');
  await tapInSheet(angler, 'Sign out');
  await angler.sees('Your log is only on this phone.');
  await angler.tap('Back');
  await angler.tap('Back');
  await angler.sees('Start session');
  await expect(angler.text(/Reed Bay|Weir Pool/)).toBeHidden();

  await backend.goOnline(angler);
  await backend.signIn(angler);
  await expect.poll(() => backend.listRecords('spots')).toHaveLength(2);
});

test('deleting the account with a fresh code removes its records', async ({ angler, backend }) => {
  await openSyncedSettings(angler, backend);
  await angler.tap('Delete account');
  await angler.tap('Send a code to confirm');
  await angler.sees('Enter your code');
  await angler.type('Code', await latestCode(backend.mailboxUrl, DEFAULT_ADDRESS));
  await angler.tap('Delete my account for good');

  await angler.sees('Your account has been deleted.');
  await angler.sees('Your log is only on this phone.');
  expect(await backend.listRecords('spots')).toEqual([]);
});

test("the account export holds the server's records", async ({ angler, backend, page }) => {
  await openSyncedSettings(angler, backend);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    angler.tap('Download account data'),
  ]);

  const { records } = await readJson(await download.createReadStream());
  expect(records).toMatchObject([{ fields: { name: 'Reed Bay' } }]);
});

test('wiping the device returns a local-only user to onboarding', async ({ angler }) => {
  await angler.open('/');
  await angler.tap('Profile');
  await angler.tap('Settings');
  await angler.tap('Erase all data on this phone');
  await angler.tap('Erase everything');

  await angler.sees('Get started');
});
