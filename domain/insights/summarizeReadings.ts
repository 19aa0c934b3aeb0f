import type { AnalysisCatch } from '@/types/insights';
import type { Span } from '@/types/measures';
import type { ConditionsSnapshot } from '@/types/records';
import { keysOf } from '@/utils/keysOf';
import { forEachWithProgress, type ReportProgress } from '@/utils/progress';

import { isEstimate } from '../water/waterTemperature';

const READERS = {
  wind: ({ windMs }) => windMs,
  pressure: ({ pressureHpa }) => pressureHpa,
  air: ({ airTempC }) => airTempC,
  water: ({ waterTempC }) => waterTempC,
  cloud: ({ cloudPct }) => cloudPct,
  /** The illuminated percentage. */
  moon: ({ moonPhase }) => Math.round(50 * (1 - Math.cos(2 * Math.PI * moonPhase))),
} satisfies Record<string, (conditions: ConditionsSnapshot) => number | null>;
export type Reading = keyof typeof READERS;

export interface ReadingSummary {
  reading: Reading;
  /** Log entries with this reading. An entry of several fish counts once. */
  catchCount: number;
  median: number;
  interquartileRange: Span;
  includesEstimates: boolean;
}

function findValueAtRank(
  sortedFrequencies: [value: number, count: number][],
  rank: number,
): number {
  let cumulativeCount = 0;
  for (const [value, count] of sortedFrequencies) {
    cumulativeCount += count;
    if (cumulativeCount >= rank) return value;
  }
  throw new RangeError(`rank ${rank} exceeds the observation count ${cumulativeCount}.`);
}

/** Summarizes each reading that at least one of `catches` has. */
export async function summarizeReadings(
  catches: readonly AnalysisCatch[],
  reportProgress: ReportProgress,
): Promise<ReadingSummary[]> {
  const hasEstimatedWater = catches.some(
    ({ conditions }) => conditions?.waterTempOrigin && isEstimate(conditions.waterTempOrigin),
  );
  const summaries: ReadingSummary[] = [];
  for (const reading of keysOf(READERS)) {
    const readValue = READERS[reading];
    // Readings are rounded, so a frequency table stays small where a sort of all values would block.
    const countByValue = new Map<number, number>();
    let catchCount = 0;
    await forEachWithProgress(catches, reportProgress, ({ conditions }) => {
      const value = conditions && readValue(conditions);
      if (value === null) return;
      countByValue.set(value, (countByValue.get(value) ?? 0) + 1);
      catchCount += 1;
    });
    if (catchCount === 0) continue;
    const frequencies = [...countByValue].sort((a, b) => a[0] - b[0]);
    const getQuantile = (fraction: number) => findValueAtRank(frequencies, fraction * catchCount);
    summaries.push({
      reading,
      catchCount,
      median: getQuantile(0.5),
      interquartileRange: [getQuantile(0.25), getQuantile(0.75)],
      includesEstimates: reading === 'water' && hasEstimatedWater,
    });
  }
  return summaries;
}
