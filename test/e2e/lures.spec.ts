import { buildBoxLure } from '../support/buildBoxLure';
import { aSpot, put } from '../support/factories';
import { expect, test } from './support/fixtures';
import { listAxeViolations } from './support/listAxeViolations';

const NOVEMBER_NOON = '2026-11-05T11:00Z';

const getLureTransform = (page) =>
  page.getByTestId('animated-lure').evaluate((element) => element.style.transform);

test('Start here follows the water clarity and opens its setup', async ({ angler }) => {
  await angler.open('/', { at: NOVEMBER_NOON });
  const panel = angler.role('group', 'Start here');
  await expect(panel).toContainText('Paddle-tail shad');
  await expect(panel).toContainText('model estimate, check your sounder');

  await angler.tap('Why this?');
  await angler.tap('Murky', 'radio');
  await angler.tap('Close');
  await expect(panel).toContainText('Spinnerbait');
  await expect(panel).toContainText('Fish can feel it in coloured water.');

  await angler.tap('Full setup');
  await expect(angler.page).toHaveURL('/guide/fish/pike?view=catch&method=spinning');
});

test('the guide ranks lures for today and explains those that it excludes', async ({ angler }) => {
  await angler.open('/guide', { at: NOVEMBER_NOON });
  await angler.tap('Lures', 'tab');
  await expect(angler.role('button', 'Best today')).toContainText('Paddle-tail shad');
  expect(await listAxeViolations(angler.page)).toEqual([]);

  await angler.tap('Family');
  await angler.tap('Surface lures', 'radio');

  await expect(angler.role('button', 'Popper')).toContainText('too cold');
});

test('three picture questions lead to the entry for a lure', async ({ angler }) => {
  await angler.open('/guide/lure-key');
  await angler.tap('Soft rubber');
  await angler.tap('Soft rubber', 'checkbox');

  await angler.tap('Metal');
  await angler.tap('A curved plate');
  await angler.tap('A fixed hook with a wire guard');
  await angler.tap('Weedless spoon');

  await expect(angler.role('group', 'Size by species')).toContainText('Pike');
  expect(await listAxeViolations(angler.page)).toEqual([]);
});

test('a retrieve is animated until the system asks for reduced motion', async ({ angler }) => {
  const { page } = angler;
  await angler.open('/guide/retrieve/steady');
  const initialTransform = await getLureTransform(page);
  await expect.poll(() => getLureTransform(page)).not.toBe(initialTransform);

  await page.emulateMedia({ reducedMotion: 'reduce' });

  await expect(angler.role('button', 'Pause the animation')).toBeHidden();
  await expect(async () => {
    const transform = await getLureTransform(page);
    // Longer than the delay between two loops of the animation.
    await page.waitForTimeout(1000);
    expect(await getLureTransform(page)).toBe(transform);
  }).toPass({ timeout: 10_000 });
});

test('a lure added to the box with a photo becomes the best one owned', async ({ angler }) => {
  await angler.open('/tackle-box', { at: NOVEMBER_NOON, pro: true });
  await angler.tap('Add a lure');
  await angler.tap('Save');
  await angler.sees('Choose a type or give it a name.');

  await angler.tap('Choose from the stock list');
  await angler.tap('Casting spoon');
  await angler.type('Colour', 'Copper');
  await angler.type('Weight', '28,5');
  const fileChooser = angler.page.waitForEvent('filechooser');
  await angler.tap('Choose photo');
  await (await fileChooser).setFiles('assets/guide/lure/casting-spoon.webp');
  await expect(angler.role('img', 'Your photo of this lure')).toBeVisible();
  await angler.tap('Save');

  await angler.sees('Copper · 28.5 g');
  await expect(angler.role('button', 'Best in your box')).toContainText('Casting spoon');
  await expect(angler.role('button', 'The gap to fill')).toContainText('Paddle-tail shad');
  expect(await listAxeViolations(angler.page)).toEqual([]);
});

test('removing a lure from the box can be undone', async ({ angler }) => {
  const records = [put('spots', aSpot()), put('lures', buildBoxLure({ name: 'Old faithful' }))];
  await angler.open('/tackle-box', { pro: true, records });
  await angler.tap('Old faithful');
  await angler.tap('Remove from box');
  await angler.sees('Your box is empty');

  await angler.tap('Undo');

  await angler.sees('Old faithful');
});

test('a free user can add a lure, but the box opens the paywall', async ({ angler }) => {
  await angler.open('/guide/lure/popper');

  await angler.tap('Add to box');
  await angler.tap('In your box');

  await expect(angler.role('button', 'Subscribe')).toBeVisible();
});
