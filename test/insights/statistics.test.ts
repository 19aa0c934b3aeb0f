import { describe, expect, it } from 'vitest';

import { computeFisherMidPValue } from '@/domain/statistics/fisherExactTest';
import { fitRateModel } from '@/domain/statistics/fitRateModel';
import { computeAdjustedRanks, computeCriticalValue } from '@/domain/statistics/maxRankTest';
import { ignoreProgress } from '@/utils/progress';

const buildPair = ([groupSuccesses, groupTrials], [restSuccesses, restTrials]) => ({
  group: { successCount: groupSuccesses, trialCount: groupTrials },
  rest: { successCount: restSuccesses, trialCount: restTrials },
});

const listIndexes = (length) => Array.from({ length }, (_, index) => index);

const buildComparison = (length, isInFirstGroup) => ({
  firstIndexes: listIndexes(length).filter(isInFirstGroup),
  secondIndexes: listIndexes(length).filter((index) => !isInFirstGroup(index)),
});

describe('computeFisherMidPValue', () => {
  it('matches the hypergeometric probabilities of a four-by-four table', () => {
    expect(computeFisherMidPValue([buildPair([3, 4], [1, 4])])).toBeCloseTo((16 / 2 + 1) / 70, 10);
  });

  it('finds no difference when the rates are equal within each stratum', () => {
    const strata = [buildPair([80, 100], [8, 10]), buildPair([2, 10], [20, 100])];
    expect(computeFisherMidPValue(strata)).toBeCloseTo(0.5, 1);
  });

  it('agrees with the normal approximation for large counts', () => {
    // z = 2.0
    expect(computeFisherMidPValue([buildPair([2550, 5000], [2450, 5000])])).toBeCloseTo(0.0228, 3);
  });
});

describe('computeAdjustedRanks', () => {
  it('gives tied outcomes the same rank', () => {
    expect([...computeAdjustedRanks([0, 5, 0, 5], [1, 1, 1, 1])]).toEqual([-1, 1, -1, 1]);
  });

  it('leaves no variation if the covariate explains the order of the outcomes', () => {
    expect([...computeAdjustedRanks([1, 2, 9], [10, 20, 30])]).toEqual([0, 0, 0]);
  });
});

describe('computeCriticalValue', () => {
  it.each([128, 256])(
    'corrects for six independent comparisons of %i observations',
    async (length) => {
      const ranks = computeAdjustedRanks(listIndexes(length), new Array(length).fill(1));
      const comparisons = listIndexes(6).map((bit) =>
        buildComparison(length, (index) => (index >> bit) & 1),
      );
      const criticalValue = await computeCriticalValue(ranks, comparisons, ignoreProgress);
      expect(Math.abs(criticalValue - 2.63)).toBeLessThan(0.15);
    },
  );
});

describe('fitRateModel', () => {
  it('attributes an effect to its cause and not to a correlated term', async () => {
    const isCause = (index) => index < 500;
    const isCorrelate = (index) => index < 400 || index >= 900;
    const observations = listIndexes(1000).map((index) => ({
      count: isCause(index) ? 6 : 2,
      exposure: 2,
    }));
    const terms = [isCause, isCorrelate].map((isInFirstGroup) => ({
      ...buildComparison(1000, isInFirstGroup),
      prior: { mean: 0, deviation: 1 },
    }));

    const fittedTerms = await fitRateModel(observations, terms, ignoreProgress);

    expect(fittedTerms.map(({ posterior }) => Math.exp(posterior.mean))).toEqual([
      expect.closeTo(3, 1),
      expect.closeTo(1, 1),
    ]);
  });
});
