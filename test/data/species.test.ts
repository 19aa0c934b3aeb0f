import { expect, it } from 'vitest';

import { GENERAL_MODELS } from '@/data/bite/general';
import { INLAND } from '@/data/bite/inlandAreas';
import { SEAS } from '@/data/bite/seaAreas';
import { SPECIES } from '@/data/species';
import { evidenceFor } from '@/domain/bite/evidenceFor';
import { modelAt } from '@/domain/bite/modelAt';
import { LIMITS } from '@/domain/records/limits';
import { MODE_OF_WATER } from '@/types/water';
import { sum } from '@/utils/maths';

const ALL_SPECIES = Object.values(SPECIES);
const MODELLED_SPECIES = ALL_SPECIES.filter(({ model }) => model);
const SPECIES_WITH_CUPS = ALL_SPECIES.filter(({ cupsCm }) => cupsCm);

it('keys each species by its id', () => {
  expect(ALL_SPECIES.map(({ id }) => id)).toEqual(Object.keys(SPECIES));
});

it('never gives two fish the same name', () => {
  const names = ALL_SPECIES.flatMap((fish) => {
    const speciesNames = [...Object.values(fish.names), ...fish.aliases, ...fish.scientificNames];
    return [...new Set(speciesNames.map((name) => name.toLowerCase()))];
  });
  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});

it('orders cup lengths strictly between the usual minimum and the maximum length', () => {
  for (const { id, usualCm, cupsCm, maxCm } of SPECIES_WITH_CUPS) {
    const lengthsCm = [usualCm[0], cupsCm.bronze, cupsCm.silver, cupsCm.gold, maxCm];
    expect(lengthsCm, id).toEqual([...new Set(lengthsCm)].sort((a, b) => a - b));
  }
});

it('sets every gold cup above the usual length range', () => {
  for (const { id, usualCm, cupsCm } of SPECIES_WITH_CUPS) {
    expect(cupsCm.gold, id).toBeGreaterThan(usualCm[1]);
  }
});

it('keeps every maximum length within the limit of a catch record', () => {
  for (const { id, maxCm } of ALL_SPECIES) {
    expect(maxCm, id).toBeLessThanOrEqual(LIMITS.fishLengthCm[1]);
  }
});

it('sets the pike cups to silver at 90 cm and gold at 110 cm', () => {
  expect(SPECIES.pike.cupsCm).toMatchObject({ silver: 90, gold: 110 });
});

it('gives the protected eel no cups', () => {
  expect(SPECIES.eel.cupsCm).toBeNull();
});

it('has weights that sum to 1 in every model', () => {
  for (const model of [
    ...MODELLED_SPECIES.map((fish) => fish.model),
    ...Object.values(GENERAL_MODELS),
  ]) {
    expect(sum(Object.values(model.weights))).toBeCloseTo(1, 10);
  }
});

it('gives a model a range in just the modes that its fish is sought in', () => {
  for (const { id, waters, model } of MODELLED_SPECIES) {
    const modes = new Set(waters.map((water) => MODE_OF_WATER[water]));
    expect(new Set(model.range.map(({ mode }) => mode)), id).toEqual(modes);
  }
});

it('has no area without a fish', () => {
  const used = new Set(MODELLED_SPECIES.flatMap(({ model }) => model.range));
  const areas = [...Object.entries(INLAND), ...Object.entries(SEAS)];
  expect(areas.filter(([, area]) => !used.has(area))).toEqual([]);
});

it.each([
  ['Sydney', -33.87, 151.2, 'lake', ['carp'], ['pike', 'zander']],
  ['Mälaren', 59.45, 17.2, 'lake', ['pike', 'zander', 'asp'], ['walleye', 'cod', 'barbel']],
  ['Torneträsk', 68.35, 19.3, 'lake', ['arctic-char', 'grayling'], ['carp', 'zander']],
  ['Lough Corrib', 53.45, -9.3, 'lake', ['brown-trout', 'pike'], ['zander', 'grayling']],
  ['Þingvallavatn', 64.2, -21.15, 'lake', ['arctic-char'], ['pike', 'perch']],
  ['the Ebro', 41.37, 0.3, 'river', ['wels', 'zander', 'carp'], ['salmon']],
  ['Mille Lacs', 46.24, -93.65, 'lake', ['walleye', 'muskellunge', 'pike'], ['zander', 'perch']],
  ['Okeechobee', 26.95, -80.8, 'lake', ['largemouth-bass'], ['pike', 'brown-trout']],
  ['the Gulf of Bothnia', 65.3, 22.6, 'coast', ['pike', 'herring'], ['ling', 'cod', 'roach']],
  ['the Stockholm archipelago', 59.3, 18.9, 'coast', ['pike', 'sea-trout'], ['ling', 'mackerel']],
  ['the Limfjord', 56.8, 8.9, 'coast', ['sea-trout', 'garfish'], ['halibut']],
  ['Lofoten', 68.1, 13.6, 'open-sea', ['cod', 'halibut', 'ling'], ['sea-bass', 'pike', 'tusk']],
  ['Chesil Beach', 50.6, -2.55, 'coast', ['sea-bass', 'black-bream'], ['striped-bass', 'pike']],
  ['Montauk', 41.07, -71.85, 'coast', ['striped-bass', 'bluefish'], ['sea-bass', 'plaice']],
])('forecasts only the fish that live in %s', (_, lat, lon, water, present, absent) => {
  const hasModel = (id) => modelAt(SPECIES[id], { lat, lon, water }) !== null;
  expect([...present, ...absent].filter(hasModel)).toEqual(present);
});

it.each([
  ['tempOptC', 'published', [{ url: 'https://doi.org/10.1051/kmae/2012008' }]],
  ['weights', 'model-estimated', []],
])("labels the pike's %s as %s, with its sources", (valueName, basis, sources) => {
  const evidence = evidenceFor(SPECIES.pike).find(({ value }) => value === valueName);
  expect(evidence).toMatchObject({ basis, sources });
});

it('has evidence only for the cups of a species without a model', () => {
  expect(evidenceFor(SPECIES.tusk).map(({ value }) => value)).toEqual(['cupsCm']);
});
