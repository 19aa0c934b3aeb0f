import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import { GUIDE_ENTRIES } from '@/data/guide/entries';
import { FISH_GUIDES } from '@/data/guide/fish';
import { SPECIES } from '@/data/species';
import { toGuideRef } from '@/domain/guide/parseProse';
import { LANGUAGES } from '@/types/language';

import { listNodes } from './listNodes';

const nodes = listNodes({ ...GUIDE_ENTRIES, fishGuide: FISH_GUIDES });
const fishGuides = Object.values(FISH_GUIDES);
const species = Object.values(SPECIES);
const entries = Object.values(GUIDE_ENTRIES).flatMap((table) => Object.entries(table));

it.each([
  ['fish', 66],
  ['rig', 32],
  ['knot', 12],
  ['bait', 20],
  ['prey', 20],
  ['insect', 20],
] as const)('has a %s table of at least %i entries', (kind, minimumCount) => {
  expect(Object.keys(GUIDE_ENTRIES[kind]).length).toBeGreaterThanOrEqual(minimumCount);
});

it('keys every entry by its id', () => {
  expect(entries.filter(([key, entry]) => key !== entry.id)).toEqual([]);
});

it.each(LANGUAGES)('names every entry in %s', (language) => {
  expect(entries.filter(([, entry]) => entry.names[language].trim() === '')).toEqual([]);
});

it('resolves every reference', () => {
  const referenceSchema = z.object({ kind: z.string(), id: z.string() });
  const references = nodes
    .filter(({ value }) => typeof value === 'object')
    .flatMap(({ value }) => referenceSchema.safeParse(value).data ?? []);

  expect(references).not.toEqual([]);
  expect(references.filter(({ kind, id }) => toGuideRef(kind, id) === null)).toEqual([]);
});

it('orders every measured range from low to high', () => {
  const measures = nodes.filter(({ path }) => /[a-z](Mm|Cm|M|G|Kg|Lb|C|Days)$/.test(path));
  const reversed = measures.filter(({ value }) => Array.isArray(value) && value[0] > value[1]);

  expect(measures).not.toEqual([]);
  expect(reversed).toEqual([]);
});

describe('cups', () => {
  it('rise from bronze to gold', () => {
    const unordered = species.filter(
      ({ cupsCm }) => cupsCm && !(cupsCm.bronze < cupsCm.silver && cupsCm.silver < cupsCm.gold),
    );
    expect(unordered).toEqual([]);
  });

  it('stay below the maximum length', () => {
    expect(species.filter(({ cupsCm, maxCm }) => cupsCm && cupsCm.gold >= maxCm)).toEqual([]);
  });

  it('are not awarded for a protected species', () => {
    const awarded = fishGuides.filter(
      ({ id, status }) => status === 'protected' && SPECIES[id].cupsCm,
    );
    expect(awarded).toEqual([]);
  });
});

it('marks the eel as protected', () => {
  expect(FISH_GUIDES.eel.status).toBe('protected');
});

it('lists look-alikes in both directions', () => {
  const oneWay = fishGuides.flatMap(({ id, lookAlikes }) =>
    lookAlikes
      .filter((otherId) => !FISH_GUIDES[otherId].lookAlikes.includes(id))
      .map((otherId) => `${id}/${otherId}`),
  );
  expect(oneWay).toEqual([]);
});

it('has haunts for every water that a species is fished in', () => {
  const incomplete = species.filter(({ id, waters }) =>
    waters.some((water) => !FISH_GUIDES[id].haunts[water]),
  );
  expect(incomplete.map(({ id }) => id)).toEqual([]);
});

it.each(['prey', 'insect'] as const)('has a fish that eats every %s', (kind) => {
  const eatenIds: string[] = fishGuides.flatMap(({ eats }) =>
    eats.filter((food) => food.kind === kind).map(({ id }) => id),
  );
  expect(Object.keys(GUIDE_ENTRIES[kind]).filter((id) => !eatenIds.includes(id))).toEqual([]);
});

it('uses every bait in a setup', () => {
  const usedIds: string[] = fishGuides
    .flatMap(({ setups }) => setups.flatMap(({ offerings }) => offerings))
    .filter(({ kind }) => kind === 'bait')
    .map(({ id }) => id);
  expect(Object.keys(GUIDE_ENTRIES.bait).filter((id) => !usedIds.includes(id))).toEqual([]);
});

it('keeps the peak months of prey and insects within their season', () => {
  const forage = [...Object.values(GUIDE_ENTRIES.prey), ...Object.values(GUIDE_ENTRIES.insect)];
  const inconsistent = forage.filter(({ months, peakMonths }) =>
    peakMonths.some((month) => !months.includes(month)),
  );
  expect(inconsistent).toEqual([]);
});
