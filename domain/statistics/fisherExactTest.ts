export const SIGNIFICANCE_LEVEL = 0.05;
/** Outcomes less likely than this are dropped, which keeps the convolution of large strata short. */
const NEGLIGIBLE_PROBABILITY = 1e-12;

export interface Proportion {
  successCount: number;
  trialCount: number;
}

export interface ProportionPair {
  group: Proportion;
  rest: Proportion;
}

/** `probabilities[index]` is the probability of `minCount + index` successes. */
interface CountDistribution {
  minCount: number;
  probabilities: number[];
}

/** Returns 0 for a proportion without trials. */
export function getSuccessRate({ successCount, trialCount }: Proportion): number {
  return trialCount === 0 ? 0 : successCount / trialCount;
}

export function poolProportions(proportions: readonly Proportion[]): Proportion {
  return proportions.reduce(
    (total, { successCount, trialCount }) => ({
      successCount: total.successCount + successCount,
      trialCount: total.trialCount + trialCount,
    }),
    { successCount: 0, trialCount: 0 },
  );
}

export function subtractProportion(total: Proportion, part: Proportion): Proportion {
  return {
    successCount: total.successCount - part.successCount,
    trialCount: total.trialCount - part.trialCount,
  };
}

const logFactorials = [0];

function getLogFactorial(value: number): number {
  for (let next = logFactorials.length; next <= value; next++) {
    logFactorials.push((logFactorials[next - 1] ?? NaN) + Math.log(next));
  }
  return logFactorials[value] ?? NaN;
}

function getLogBinomial(setSize: number, subsetSize: number): number {
  return (
    getLogFactorial(setSize) - getLogFactorial(subsetSize) - getLogFactorial(setSize - subsetSize)
  );
}

/** Returns the hypergeometric distribution of the group's successes if both rates are equal. */
function getNullDistribution({ group, rest }: ProportionPair): CountDistribution {
  const total = poolProportions([group, rest]);
  const logTableCount = getLogBinomial(total.trialCount, total.successCount);
  const maxCount = Math.min(group.trialCount, total.successCount);
  const probabilities: number[] = [];
  let minCount = Math.max(0, total.successCount - rest.trialCount);
  for (let count = minCount; count <= maxCount; count++) {
    const probability = Math.exp(
      getLogBinomial(group.trialCount, count) +
        getLogBinomial(rest.trialCount, total.successCount - count) -
        logTableCount,
    );
    if (probability > NEGLIGIBLE_PROBABILITY) probabilities.push(probability);
    else if (probabilities.length === 0) minCount += 1;
    else break;
  }
  return { minCount, probabilities };
}

function convolveDistributions(first: CountDistribution, second: CountDistribution) {
  const length = first.probabilities.length + second.probabilities.length - 1;
  const probabilities = new Array<number>(length).fill(0);
  first.probabilities.forEach((firstProbability, firstIndex) => {
    second.probabilities.forEach((secondProbability, secondIndex) => {
      const index = firstIndex + secondIndex;
      probabilities[index] = (probabilities[index] ?? 0) + firstProbability * secondProbability;
    });
  });
  return { minCount: first.minCount + second.minCount, probabilities };
}

/**
 * Fisher's exact test that `group` has a higher rate than `rest`, compared within each of `strata`.
 * Returns the one-sided mid-p value, which counts half the probability of the observed outcome.
 */
export function computeFisherMidPValue(strata: readonly ProportionPair[]): number {
  const observedCount = poolProportions(strata.map(({ group }) => group)).successCount;
  const { minCount, probabilities } = strata
    .map(getNullDistribution)
    .reduce(convolveDistributions, { minCount: 0, probabilities: [1] });
  return probabilities.reduce((pValue, probability, index) => {
    const count = minCount + index;
    if (count < observedCount) return pValue;
    return pValue + (count === observedCount ? probability / 2 : probability);
  }, 0);
}
