import { DAY_MS } from '@/utils/time';

import { aCatch, put } from '../support/factories';
import { expect, test } from './support/fixtures';

const createLongLog = () => [
  ...Array.from({ length: 40 }, (_, index) =>
    put('catches', aCatch({ caughtAt: aCatch().caughtAt - index * DAY_MS })),
  ),
  put('catches', aCatch({ speciesId: 'tench', caughtAt: Date.parse('2020-06-01T10:00Z') })),
];

test('scrolling loads later pages', async ({ angler }) => {
  await angler.open('/log', { records: createLongLog() });
  await angler.role('button', /^Pike/).hover();
  await expect(async () => {
    await angler.page.mouse.wheel(0, 6000);
    await expect(angler.role('button', /^Tench/)).toBeVisible({ timeout: 300 });
  }).toPass();
});

test('search finds a catch beyond the first page', async ({ angler }) => {
  await angler.open('/log', { records: createLongLog() });
  await angler.searchList('Search your catches', 'tenc');
  await expect(angler.page.getByRole('button', { name: /^(Pike|Tench)/ })).toHaveText([/^Tench/]);
});

test('missing weather is filled in after signing in', async ({ angler, backend }) => {
  const record = put(
    'catches',
    aCatch({ position: { lat: 52.1, lon: 5.18 }, caughtAt: Date.parse('2024-05-16T10:00Z') }),
  );
  await angler.open(`/catch/${record.id}`, { records: [record] });
  await angler.sees('The weather is missing.');
  await backend.signIn(angler);
  await expect(angler.role('group', 'Conditions')).toContainText('hPa');
});
