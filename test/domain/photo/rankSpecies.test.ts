import { expect, it } from 'vitest';

import MODEL from '@/assets/models/classifier.json';
import { SPECIES } from '@/data/species';
import { rankSpecies } from '@/domain/photo/rankSpecies';

const SWEDISH_LAKE = { lat: 59.4, lon: 17.2, water: 'lake' };
const MINNESOTA_LAKE = { lat: 46.2, lon: -93.6, water: 'lake' };

/** Ranks a photo with the embedding (1, 0). A species that `logitsById` lacks has a logit of -30. */
function rankPhoto(logitsById, origin = null, examples = []) {
  const logits = MODEL.speciesIds.map((id) => logitsById[id] ?? -30);
  return rankSpecies(Object.values(SPECIES), { logits, embedding: [1, 0] }, origin, examples);
}

it('returns the three most likely species, best first', () => {
  const candidates = rankPhoto({ pike: 1, zander: 3, perch: 2, cod: 0 });

  expect(candidates.map(({ species }) => species.id)).toEqual(['zander', 'perch', 'pike']);
});

it('spreads confidence over all species, not only the three shown', () => {
  const [best] = rankPhoto({ pike: 0, zander: 0, perch: 0, cod: 0 });

  expect(best.confidence).toBeCloseTo(0.25);
});

it.each([
  [SWEDISH_LAKE, 'zander'],
  [MINNESOTA_LAKE, 'walleye'],
])('prefers the species whose range includes %o', (origin, expected) => {
  expect(rankPhoto({ zander: 0, walleye: 0 }, origin)[0].species.id).toBe(expected);
});

it.each([
  ['freshwater', 'burbot'],
  ['marine', 'ling'],
])('prefers the species that lives in the mode %s', (mode, expected) => {
  expect(rankPhoto({ burbot: 0, ling: 0 }, mode)[0].species.id).toBe(expected);
});

it('lets a clear photo outweigh the region', () => {
  expect(rankPhoto({ bluegill: 6, perch: 0 }, SWEDISH_LAKE)[0].species.id).toBe('bluegill');
});

it('prefers the species of a similar example', () => {
  const examples = [{ speciesId: 'rudd', embedding: [0.9, 0.1] }];

  expect(rankPhoto({ roach: 1, rudd: 0 }, null, examples)[0].species.id).toBe('rudd');
});

it('ignores dissimilar examples, however many there are', () => {
  const examples = Array(50).fill({ speciesId: 'rudd', embedding: [0, 1] });

  expect(rankPhoto({ roach: 1, rudd: 0 }, null, examples)).toEqual(
    rankPhoto({ roach: 1, rudd: 0 }),
  );
});
