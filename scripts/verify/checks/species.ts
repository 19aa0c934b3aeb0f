// Our own rounded values against the table of species facts, most of which is from FishBase.
import { SPECIES } from '@/data/species';
import type { Species } from '@/types/species';

import { readTable, type Row } from '../../readTable';
import type { Check } from '../main';

/** The table's records include old ones and lengths converted upwards, so ours may be well under. */
const MAX_LENGTH_SHARE = { least: 0.6, most: 1.05 };

const valueOf = (facts: Row[], quantity: string) =>
  Number(facts.find((fact) => fact.quantity === quantity)?.value);
const citable = (facts: Row[], quantity: RegExp) =>
  facts.some((fact) => quantity.test(fact.quantity ?? '') && !fact.source?.includes('FishBase'));

/** Each tells whether a species is at fault. A fact that the table lacks compares as NaN. */
const FAULTS: Record<string, (species: Species, facts: Row[]) => boolean> = {
  'Fish that the table lacks': (_, facts) => facts.length === 0,
  'Greatest lengths outside 60–105% of the record': ({ maxCm }, facts) => {
    const records = facts.filter(({ quantity }) => quantity === 'max_length');
    const share = maxCm / Math.max(...records.map(({ value }) => Number(value)));
    return records.length > 0 && (share < MAX_LENGTH_SHARE.least || share > MAX_LENGTH_SHARE.most);
  },
  'Usual lengths that end below maturity': ({ usualCm }, facts) =>
    usualCm[1] < valueOf(facts, 'length_at_maturity'),
  'Bronze cups for an immature fish': ({ cupsCm }, facts) =>
    cupsCm !== null && cupsCm.bronze < valueOf(facts, 'length_at_maturity'),
  'Published cups that differ from their source': ({ cupsCm, published }, facts) =>
    published.cupsCm !== undefined &&
    (cupsCm?.bronze !== valueOf(facts, 'length_preferred') ||
      cupsCm.silver !== valueOf(facts, 'length_memorable') ||
      cupsCm.gold !== valueOf(facts, 'length_trophy')),
  'Published temperature bands that differ from their source': ({ model, published }, facts) =>
    published.tempOptC !== undefined &&
    (model?.tempOptC[0] !== valueOf(facts, 'temp_adult_optimum_min') ||
      model.tempOptC[1] !== valueOf(facts, 'temp_adult_optimum_max')),
  'Temperature bands that reach a lethal heat': ({ model }, facts) =>
    model !== null && model.tempOptC[1] >= valueOf(facts, 'temp_upper_lethal'),
  'Published rhythms without a study in the table': ({ published }, facts) =>
    published.rhythm !== undefined && !citable(facts, /^diel_activity$/),
  'Temperature bands that lean on a study not in the table': ({ informedBy }, facts) =>
    informedBy.tempOptC !== undefined && !citable(facts, /^temp_/),
};

export const check: Check = (dataFolder) => {
  const table = readTable(dataFolder, 'science/species-facts.csv').filter(
    ({ note }) => !note?.includes('doubtful'),
  );
  // Sea trout, Salmo trutta trutta, also takes the facts of Salmo trutta.
  const factsOf = ({ scientificNames }: Species) =>
    table.filter((fact) =>
      scientificNames.some((name) => `${name} `.startsWith(`${fact.scientific_name} `)),
    );

  return Object.entries(FAULTS).map(([name, isAtFault]) => {
    const faulty = Object.values(SPECIES).filter((species) => isAtFault(species, factsOf(species)));
    const which = faulty.length > 0 ? ` (${faulty.map(({ id }) => id).join(', ')})` : '';
    return { name: name + which, value: faulty.length, atMost: 0 };
  });
};
