import MODEL from '@/assets/models/classifier.json';
import { modelAt } from '@/domain/bite/modelAt';
import type { FishId } from '@/types/guideIds';
import type { Position } from '@/types/measures';
import type { Species } from '@/types/species';
import { MODE_OF_WATER, type WaterKind, type WaterMode } from '@/types/water';
import { clamp, sum } from '@/utils/maths';

import { isSpeciesOfMode } from '../water/isSpeciesOfMode';

export interface PhotoFeatures {
  /** Calibrated log-likelihoods, in the order of the model's `speciesIds`. */
  logits: number[];
  /** Photos of similar fish have embeddings that point in similar directions. */
  embedding: number[];
}

/** The photo of a saved catch, whose species the angler has confirmed. */
export interface PhotoExample {
  speciesId: FishId;
  embedding: number[];
}

/** Where the fish was caught: a spot, only the type of water, or `null` if unknown. */
export type CatchOrigin = (Position & { water: WaterKind }) | WaterMode | null;

export interface Candidate {
  species: Species;
  /** From 0 to 1, given that the fish is one of the guide's. */
  confidence: number;
}

export const CANDIDATE_COUNT = 3;

/** A first candidate below this confidence reads "Not sure". */
export const MIN_CONFIDENCE = 0.6;

/** Prior weights. None is 0, because fish are stocked and ranges are coarse. */
const ORIGIN_WEIGHTS = { expected: 1, possible: 0.4, outOfRange: 0.04, wrongMode: 0.02 };

/** An example adds nothing at `minSimilarity` and `maxBonus` to the logit when it is identical. */
const EXAMPLE_WEIGHTING = { minSimilarity: 0.4, maxBonus: 4 };

function getOriginWeight(species: Species, origin: CatchOrigin): number {
  if (origin === null) return ORIGIN_WEIGHTS.expected;
  const mode = typeof origin === 'string' ? origin : MODE_OF_WATER[origin.water];
  if (!isSpeciesOfMode(species, mode)) return ORIGIN_WEIGHTS.wrongMode;
  if (typeof origin === 'string') return ORIGIN_WEIGHTS.expected;
  // A species without a bite model has no recorded range.
  if (species.model === null) return ORIGIN_WEIGHTS.possible;
  if (!modelAt(species, origin)) return ORIGIN_WEIGHTS.outOfRange;
  return species.waters.includes(origin.water) ? ORIGIN_WEIGHTS.expected : ORIGIN_WEIGHTS.possible;
}

function getCosineSimilarity(first: number[], second: number[]): number {
  const dotProduct = sum(first.map((value, index) => value * (second[index] ?? 0)));
  return dotProduct / (Math.hypot(...first) * Math.hypot(...second));
}

/** Only the most similar example counts, so a species does not win by having many. */
function getExampleBonus(embedding: number[], examples: readonly PhotoExample[]): number {
  const { minSimilarity, maxBonus } = EXAMPLE_WEIGHTING;
  const similarities = examples.map((example) => getCosineSimilarity(embedding, example.embedding));
  return maxBonus * clamp((Math.max(...similarities) - minSimilarity) / (1 - minSimilarity));
}

/** Returns the most likely of `allSpecies`, best first. */
export function rankSpecies(
  allSpecies: readonly Species[],
  { logits, embedding }: PhotoFeatures,
  origin: CatchOrigin = null,
  examples: readonly PhotoExample[] = [],
): Candidate[] {
  const maxLogit = Math.max(...logits);
  const weighted = allSpecies.map((species) => {
    const logit = logits[MODEL.speciesIds.indexOf(species.id)] ?? -Infinity;
    const ownExamples = examples.filter(({ speciesId }) => speciesId === species.id);
    const likelihood = Math.exp(logit - maxLogit + getExampleBonus(embedding, ownExamples));
    return { species, weight: likelihood * getOriginWeight(species, origin) };
  });
  const totalWeight = sum(weighted.map(({ weight }) => weight));
  return weighted
    .sort((first, second) => second.weight - first.weight)
    .slice(0, CANDIDATE_COUNT)
    .map(({ species, weight }) => ({ species, confidence: weight / totalWeight }));
}
