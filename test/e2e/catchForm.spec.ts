import sharp from 'sharp';

import { aCatch, aSpot, put } from '../support/factories';
import { expect, test } from './support/fixtures';
import { choosePhoto } from './support/photos';

const NO_PLACE_WARNING =
  'Without a place this catch is excluded from spot ranking, maps and weather matching.';

async function choosePhotoWithExif(angler, exif) {
  const buffer = await sharp({ create: { width: 60, height: 40, channels: 3, background: 'teal' } })
    .withExif(exif)
    .jpeg()
    .toBuffer();
  await choosePhoto(angler, buffer);
}

async function saveAndOpenCatch(angler) {
  await angler.tap('Save');
  await angler.sees('Catch saved.');
  await angler.tap(/^Pike/);
}

test('logs the target once from Home, also on a double tap', async ({ angler }) => {
  await angler.open('/');
  await angler.sees('Reed Bay');
  await angler.tap('Log catch');
  await angler.role('button', 'Save').evaluate((button) => {
    button.click();
    button.click();
  });
  await angler.tap(/^Log$/, 'tab');
  await expect(angler.page.getByRole('button', { name: /^Pike.*Reed Bay/ })).toHaveCount(1);
});

test('warns of the cost of no place, and saves anyway @acceptance-4', async ({ angler }) => {
  await angler.open('/log');
  await angler.tap('Log catch');
  await choosePhotoWithExif(angler, {});
  await angler.sees('This photo does not say when or where it was taken.');
  await angler.tap('Place:');
  await angler.tap('No place', 'radio');
  await angler.sees(NO_PLACE_WARNING);
  await saveAndOpenCatch(angler);
  await angler.sees('Conditions are missing because there is no place.');
});

test("offers a photo's own time and position instead of the phone's", async ({
  angler,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 52.37, longitude: 4.9 });
  await angler.open('/log');
  await angler.tap('Log catch');
  await angler.sees('52.37, 4.9');
  await choosePhotoWithExif(angler, {
    IFD2: { DateTimeOriginal: '2024:04:10 16:25:00', OffsetTimeOriginal: '-05:00' },
    IFD3: {
      GPSLatitudeRef: 'N',
      GPSLatitude: '39/1 3/1 0/1',
      GPSLongitudeRef: 'W',
      GPSLongitude: '94/1 18/1 0/1',
    },
  });
  await angler.sees(NO_PLACE_WARNING);
  await angler.tap('Use its time and place');
  await saveAndOpenCatch(angler);
  await angler.sees('39.05, -94.3');
  await angler.sees('10 Apr 2024 · 16:25');
  await angler.sees('America/Chicago');
});

test('saves a typed lure and adds it to an empty box @acceptance-10', async ({ angler }) => {
  await angler.open('/log', { pro: true });
  await angler.tap('Log catch');
  await angler.type('Lure', 'Spinner 5 g');
  await angler.tap('Save');
  await expect(angler.role('button', /^Pike.*Spinner 5 g/)).toBeVisible();
  await angler.tap('Add to box');
  await angler.sees('Added to your box.');
  await angler.page.goto('/tackle-box');
  await angler.sees('Spinner 5 g');
});

test('restores a half-filled form after a restart, until it is saved', async ({ angler }) => {
  await angler.open('/log');
  await angler.tap('Log catch');
  await angler.type('Weight', '0,8');
  await choosePhotoWithExif(angler, {});
  await expect(angler.role('img', 'Photo of the catch')).toBeVisible();
  // Writes are serialized, so an empty one resolves after the draft's.
  await angler.write([]);
  await angler.page.reload();
  await expect(angler.role('textbox', 'Weight')).toHaveValue('0,8');
  await expect(angler.role('img', 'Photo of the catch')).toBeVisible();

  await angler.tap('Save');
  await angler.sees('Catch saved.');
  await angler.tap('Log catch');
  await expect(angler.role('textbox', 'Weight')).toHaveValue('');
});

test('leaves no draft after its input is erased', async ({ angler }) => {
  await angler.open('/log');
  await angler.tap('Log catch');
  await angler.type('Length', '50');
  await angler.type('Length', '');
  await angler.tap('Back');
  await angler.tap('Log catch');
  await angler.sees('Snout to tail tip');
  await expect(angler.text('Discard it and start again')).toBeHidden();
});

test('leaves no draft after it is discarded', async ({ angler }) => {
  await angler.open('/log');
  await angler.tap('Log catch');
  await angler.type('Length', '50');
  await angler.tap('Back');
  await angler.tap('Discard');
  await angler.tap('Log catch');
  await expect(angler.role('textbox', 'Length')).toHaveValue('');
});

test('refuses an impossible length, and keeps what was typed', async ({ angler }) => {
  await angler.open('/log');
  await angler.tap('Log catch');
  await angler.type('Weight', '3,5');
  await angler.type('Length', '650');
  await angler.tap('Save');
  await angler.sees('Use a value from 1 cm to 300 cm.');
  await angler.type('Length', '65');
  await saveAndOpenCatch(angler);
  await angler.sees('65 cm · 3.5 kg');
});

test('keeps the chosen place when location is denied', async ({ angler }) => {
  await angler.open('/log');
  await angler.tap('Log catch');
  await angler.tap('Place:');
  await angler.tap('Use my position');
  await angler.sees('Location is off for Evenrise');
  await angler.tap('Close');
  await expect(angler.role('button', 'Place: Reed Bay')).toBeVisible();
});

test('links to system settings when photos are denied', async ({ angler }) => {
  await angler.open('/catch/new');
  await angler.devControl('Deny photos');
  await angler.tap('Take photo');
  await angler.sees('Open system settings');
});

test('an edit in imperial units does not round an untouched length', async ({ angler }) => {
  // 90 cm shows as 35.43 in, which is 89.99 cm and would lose the silver cup.
  const record = put('catches', aCatch({ lengthCm: 90 }));
  await angler.open(`/catch/${record.id}`, { settings: { units: 'imperial' }, records: [record] });
  await angler.tap('Edit');
  await angler.type('Weight', '11 lb 4 oz');
  await angler.tap('Save');
  await expect(angler.role('group', 'Catch card')).toContainText(/11\slb\s4\soz.*Silver/);
});

test('shares a card that names no place', async ({ angler }) => {
  const spot = put('spots', aSpot());
  const record = put(
    'catches',
    aCatch({ spotId: spot.id, position: { lat: 52.1, lon: 5.18 }, notes: 'By the jetty' }),
  );
  await angler.open(`/catch/${record.id}`, { records: [spot, record] });
  const download = angler.page.waitForEvent('download');
  await angler.tap('Share card');
  expect((await sharp(await (await download).path()).metadata()).format).toBe('png');
  await expect(angler.role('group', 'Catch card')).not.toContainText(/Reed Bay|52\.1|jetty/);
});
