// Negative binomial regression with a log link, an exposure offset and a normal prior on each
// coefficient. It is fitted to the posterior mode by Newton steps on one coefficient at a time.
import type { Span } from '@/types/measures';
import { clamp, sum } from '@/utils/maths';
import type { ReportProgress } from '@/utils/progress';

import type { Comparison } from './maxRankTest';

const MAX_ITERATION_COUNT = 50;
const CONVERGENCE_TOLERANCE = 0.002;
/** Newton's method can overshoot far from the mode. */
const MAX_STEP = 1;
/** A small sample can understate or overstate the dispersion by far. */
const DISPERSION_LIMITS: Span = [0.2, 3];
const INTERCEPT_PRIOR_DEVIATION = 3;

export interface RateObservation {
  count: number;
  exposure: number;
}

export interface NormalDistribution {
  mean: number;
  deviation: number;
}

/** The coefficient of a term is the log of its first group's rate over its second group's. */
export interface ModelTerm extends Comparison {
  prior: NormalDistribution;
}

interface Coefficient {
  predictors: Float64Array;
  prior: NormalDistribution;
  posterior: NormalDistribution;
}

/** Centred, so that an observation in neither group has the value 0 and no effect on the term. */
function encodePredictors({ firstIndexes, secondIndexes }: Comparison, length: number) {
  const firstFraction = firstIndexes.length / (firstIndexes.length + secondIndexes.length);
  const predictors = new Float64Array(length);
  for (const index of firstIndexes) predictors[index] = 1 - firstFraction;
  for (const index of secondIndexes) predictors[index] = -firstFraction;
  return predictors;
}

/** Estimates `dispersion` in `variance = mean + dispersion × mean²` by the method of moments. */
function estimateDispersion(observations: readonly RateObservation[], meanRate: number): number {
  const excessVariance = sum(
    observations.map(({ count, exposure }) => (count - meanRate * exposure) ** 2 - count),
  );
  const squaredMeans = sum(observations.map(({ exposure }) => (meanRate * exposure) ** 2));
  return clamp(excessVariance / squaredMeans, ...DISPERSION_LIMITS);
}

/** Returns each of `terms` with its posterior, whose deviation is conditional on the other terms. */
export async function fitRateModel<Term extends ModelTerm>(
  observations: readonly RateObservation[],
  terms: readonly Term[],
  reportProgress: ReportProgress,
): Promise<(Term & { posterior: NormalDistribution })[]> {
  const counts = observations.map(({ count }) => count);
  // Half a count keeps the rate positive when every count is 0.
  const meanRate = Math.max(0.5, sum(counts)) / sum(observations.map(({ exposure }) => exposure));
  const dispersion = estimateDispersion(observations, meanRate);
  const expectedCounts = Float64Array.from(observations.map(({ exposure }) => meanRate * exposure));

  /** Updates `coefficient` and `expectedCounts`, and returns the size of the step. */
  function takeNewtonStep(coefficient: Coefficient): number {
    const { predictors, prior, posterior } = coefficient;
    let precision = 1 / prior.deviation ** 2;
    let gradient = (prior.mean - posterior.mean) * precision;
    for (let index = 0; index < counts.length; index++) {
      const predictor = predictors[index] ?? 0;
      const expectedCount = expectedCounts[index] ?? 0;
      const weight = predictor / (1 + dispersion * expectedCount);
      gradient += weight * ((counts[index] ?? 0) - expectedCount);
      precision += weight * predictor * expectedCount;
    }
    const step = clamp(gradient / precision, -MAX_STEP, MAX_STEP);
    coefficient.posterior = { mean: posterior.mean + step, deviation: 1 / Math.sqrt(precision) };
    for (let index = 0; index < counts.length; index++) {
      expectedCounts[index] =
        (expectedCounts[index] ?? 0) * Math.exp(step * (predictors[index] ?? 0));
    }
    return Math.abs(step);
  }

  const initialEstimate = { mean: 0, deviation: INTERCEPT_PRIOR_DEVIATION };
  const intercept: Coefficient = {
    predictors: new Float64Array(counts.length).fill(1),
    prior: initialEstimate,
    posterior: initialEstimate,
  };
  const coefficients = terms.map((term) => ({
    term,
    predictors: encodePredictors(term, counts.length),
    prior: term.prior,
    posterior: initialEstimate,
  }));
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    await reportProgress(iteration / MAX_ITERATION_COUNT);
    const stepSizes = [intercept, ...coefficients].map(takeNewtonStep);
    if (Math.max(...stepSizes) < CONVERGENCE_TOLERANCE) break;
  }
  return coefficients.map(({ term, posterior }) => ({ ...term, posterior }));
}
