// Each function runs the app's analysis on `logCount` simulated logs and returns a share of them.
import { createSampler, type Sampler } from '@/dev/sampleData/createSampler';
import { CONDITION_BANDS, type Condition } from '@/domain/insights/conditions';
import { findLuckyLure } from '@/domain/insights/findLuckyLure';
import { findPatterns } from '@/domain/insights/findPatterns';
import { ignoreProgress } from '@/utils/progress';

import { createSimulatedLure, SIMULATED_MODEL, simulateLog } from './simulateLog';

const NO_EFFECT_TRIP_COUNTS = [10, 30, 60];
const NO_EFFECT_CATCH_COUNTS = [20, 60, 150];
const NO_EFFECT_LURE_COUNTS = [3, 5, 8];
/** The conditions that put every trip on a lake in one of their bands. */
const PLANTED_CONDITIONS: Condition[] = [
  'twilight',
  'temperature',
  'wind',
  'cloud',
  'pressure',
  'moon',
];
const DEFAULT_LURE_COUNT = 5;

export interface SimulationOptions {
  seed: number;
  logCount: number;
  fishPerHour: number;
}

async function measureShare(
  { seed, logCount }: SimulationOptions,
  runTrial: (sampler: Sampler) => Promise<boolean>,
): Promise<number> {
  const sampler = createSampler(seed);
  let positiveCount = 0;
  for (let index = 0; index < logCount; index++) {
    if (await runTrial(sampler)) positiveCount += 1;
  }
  return positiveCount / logCount;
}

/** Logs without any real effect in which some condition is called a pattern. */
export function measureFalsePatterns(options: SimulationOptions) {
  return measureShare(options, async (sampler) => {
    const log = simulateLog(sampler, {
      size: { tripCount: sampler.drawItem(NO_EFFECT_TRIP_COUNTS) },
      lureCount: DEFAULT_LURE_COUNT,
      fishPerHour: options.fishPerHour,
    });
    const patterns = await findPatterns(log, SIMULATED_MODEL, ignoreProgress);
    return patterns.findings.some(({ isPattern }) => isPattern);
  });
}

/** Logs of equally good lures in which one is called a pattern. */
export function measureFalseLuckyLures(options: SimulationOptions) {
  return measureShare(options, async (sampler) => {
    const log = simulateLog(sampler, {
      size: { catchCount: sampler.drawItem(NO_EFFECT_CATCH_COUNTS) },
      lureCount: sampler.drawItem(NO_EFFECT_LURE_COUNTS),
      fishPerHour: options.fishPerHour,
    });
    const luckyLure = await findLuckyLure(log, ignoreProgress);
    return luckyLure.status === 'pattern';
  });
}

/** Logs of 60 trips in which the condition that triples the catch is called a pattern. */
export function measureFoundPatterns(options: SimulationOptions) {
  return measureShare(options, async (sampler) => {
    const effectiveCondition = sampler.drawItem(PLANTED_CONDITIONS);
    const log = simulateLog(sampler, {
      size: { tripCount: 60 },
      lureCount: DEFAULT_LURE_COUNT,
      effectiveCondition,
      fishPerHour: options.fishPerHour,
    });
    const patterns = await findPatterns(log, SIMULATED_MODEL, ignoreProgress);
    const [effectiveBand] = CONDITION_BANDS[effectiveCondition];
    return patterns.findings.some(
      ({ isPattern, better }) => isPattern && better.band === effectiveBand,
    );
  });
}

/** Logs of 150 catches in which the lure that is three times as good is named and called a pattern. */
export function measureFoundLuckyLures(options: SimulationOptions) {
  return measureShare(options, async (sampler) => {
    const effectiveLureIndex = Math.floor(sampler.drawNumber([0, DEFAULT_LURE_COUNT]));
    const log = simulateLog(sampler, {
      size: { catchCount: 150 },
      lureCount: DEFAULT_LURE_COUNT,
      effectiveLureIndex,
      fishPerHour: options.fishPerHour,
    });
    const luckyLure = await findLuckyLure(log, ignoreProgress);
    return (
      luckyLure.status === 'pattern' &&
      luckyLure.lure.name === createSimulatedLure(effectiveLureIndex).name
    );
  });
}
