import type { AnalysisLog } from '@/types/insights';
import type { LureUse } from '@/types/records';
import { sum } from '@/utils/maths';
import { forEachWithProgress, type ReportProgress } from '@/utils/progress';
import { HOUR_MS } from '@/utils/time';

import { getLureKey } from '../log/countFishByLure';
import { findInBox, fromBox } from '../lures/lureUse';
import {
  computeFisherMidPValue,
  getSuccessRate,
  poolProportions,
  SIGNIFICANCE_LEVEL,
  type Proportion,
} from '../statistics/fisherExactTest';

export const MIN_CATCH_COUNT = 20;
export const MIN_LURE_COUNT = 3;
/** A favourite stays on the line longer, which in a long log makes a small lead significant. */
const MIN_PATTERN_RATIO = 1.25;
/** Lures are compared within strata of a trip's hours per lure, since more time gives more fish. */
const STRATUM_MAX_HOURS = [1, 2, 4, Infinity];

export interface BelowGateResult {
  status: 'belowGate';
  /** Fish whose lure is named. */
  fishCount: number;
  /** Lures that caught a fish. */
  lureCount: number;
  unnamedFishCount: number;
}

/** Too few trips record the lures fished, so the leader is the lure with the most fish. */
export interface UntestedResult {
  status: 'untested';
  lure: LureUse;
  fishCount: number;
  leaderFishCount: number;
  runnerUpFishCount: number;
  recordedFishCount: number;
}

/** A trial is one lure on one trip, and a success is at least one fish on it. */
export interface TestedResult {
  status: 'pattern' | 'chance';
  lure: LureUse;
  leader: Proportion;
  rest: Proportion;
  testedLureCount: number;
  unrecordedTripCount: number;
}

export type LuckyLureResult = BelowGateResult | UntestedResult | TestedResult;

type LureLog = Pick<AnalysisLog, 'trips' | 'catches' | 'boxLures'>;

/** Except for `fishCount`, the fields cover only trips that record the lures fished. */
interface LureTotals {
  lure: LureUse;
  fishCount: number;
  recordedFishCount: number;
  strata: Proportion[];
}

/** A trip that records the lures fished. */
interface RecordedTrip {
  hours: number;
  hasCatchByLure: Map<LureTotals, boolean>;
}

async function sumByLure({ trips, catches, boxLures }: LureLog, reportProgress: ReportProgress) {
  const totalsByKey = new Map<string, LureTotals>();
  // `getLureKey` normalizes every name in the box, so it is called once per distinct spelling.
  const keyBySpelling = new Map<string, string>();

  function getTotals(lure: LureUse): LureTotals {
    const spelling = `${lure.boxId}|${lure.stockId}|${lure.name}`;
    const key = keyBySpelling.get(spelling) ?? getLureKey(lure, boxLures);
    keyBySpelling.set(spelling, key);
    let totals = totalsByKey.get(key);
    if (!totals) {
      const boxLure = findInBox(lure, boxLures);
      totals = {
        lure: boxLure ? fromBox(boxLure) : lure,
        fishCount: 0,
        recordedFishCount: 0,
        strata: STRATUM_MAX_HOURS.map(() => ({ successCount: 0, trialCount: 0 })),
      };
      totalsByKey.set(key, totals);
    }
    return totals;
  }

  const recordedTrips = new Map<string | null, RecordedTrip>();
  await forEachWithProgress(trips, reportProgress, ({ id, start, end, luresFished }) => {
    if (!luresFished?.length) return;
    const hasCatchByLure = new Map(luresFished.map((lure) => [getTotals(lure), false]));
    recordedTrips.set(id, { hours: (end - start) / HOUR_MS, hasCatchByLure });
  });
  await forEachWithProgress(catches, reportProgress, ({ tripId, lure, count }) => {
    if (!lure) return;
    const totals = getTotals(lure);
    totals.fishCount += count;
    const trip = recordedTrips.get(tripId);
    if (!trip) return;
    totals.recordedFishCount += count;
    trip.hasCatchByLure.set(totals, true);
  });
  await forEachWithProgress([...recordedTrips.values()], reportProgress, (trip) => {
    const hoursPerLure = trip.hours / trip.hasCatchByLure.size;
    const stratumIndex = STRATUM_MAX_HOURS.findIndex((maxHours) => hoursPerLure < maxHours);
    trip.hasCatchByLure.forEach((hasCatch, { strata }) => {
      const stratum = strata[stratumIndex];
      if (!stratum) return;
      stratum.trialCount += 1;
      if (hasCatch) stratum.successCount += 1;
    });
  });
  return {
    lures: [...totalsByKey.values()].sort((a, b) => b.fishCount - a.fishCount),
    unrecordedTripCount: trips.length - recordedTrips.size,
  };
}

/** Tests each lure against the rest. Of those that do at least as well, returns the one with the lowest p-value. */
function findStrongestLure(fishedLures: readonly LureTotals[]) {
  const stratumTotals = STRATUM_MAX_HOURS.map((_, index) =>
    poolProportions(fishedLures.flatMap(({ strata }) => strata[index] ?? [])),
  );
  const [strongest] = fishedLures
    .map(({ lure, strata }) => {
      const pairs = strata.map((group, index) => {
        const total = stratumTotals[index] ?? group;
        const successCount = total.successCount - group.successCount;
        return { group, rest: { successCount, trialCount: total.trialCount - group.trialCount } };
      });
      const rest = poolProportions(pairs.map((pair) => pair.rest));
      return { lure, leader: poolProportions(strata), rest, pairs };
    })
    .filter(({ leader, rest }) => getSuccessRate(leader) >= getSuccessRate(rest))
    .map(({ pairs, ...candidate }) => ({ ...candidate, pValue: computeFisherMidPValue(pairs) }))
    .sort((a, b) => a.pValue - b.pValue || getSuccessRate(b.leader) - getSuccessRate(a.leader));
  return strongest;
}

export async function findLuckyLure(
  log: LureLog,
  reportProgress: ReportProgress,
): Promise<LuckyLureResult> {
  const { lures, unrecordedTripCount } = await sumByLure(log, reportProgress);
  const fishCount = sum(lures.map((totals) => totals.fishCount));
  const lureCount = lures.filter((totals) => totals.fishCount > 0).length;
  const [mostProductive, runnerUp] = lures;
  if (!mostProductive || !runnerUp || fishCount < MIN_CATCH_COUNT || lureCount < MIN_LURE_COUNT) {
    const unnamedFishCount = sum(log.catches.map(({ count }) => count)) - fishCount;
    return { status: 'belowGate', fishCount, lureCount, unnamedFishCount };
  }

  const recordedFishCount = sum(lures.map((totals) => totals.recordedFishCount));
  const fishedLures = lures.filter(({ strata }) => poolProportions(strata).trialCount > 0);
  const strongest = recordedFishCount >= MIN_CATCH_COUNT && findStrongestLure(fishedLures);
  if (!strongest) {
    return {
      status: 'untested',
      lure: mostProductive.lure,
      fishCount,
      leaderFishCount: mostProductive.fishCount,
      runnerUpFishCount: runnerUp.fishCount,
      recordedFishCount,
    };
  }

  const { pValue, ...comparison } = strongest;
  // Picking the best of several lures is one test per lure (Bonferroni correction).
  const isSignificant = pValue * fishedLures.length < SIGNIFICANCE_LEVEL;
  const hasClearLead =
    getSuccessRate(comparison.leader) >= MIN_PATTERN_RATIO * getSuccessRate(comparison.rest);
  return {
    status: isSignificant && hasClearLead ? 'pattern' : 'chance',
    ...comparison,
    testedLureCount: fishedLures.length,
    unrecordedTripCount,
  };
}
