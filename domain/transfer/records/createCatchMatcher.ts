import type { Catch, CatchFields } from '@/types/records';
import { createMultimap } from '@/utils/createMultimap';
import { forEachWithProgress, type ReportProgress } from '@/utils/progress';
import { MINUTE_MS } from '@/utils/time';

import type { ImportedCatch } from './buildRecords';

/** Allows for a value that was rounded after a conversion between units. */
const MEASURE_TOLERANCE = 0.005;

export type CatchMatch =
  /** The catch is already saved. */
  | { relation: 'duplicate'; saved: Catch }
  /** The catch is saved as a mere mention in a trip's row, and the file has its details. */
  | { relation: 'details'; saved: Catch }
  | { relation: 'new' };

export function getSpeciesKey({ speciesId, speciesName }: CatchFields): string {
  return speciesId ?? speciesName?.toLowerCase() ?? '';
}

/** Whether a catch has only what a trip's row can give: species, count and time. */
export function isMention(fish: CatchFields): boolean {
  const { lengthCm, weightKg, lure, depthM, retrieve, fate, photoKey, position } = fish;
  const details = [lengthCm, weightKg, lure, depthM, retrieve, fate, photoKey, position];
  return fish.tripId !== null && fish.notes === '' && details.every((detail) => detail === null);
}

function isSameMeasure(first: number | null, second: number | null): boolean {
  if (first === null || second === null) return first === second;
  return Math.abs(first - second) <= MEASURE_TOLERANCE * first;
}

function isSameFish(first: CatchFields, second: CatchFields): boolean {
  return (
    first.count === second.count &&
    isSameMeasure(first.lengthCm, second.lengthCm) &&
    isSameMeasure(first.weightKg, second.weightKg)
  );
}

/**
 * Returns a function that finds the saved catch that an imported one repeats: by id, or else by
 * species, minute and size. A saved catch matches once, so two identical rows remain two fish.
 */
export async function createCatchMatcher(
  importedCatches: ImportedCatch[],
  savedCatches: Catch[],
  reportProgress: ReportProgress,
) {
  const importedIds = new Set(importedCatches.map(({ id }) => id));
  const savedById = new Map<string, Catch>();
  const listByKey = createMultimap<string, Catch>();
  const listUnmatched = (fish: CatchFields) =>
    listByKey(`${getSpeciesKey(fish)}|${Math.floor(fish.caughtAt / MINUTE_MS)}`);
  await forEachWithProgress(savedCatches, reportProgress, (saved) => {
    if (importedIds.has(saved.id)) savedById.set(saved.id, saved);
    else listUnmatched(saved).push(saved);
  });

  function takeUnmatched(fields: CatchFields, predicate: (saved: Catch) => boolean) {
    const candidates = listUnmatched(fields);
    const index = candidates.findIndex(predicate);
    return index < 0 ? undefined : candidates.splice(index, 1)[0];
  }

  return function matchCatch({ id, fields, origin, isExported }: ImportedCatch): CatchMatch {
    const duplicate =
      savedById.get(id) ??
      takeUnmatched(fields, (saved) => origin === 'listed' || isSameFish(saved, fields));
    if (duplicate) {
      const addsDetails =
        !isExported &&
        duplicate.id !== id &&
        isMention(duplicate) &&
        !isMention({ ...fields, tripId: duplicate.tripId });
      return { relation: addsDetails ? 'details' : 'duplicate', saved: duplicate };
    }
    const mention =
      origin === 'row' &&
      !isExported &&
      takeUnmatched(fields, (saved) => saved.count === 1 && isMention(saved));
    return mention ? { relation: 'details', saved: mention } : { relation: 'new' };
  };
}
