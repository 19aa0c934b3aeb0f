import { SPECIES } from '@/data/species';
import { GUIDE_IDS, type GuideIds, type GuideKind, type GuideRef } from '@/types/guideIds';
import type { Names } from '@/types/language';
import { keysOf } from '@/utils/keysOf';

import { BAITS } from './baits';
import { INSECTS } from './insects';
import { KNOTS } from './knots';
import { LURES } from './lures';
import { PREY } from './prey';
import { RETRIEVES } from './retrieves';
import { RIGS } from './rigs';
import { TERMS } from './terms';

/** Every entry of the guide, by kind and id. The order of kinds breaks ties in search. */
export const GUIDE_ENTRIES = {
  fish: SPECIES,
  lure: LURES,
  rig: RIGS,
  knot: KNOTS,
  bait: BAITS,
  prey: PREY,
  insect: INSECTS,
  retrieve: RETRIEVES,
  term: TERMS,
};

/** The fields that all kinds of entry have in common. */
export interface NamedEntry {
  id: string;
  names: Names;
  aliases?: readonly string[];
  scientificNames?: readonly string[];
}

const NAMED_ENTRIES: { [Kind in GuideKind]: Record<GuideIds[Kind], NamedEntry> } = GUIDE_ENTRIES;

export function getEntry<Kind extends GuideKind>({ kind, id }: GuideRef<Kind>): NamedEntry {
  return NAMED_ENTRIES[kind][id];
}

export const GUIDE_KINDS = keysOf(GUIDE_ENTRIES);

export function listRefs<Kind extends GuideKind>(kind: Kind): GuideRef<Kind>[] {
  return GUIDE_IDS[kind].map((id) => ({ kind, id }));
}
