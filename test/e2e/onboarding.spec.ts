import { expect, test } from './support/fixtures';

async function openSpotStep(angler, mode = 'Freshwater') {
  await angler.page.goto('/');
  await angler.tap('Get started');
  await angler.tap(mode, 'radio');
  await angler.tap('Continue');
  await angler.sees('Place your first spot');
}

async function finishWithDefaults(angler) {
  await angler.sees('What are you after?');
  await angler.tap('Continue');
  await angler.sees('Add live weather?');
  await angler.tap('Not now');
}

test('the first screen says that no catch is guaranteed', async ({ angler }) => {
  await angler.page.goto('/');
  await angler.sees('No catch is guaranteed.');
});

test('typed coordinates lead to a forecast that survives a restart', async ({ angler }) => {
  await openSpotStep(angler);
  await angler.type('Coordinates', '52,10 5,18');
  await angler.tap('Continue');
  await finishWithDefaults(angler);
  await angler.sees('Sun, moon and season');

  await angler.page.reload();
  await angler.sees('Home water');
  await angler.sees('Sun, moon and season');
});

test('the device position places a marine spot', async ({ angler, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 69.65, longitude: 18.96 });
  await openSpotStep(angler, 'Marine');
  await angler.tap('Use my position');
  await expect(angler.role('textbox', 'Coordinates')).toHaveValue(/69\.65/);
  await angler.tap('Continue');
  await finishWithDefaults(angler);

  await expect(angler.role('button', /Cod/)).toBeVisible();
});
