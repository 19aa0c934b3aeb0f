import type { FishText } from '@/types/fishGuide';
import type { FishId } from '@/types/guideIds';
import type { Prose } from '@/types/prose';
import { keysOf } from '@/utils/keysOf';

export interface Distinction {
  pair: [FishId, FishId];
  text: Prose;
}

/**
 * Returns how to tell the candidates from each other, where the guide says so, followed by how to
 * tell the first candidate from its remaining look-alikes.
 */
export function listDistinctions(
  candidateIds: readonly FishId[],
  texts: Record<FishId, Pick<FishText, 'lookAlikes'>>,
): Distinction[] {
  const [bestId] = candidateIds;
  if (!bestId) return [];
  const pairs = candidateIds.flatMap((first, index) =>
    candidateIds.slice(index + 1).map((second): Distinction['pair'] => [first, second]),
  );
  for (const lookAlikeId of keysOf(texts[bestId].lookAlikes)) {
    if (!candidateIds.includes(lookAlikeId)) pairs.push([bestId, lookAlikeId]);
  }
  return pairs.flatMap((pair) => {
    const [first, second] = pair;
    const text = texts[first].lookAlikes[second] ?? texts[second].lookAlikes[first];
    return text ? { pair, text } : [];
  });
}
