import { mean } from '@/utils/maths';
import { percentile } from '@/utils/percentile';
import type { ReportProgress } from '@/utils/progress';
import { seededRandom } from '@/utils/seededRandom';

import { SIGNIFICANCE_LEVEL } from './fisherExactTest';

const PERMUTATION_COUNT = 999;
const PERMUTATIONS_PER_REPORT = 50;
/** Fixed, so that the same data always gives the same result. */
const PERMUTATION_SEED = 1;
/** Smaller differences are floating-point error, such as between statistics that tie. */
const ROUNDING_TOLERANCE = 1e-9;
/** Larger samples use the normal limit of the permutation distribution. */
const MAX_PERMUTED_SAMPLE_SIZE = 200;
/** Two-sided normal quantiles at `SIGNIFICANCE_LEVEL` divided by 1 to 8 comparisons. */
const BONFERRONI_CRITICAL_VALUES = [1.96, 2.241, 2.394, 2.498, 2.576, 2.638, 2.69, 2.734];

/** Two disjoint, non-empty groups of observations, as indexes into the outcomes. */
export interface Comparison {
  firstIndexes: readonly number[];
  secondIndexes: readonly number[];
}

/** Returns the ranks of `values`, centred on 0. Ties share their mean rank. */
function computeCentredRanks(values: readonly number[]): number[] {
  const sorted = Float64Array.from(values).sort();
  const rankByValue = new Map<number, number>();
  let tieStartIndex = 0;
  sorted.forEach((value, index) => {
    if (value === sorted[index + 1]) return;
    rankByValue.set(value, (tieStartIndex + index - (values.length - 1)) / 2);
    tieStartIndex = index + 1;
  });
  return values.map((value) => rankByValue.get(value) ?? 0);
}

function getMeanProduct(first: readonly number[], second: readonly number[]): number {
  return mean(first.map((value, index) => value * (second[index] ?? 0)));
}

/** Returns the ranks of `outcomes` without their linear trend in `covariates`, with mean 0 and variance 1. */
export function computeAdjustedRanks(
  outcomes: readonly number[],
  covariates: readonly number[],
): Float64Array {
  const ranks = computeCentredRanks(outcomes);
  const covariateRanks = computeCentredRanks(covariates);
  const covariateVariance = getMeanProduct(covariateRanks, covariateRanks);
  const slope =
    covariateVariance === 0 ? 0 : getMeanProduct(ranks, covariateRanks) / covariateVariance;
  const residuals = ranks.map((rank, index) => rank - slope * (covariateRanks[index] ?? 0));
  const deviation = Math.sqrt(getMeanProduct(residuals, residuals));
  if (deviation < ROUNDING_TOLERANCE) return new Float64Array(outcomes.length);
  return Float64Array.from(residuals.map((residual) => residual / deviation));
}

function getGroupMean(ranks: Float64Array, indexes: readonly number[]): number {
  let total = 0;
  // An indexed loop, because this runs for every permutation in an interpreter.
  for (let offset = 0; offset < indexes.length; offset++) total += ranks[indexes[offset] ?? 0] ?? 0;
  return total / indexes.length;
}

/** Returns the difference in mean rank as a z-score. It is positive if the first group ranks higher. */
export function computeRankStatistic(
  ranks: Float64Array,
  { firstIndexes, secondIndexes }: Comparison,
): number {
  const difference = getGroupMean(ranks, firstIndexes) - getGroupMean(ranks, secondIndexes);
  return difference / Math.sqrt(1 / firstIndexes.length + 1 / secondIndexes.length);
}

function shuffleInPlace(values: Float64Array, random: () => number): void {
  for (let index = values.length - 1; index > 0; index--) {
    const otherIndex = Math.floor(random() * (index + 1));
    const value = values[index] ?? 0;
    values[index] = values[otherIndex] ?? 0;
    values[otherIndex] = value;
  }
}

/**
 * Returns the value that the absolute statistic of a comparison must exceed to be significant. With
 * no real effect, the largest of all `comparisons` exceeds it with probability `SIGNIFICANCE_LEVEL`.
 */
export async function computeCriticalValue(
  ranks: Float64Array,
  comparisons: readonly Comparison[],
  reportProgress: ReportProgress,
): Promise<number> {
  if (comparisons.length === 0) return Infinity;
  if (ranks.length > MAX_PERMUTED_SAMPLE_SIZE) {
    const criticalValue = BONFERRONI_CRITICAL_VALUES[comparisons.length - 1];
    if (criticalValue !== undefined) return criticalValue;
    throw new RangeError(
      `comparisons.length is ${comparisons.length}, expected at most ${BONFERRONI_CRITICAL_VALUES.length}.`,
    );
  }

  const random = seededRandom(PERMUTATION_SEED);
  const shuffledRanks = ranks.slice();
  const maxStatistics: number[] = [];
  for (let index = 0; index < PERMUTATION_COUNT; index++) {
    if (index % PERMUTATIONS_PER_REPORT === 0) await reportProgress(index / PERMUTATION_COUNT);
    shuffleInPlace(shuffledRanks, random);
    let maxStatistic = 0;
    for (const comparison of comparisons) {
      maxStatistic = Math.max(
        maxStatistic,
        Math.abs(computeRankStatistic(shuffledRanks, comparison)),
      );
    }
    maxStatistics.push(maxStatistic);
  }
  return percentile(maxStatistics, 1 - SIGNIFICANCE_LEVEL) + ROUNDING_TOLERANCE;
}
