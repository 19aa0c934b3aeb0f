import { expect, it } from 'vitest';

import { SPECIES } from '@/data/species';
import { nameSearch } from '@/utils/nameSearch';

const search = nameSearch(Object.values(SPECIES), (fish) => [
  ...Object.values(fish.names),
  ...fish.scientificNames,
  ...fish.aliases,
]);

it.each([
  ['gadda', 'pike'],
  ['SNOEK', 'pike'],
  ['pik', 'pike'],
  ['pikeperch', 'zander'],
  ['pike perch', 'zander'],
  ['orret', 'brown-trout'],
  ['esox luc', 'pike'],
  ['mackrel', 'mackerel'],
  ['zandre', 'zander'],
  ['halibutt', 'halibut'],
  ['bass sea', 'sea-bass'],
])('puts first for "%s": %s', (typed, id) => expect(search(typed)[0].id).toBe(id));

it.each(['', ' (.*) ', 'qqqqqq'])('finds nothing for "%s"', (typed) =>
  expect(search(typed)).toEqual([]),
);
