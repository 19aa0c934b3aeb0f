import type { CatchFields } from '@/types/records';
import { sum } from '@/utils/maths';

export interface CatchTotals {
  /** An entry counts for as many fish as it holds. */
  fishCount: number;
  /** `null` if no catch has the measure. */
  maxLengthCm: number | null;
  maxWeightKg: number | null;
}

function findMaximum(values: (number | null)[]): number | null {
  const measured = values.filter((value) => value !== null);
  return measured.length > 0 ? Math.max(...measured) : null;
}

export function summarizeCatches(catches: readonly CatchFields[]): CatchTotals {
  return {
    fishCount: sum(catches.map(({ count }) => count)),
    maxLengthCm: findMaximum(catches.map(({ lengthCm }) => lengthCm)),
    maxWeightKg: findMaximum(catches.map(({ weightKg }) => weightKg)),
  };
}
