import SearchableMap from 'minisearch/SearchableMap';

import type { FishId } from '@/types/guideIds';
import type { Position } from '@/types/measures';
import type { Species } from '@/types/species';
import { remembered } from '@/utils/remembered';

import { modelAt } from '../../bite/modelAt';
import { createLookupKey } from '../vocabulary';

export type SpeciesMatch =
  | { speciesId: FishId }
  /** `candidates` is empty for a name that resembles no species. */
  | { candidates: FishId[]; suggestion: FishId | null };

/** Names that mean one fish in Europe and another in North America, by lookup key. */
const REGIONAL_NAMES = new Map<string, [FishId, FishId]>([
  ['perch', ['perch', 'yellow-perch']],
  ['bream', ['bream', 'bluegill']],
  ['pollock', ['pollack', 'saithe']],
  ['redfish', ['red-drum', 'redfish']],
]);
const MAX_CANDIDATES = 6;
const MIN_TYPO_LENGTH = 5;

/** The spellings to try for "Trout - Rainbow", "Pike (Esox lucius)" or "Pikes". */
function listSpellings(name: string): string[] {
  const [, outside, inside] = /^([^(]+)\((.+)\)$/.exec(name) ?? [];
  const invertedName = name
    .split(/ - |, /)
    .reverse()
    .join(' ');
  // Without its punctuation, the list "Pike, perch" would read as pikeperch.
  if (/[,;+&/]/.test(name)) return invertedName === name ? [] : [invertedName];
  const bracketed = outside && inside ? [`${inside} ${outside}`, outside, inside] : [];
  return [name, invertedName, ...bracketed, name.replace(/s$/i, '')];
}

function isInRange(species: Species, position: Position): boolean {
  return species.waters.some((water) => modelAt(species, { ...position, water }) !== null);
}

export function createSpeciesMatcher(speciesById: Record<FishId, Species>) {
  const allSpecies = Object.values(speciesById);
  // Accents are compared first: Swedish "Stäm" is dace and Norwegian "Stam" is chub.
  const idsByExactName = new Map<string, FishId>();
  const idsByKey = new SearchableMap<Set<FishId>>();
  for (const { id, names, scientificNames, aliases } of allSpecies) {
    for (const name of [...Object.values(names), ...scientificNames, ...aliases]) {
      idsByExactName.set(name.toLowerCase(), id);
      idsByKey.fetch(createLookupKey(name), () => new Set()).add(id);
    }
  }
  const mainNames = allSpecies.flatMap(({ id, names }) =>
    Object.values(names).map((name) => ({ id, key: createLookupKey(name) })),
  );

  /** The species that have `name` as one of their names. */
  const listExactMatches = remembered((name: string): FishId[] => {
    const exactId = idsByExactName.get(name.normalize('NFC').toLowerCase());
    if (exactId) return [exactId];
    const matches = listSpellings(name).map((spelling) => idsByKey.get(createLookupKey(spelling)));
    return [...(matches.find(Boolean) ?? [])];
  });

  /** The species whose name ends in `name`, as for "Trout", or is one typo away from it. */
  function listNearMatches(name: string): FishId[] {
    const key = createLookupKey(name);
    const family = key.length < 3 ? [] : mainNames.filter((main) => main.key.endsWith(key));
    const typos = key.length < MIN_TYPO_LENGTH ? [] : [...idsByKey.fuzzyGet(key, 1).values()];
    const ids = [...family.map(({ id }) => id), ...typos.flatMap(([typoIds]) => [...typoIds])];
    return [...new Set(ids)].slice(0, MAX_CANDIDATES);
  }

  const lookUpName = remembered((name: string) => {
    const exactIds = listExactMatches(name);
    const regionalIds = REGIONAL_NAMES.get(createLookupKey(name));
    return {
      usualId: exactIds.length === 1 ? exactIds[0] : undefined,
      candidates: regionalIds ?? (exactIds.length > 0 ? exactIds : listNearMatches(name)),
    };
  });

  function matchSpecies(name: string, position: Position | null): SpeciesMatch {
    const { usualId, candidates } = lookUpName(name);
    if (usualId && candidates.length === 1) return { speciesId: usualId };
    const localIds = candidates.filter((id) => position && isInRange(speciesById[id], position));
    const [onlyLocalId = null] = localIds.length === 1 ? localIds : [];
    if (usualId && (onlyLocalId === null || onlyLocalId === usualId)) return { speciesId: usualId };
    // "Catfish" may be a species that the guide lacks, so only a regional name gets a suggestion.
    return { candidates, suggestion: usualId ? onlyLocalId : null };
  }

  return {
    matchSpecies,
    findSpeciesId: (name: string): FishId | null => listExactMatches(name)[0] ?? null,
  };
}

export type SpeciesMatcher = ReturnType<typeof createSpeciesMatcher>;
