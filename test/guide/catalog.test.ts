import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { expect, it } from 'vitest';

import { LANGUAGES } from '@/types/language';

const catalog = JSON.parse(
  execSync('npm run -s catalog', { encoding: 'utf8', maxBuffer: 2 ** 24 }),
);

it('prints one array for each kind', () => {
  expect(Object.keys(catalog)).toEqual([
    'fish',
    'prey',
    'insects',
    'rigs',
    'knots',
    'baits',
    'lures',
    'retrieves',
  ]);
});

it('gives every entry an id and a name in each language', () => {
  const incomplete = Object.values(catalog)
    .flat()
    .filter(({ id, names }) => !id || LANGUAGES.some((language) => !names[language]));
  expect(incomplete).toEqual([]);
});

it.each(['fish', 'prey', 'insects', 'baits', 'lures'])(
  'gives all %s the path of an existing image',
  (key) => {
    expect(catalog[key].filter(({ image }) => !image || !existsSync(image))).toEqual([]);
  },
);

it('marks exactly one setup of each fish as the starting setup', () => {
  const startCounts = catalog.fish.map(
    ({ setups }) => setups.filter(({ startHere }) => startHere).length,
  );
  expect(new Set(startCounts)).toEqual(new Set([1]));
});
