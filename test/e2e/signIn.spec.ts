import { latestCode } from '@/dev/readMailbox';
import { MINUTE_MS } from '@/utils/time';

import { answerCode, askForCode } from '../support/api';
import { aCatch, aSpot, put } from '../support/factories';
import { expect, test } from './support/fixtures';
import { DEFAULT_ADDRESS } from './support/startTestBackend';

async function requestCode(angler, address = DEFAULT_ADDRESS, label = 'E-mail address') {
  await angler.type(label, address);
  await angler.tap('Send code');
}

async function enterLatestCode(angler, backend, address = DEFAULT_ADDRESS) {
  await angler.sees('Enter your code');
  await angler.type('Code', await latestCode(backend.mailboxUrl, address));
}

test('a newcomer signs in and sees a pike window from fetched weather', async ({
  angler,
  backend,
}) => {
  const weatherUrls = [];
  backend.weatherServer.intercept = (url) => weatherUrls.push(url);
  const at = '2026-10-13T14:00+02:00';
  await angler.open('/', { at, pro: true, settings: { onboarded: false }, records: [] });
  await backend.matchClock(angler);
  await angler.tap('Get started');
  await angler.tap('Continue');
  await angler.type('Coordinates', '52.10, 5.18');
  await angler.tap('Continue');
  await angler.sees('What are you after?');
  await angler.tap('Continue');
  await angler.tap('Sign in');
  await requestCode(angler, ' Angler@Example.test ');
  await enterLatestCode(angler, backend);

  await angler.sees(/Updated 14:0\d · Sample weather/);
  // Sunset is at 18:49.
  await expect(angler.role('group', 'Next bite window')).toContainText(/1[678]:\d\d–(19|20):\d\d/);
  await expect(angler.role('button', /Pike/)).toBeVisible();
  await angler.sees(/\d\sm\/s/);
  expect(weatherUrls.map((url) => url.pathname)).toContain('/v1/forecast');
});

test('each failure on the way to a session says what to do next', async ({ angler, backend }) => {
  await angler.open('/sign-in', { at: '2026-10-13T14:00+02:00' });
  await backend.matchClock(angler);
  await requestCode(angler, 'angler@example');
  await angler.sees('Type an e-mail address');

  await backend.goOffline(angler);
  await requestCode(angler);
  await angler.sees('The server cannot be reached.');
  await backend.goOnline(angler);
  await angler.tap('Send code');

  await angler.type('Code', '0000 0000');
  await angler.sees('That is not the code we sent.');
  await angler.page.clock.fastForward('11:00');
  await backend.matchClock(angler);
  await enterLatestCode(angler, backend);
  await angler.sees('That code is too old');

  await angler.tap('Send a new code');
  await angler.sees('A new code is on its way.');
  await enterLatestCode(angler, backend);
  await angler.sees(`Signed in as ${DEFAULT_ADDRESS}.`);
});

test('a sign-in by text message can leave the local-only log out', async ({ angler, backend }) => {
  await angler.open('/', { records: [put('spots', aSpot()), put('catches', aCatch())] });
  await angler.tap('Sign in');
  await angler.tap('Text message', 'tab');
  await angler.tap('Bring my log along', 'checkbox');
  await requestCode(angler, '+44 (0)7700 900123', 'Phone number');
  await enterLatestCode(angler, backend, '+447700900123');

  await angler.sees('Signed in as +447700900123.');
  await angler.sees('Place a lake or river spot');
  await expect(angler.text('Reed Bay')).toBeHidden();
});

test("the account's settings replace the onboarding choices", async ({ angler, backend }) => {
  const code = await askForCode(backend, DEFAULT_ADDRESS);
  await answerCode(backend, code, { language: 'en', mode: 'marine' });
  await angler.open('/settings');
  await backend.signIn(angler);

  await angler.sees('Marine');
});

test('a second phone signs in from the first screen and skips onboarding', async ({
  angler,
  secondAngler,
  backend,
}) => {
  await angler.open('/');
  await backend.signIn(angler);
  await expect.poll(() => backend.listRecords('spots')).toHaveLength(1);

  // The server rate-limits the codes for one address.
  const at = Date.now() + 5 * MINUTE_MS;
  await secondAngler.open('/', { at, settings: { onboarded: false }, records: [] });
  await backend.matchClock(secondAngler);
  await secondAngler.tap('I already have an account');
  await requestCode(secondAngler);
  await enterLatestCode(secondAngler, backend);

  await expect(secondAngler.role('button', 'Spot: Reed Bay')).toBeVisible();
});

test('a local-only user makes no API request', async ({ angler, page }) => {
  const apiUrls = [];
  page.on('request', (request) => request.url().includes('/api/') && apiUrls.push(request.url()));
  await angler.open('/', { at: '2026-10-13T14:00+02:00', pro: true });
  await angler.tap('Forecast');
  await angler.tap('Back');
  for (const tab of ['Spots', 'Log', 'Map', 'Home']) await angler.tap(tab, 'tab');
  await angler.tap('Profile');
  await angler.tap('Settings');
  await angler.sees('Your log is only on this phone.');
  await page.clock.fastForward('02:00:00');
  await page.reload();
  await angler.sees('Your log is only on this phone.');

  expect(apiUrls).toEqual([]);
});
