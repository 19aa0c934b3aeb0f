import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { listAxeViolations } from './support/listAxeViolations';

const OCTOBER = '2026-10-13T14:00+02:00';
const FEBRUARY = '2026-02-10T12:00+01:00';
const SEARCH_LABEL = 'Search fish, lures, rigs and knots';

test('a foreign name typed without accents leads to the fish', async ({ angler }) => {
  await angler.open('/guide');

  await angler.type(SEARCH_LABEL, 'gadda');
  await angler.tap(/^Pike Fish · Gädda/);

  await expect(angler.role('group', 'Field marks')).toContainText('duck’s bill');
});

test('the region filter narrows the fish', async ({ angler }) => {
  await angler.open('/guide');
  await expect(angler.role('button', /^Zander/)).toBeVisible();

  await angler.tap('Region');
  await angler.tap('North America', 'radio');
  await expect(angler.role('button', /^Pike/)).toBeVisible();

  await expect(angler.role('button', /^Zander/)).toBeHidden();
});

test('Start here opens the full setup in one tap', async ({ angler }) => {
  await angler.open('/', { at: OCTOBER });

  await angler.tap('Full setup');

  await expect(angler.role('group', 'Tackle')).toContainText(
    'Pike teeth cut through ordinary line.',
  );
});

test('the presentation follows the present water temperature', async ({ angler }) => {
  await angler.open('/guide/fish/pike?view=catch', { at: FEBRUARY });

  await expect(angler.role('radio', 'Cold · now')).toBeChecked();
});

test('a setup opens its rig sized for the species', async ({ angler }) => {
  await angler.open('/guide/fish/pike?view=catch&method=ice');

  await angler.tap(/Sized for: Pike/);

  await angler.sees(/^Wire, 12–\u206015\skg$/);
});

test('a setup is shared as a shopping list', async ({ angler, page }) => {
  await angler.open('/guide/fish/pike?view=catch');
  await angler.tap('Shopping list');

  const download = page.waitForEvent('download');
  await angler.tap('Share the list');

  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    '- Spinning reel, size 3000–4000',
  );
});

test('a checked shopping list item stays checked after a restart', async ({ angler, page }) => {
  await angler.open('/guide/fish/perch?view=catch');
  await angler.tap('Shopping list');
  await angler.tap('Spinning reel', 'checkbox');

  await page.reload();
  await angler.tap('Shopping list');

  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(/^Spinning reel/);
});

test('a term opens as a sheet that closes back to the same view', async ({ angler }) => {
  await angler.open('/guide/fish/pike?view=catch');

  await angler.tap('Casting weight', 'link');
  await expect(angler.role('dialog', 'Casting weight')).toContainText('built to cast');
  await angler.tap('Close');

  await expect(angler.role('tab', 'Catch it', { selected: true })).toBeVisible();
});

test('a term leads to the glossary', async ({ angler }) => {
  await angler.open('/guide/term/snood');

  await angler.tap('All angling terms');

  await expect(angler.role('group', 'Fish')).toContainText('Adipose fin');
});

test('a fish becomes the target on Home', async ({ angler }) => {
  await angler.open('/guide/fish/perch');

  await angler.tap('Make it my target');
  await angler.tap('Back');

  await expect(angler.role('button', 'Target: Perch')).toBeVisible();
});

test('a fish without a model says that it has no forecast', async ({ angler }) => {
  await angler.open('/guide/fish/tusk');

  await angler.sees('There is no bite forecast for this species.');
});

test('the protected eel has no cups', async ({ angler }) => {
  await angler.open('/guide/fish/eel');

  await angler.sees(/^Protected\./);
  await angler.sees('No cups for this species');
});

test('a bait leads to a setup that uses it', async ({ angler }) => {
  await angler.open('/guide/bait/deadbait');

  await angler.tap(/^Pike Deadbait/);

  await expect(angler.role('radio', 'Deadbait')).toBeChecked();
});

test('a knot advances one step at a time', async ({ angler }) => {
  await angler.open('/guide/knot/palomar');

  await angler.tap('Next');

  await angler.sees('Tie a loose overhand knot');
});

for (const [path, expectedText] of [
  ['/guide', 'Esox lucius'],
  ['/guide/fish/pike?view=find', 'What it eats'],
  ['/guide/fish/pike?view=catch', 'What to tie on'],
  ['/guide/insect/green-drake', 'Who eats it'],
]) {
  test(`${path} has no WCAG A or AA violations`, async ({ angler, page }) => {
    await angler.open(path);
    await angler.sees(expectedText);

    expect(await listAxeViolations(page)).toEqual([]);
  });
}
