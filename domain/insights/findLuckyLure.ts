import type { AnalysisLog, AnalysisTrip } from '@/types/insights';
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
  subtractProportion,
  type Proportion,
} from '../statistics/fisherExactTest';

export const MIN_CATCH_COUNT = 20;
export const MIN_LURE_COUNT = 3;
/** A favourite stays on the line longer, which in a long log makes a small lead significant. */
const MIN_PATTERN_RATIO = 1.25;
/** Upper limits of the bands of hours per lure. */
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
  outcomesByStratum: Map<string, Proportion>;
}

/** A trip that records the lures fished. */
interface RecordedTrip {
  trip: AnalysisTrip;
  hasCatchByLure: Map<LureTotals, boolean>;
}

/** Lures are compared only on trips with the same target and a similar time per lure. */
function getStratumKey({ trip, hasCatchByLure }: RecordedTrip): string {
  const hoursPerLure = (trip.end - trip.start) / HOUR_MS / hasCatchByLure.size;
  return `${trip.targetSpeciesId} ${STRATUM_MAX_HOURS.find((maxHours) => hoursPerLure < maxHours)}`;
}

function addTrial(outcomesByStratum: Map<string, Proportion>, key: string, isSuccess: boolean) {
  const { successCount, trialCount } = outcomesByStratum.get(key) ?? {
    successCount: 0,
    trialCount: 0,
  };
  outcomesByStratum.set(key, {
    successCount: successCount + Number(isSuccess),
    trialCount: trialCount + 1,
  });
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
        outcomesByStratum: new Map(),
      };
      totalsByKey.set(key, totals);
    }
    return totals;
  }

  const recordedTrips = new Map<string | null, RecordedTrip>();
  await forEachWithProgress(trips, reportProgress, (trip) => {
    if (!trip.luresFished?.length) return;
    const hasCatchByLure = new Map(trip.luresFished.map((lure) => [getTotals(lure), false]));
    recordedTrips.set(trip.id, { trip, hasCatchByLure });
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
  const totalsByStratum = new Map<string, Proportion>();
  await forEachWithProgress([...recordedTrips.values()], reportProgress, (recordedTrip) => {
    const key = getStratumKey(recordedTrip);
    recordedTrip.hasCatchByLure.forEach((hasCatch, { outcomesByStratum }) => {
      addTrial(outcomesByStratum, key, hasCatch);
      addTrial(totalsByStratum, key, hasCatch);
    });
  });
  return {
    totalsByStratum,
    lures: [...totalsByKey.values()].sort((a, b) => b.fishCount - a.fishCount),
    unrecordedTripCount: trips.length - recordedTrips.size,
  };
}

/** Tests each lure against the rest. Of those that do at least as well, returns the one with the lowest p-value. */
function findStrongestLure(
  fishedLures: readonly LureTotals[],
  totalsByStratum: Map<string, Proportion>,
) {
  const total = poolProportions([...totalsByStratum.values()]);
  const [strongest] = fishedLures
    .flatMap(({ lure, outcomesByStratum }) => {
      const leader = poolProportions([...outcomesByStratum.values()]);
      const rest = subtractProportion(total, leader);
      if (getSuccessRate(leader) < getSuccessRate(rest)) return [];
      const strata = [...outcomesByStratum].map(([key, group]) => ({
        group,
        rest: subtractProportion(totalsByStratum.get(key) ?? group, group),
      }));
      return [{ lure, leader, rest, pValue: computeFisherMidPValue(strata) }];
    })
    .sort((a, b) => a.pValue - b.pValue || getSuccessRate(b.leader) - getSuccessRate(a.leader));
  return strongest;
}

export async function findLuckyLure(
  log: LureLog,
  reportProgress: ReportProgress,
): Promise<LuckyLureResult> {
  const { lures, totalsByStratum, unrecordedTripCount } = await sumByLure(log, reportProgress);
  const fishCount = sum(lures.map((totals) => totals.fishCount));
  const lureCount = lures.filter((totals) => totals.fishCount > 0).length;
  const [mostProductive, runnerUp] = lures;
  if (!mostProductive || !runnerUp || fishCount < MIN_CATCH_COUNT || lureCount < MIN_LURE_COUNT) {
    const unnamedFishCount = sum(log.catches.map(({ count }) => count)) - fishCount;
    return { status: 'belowGate', fishCount, lureCount, unnamedFishCount };
  }

  const recordedFishCount = sum(lures.map((totals) => totals.recordedFishCount));
  const fishedLures = lures.filter(({ outcomesByStratum }) => outcomesByStratum.size > 0);
  const strongest =
    recordedFishCount >= MIN_CATCH_COUNT && findStrongestLure(fishedLures, totalsByStratum);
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
