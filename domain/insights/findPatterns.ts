import type { BiteModel } from '@/types/bite';
import type { AnalysisLog } from '@/types/insights';
import type { Span } from '@/types/measures';
import { keysOf } from '@/utils/keysOf';
import { sum } from '@/utils/maths';
import { forEachWithProgress, type ReportProgress } from '@/utils/progress';
import { HOUR_MS } from '@/utils/time';

import {
  fitRateModel,
  type ModelTerm,
  type NormalDistribution,
  type RateObservation,
} from '../statistics/fitRateModel';
import {
  computeAdjustedRanks,
  computeCriticalValue,
  computeRankStatistic,
} from '../statistics/maxRankTest';
import {
  classifyTrip,
  CONDITION_BANDS,
  getPriorLogRatio,
  type Condition,
  type ConditionBand,
} from './conditions';

export const MIN_TRIP_COUNT = 10;
export const MIN_FISH_COUNT = 3;
const MIN_TRIPS_PER_BAND = 3;
/** A shorter trip has no real end time, and one snapshot does not describe a longer one. */
const TRIP_HOUR_LIMITS: Span = [1 / 6, 72];
/** A priori, 19 of 20 anglers have a rate ratio within a factor of 2.7 of the biological one. */
const PRIOR_LOG_DEVIATION = 0.5;
/** Biology that implies a smaller effect than this favours neither band. */
const MIN_BIOLOGICAL_LOG_RATIO = 0.05;
/** A smaller fitted ratio is of no practical use, or is explained by the other conditions. */
const MIN_PATTERN_RATIO = 1.2;
/** Plain counts fill the list of notable findings up to this length. */
const NOTABLE_FINDING_COUNT = 3;
/** The normal quantile of a central 95% interval. */
const INTERVAL_Z_SCORE = 1.96;

export interface BandTotals {
  band: ConditionBand;
  tripCount: number;
  blankCount: number;
  fishCount: number;
  hours: number;
}

/** Every ratio is the catch rate in `better` divided by that in `worse`. */
export interface Finding {
  condition: Condition;
  /** The band with more fish per hour in the log. */
  better: BandTotals;
  worse: BandTotals;
  priorRatio: number;
  fittedRatio: number;
  fittedInterval: Span;
  /** The rank statistic, positive if the trips in `better` rank higher. */
  zScore: number;
  isPattern: boolean;
  biology: 'agrees' | 'differs' | 'neutral';
}

export interface PatternAnalysis {
  tripCount: number;
  fishCount: number;
  /** Trips without conditions, or outside `TRIP_HOUR_LIMITS`. */
  excludedTripCount: number;
  /** One per condition that varies, patterns first and then by evidence. Empty below the minimum counts. */
  findings: Finding[];
}

type ConditionTerm = ModelTerm & { condition: Condition };

export function getFishPerHour({ fishCount, hours }: BandTotals): number {
  return fishCount / hours;
}

/** Returns one observation per usable trip, and a term for each condition with enough trips in both bands. */
async function buildSample(
  { trips, catches }: Pick<AnalysisLog, 'trips' | 'catches'>,
  model: BiteModel,
  reportProgress: ReportProgress,
) {
  const fishCountByTrip = new Map<string | null, number>();
  await forEachWithProgress(catches, reportProgress, ({ tripId, count }) => {
    fishCountByTrip.set(tripId, (fishCountByTrip.get(tripId) ?? 0) + count);
  });

  const observations: RateObservation[] = [];
  const terms = keysOf(CONDITION_BANDS).map((condition) => ({
    condition,
    firstIndexes: new Array<number>(),
    secondIndexes: new Array<number>(),
    prior: { mean: getPriorLogRatio(condition, model), deviation: PRIOR_LOG_DEVIATION },
  }));
  await forEachWithProgress(trips, reportProgress, ({ id, start, end, conditions }) => {
    const hours = (end - start) / HOUR_MS;
    if (!conditions || hours < TRIP_HOUR_LIMITS[0] || hours > TRIP_HOUR_LIMITS[1]) return;
    const isInFirstBand = classifyTrip({ start, end, conditions }, model.tempOptC);
    for (const { condition, firstIndexes, secondIndexes } of terms) {
      if (isInFirstBand[condition] === null) continue;
      (isInFirstBand[condition] ? firstIndexes : secondIndexes).push(observations.length);
    }
    observations.push({ count: fishCountByTrip.get(id) ?? 0, exposure: hours });
  });

  const hasEnoughTrips = ({ firstIndexes, secondIndexes }: ConditionTerm) =>
    Math.min(firstIndexes.length, secondIndexes.length) >= MIN_TRIPS_PER_BAND;
  return { observations, terms: terms.filter(hasEnoughTrips) };
}

function sumBand(
  band: ConditionBand,
  indexes: readonly number[],
  observations: readonly RateObservation[],
): BandTotals {
  const totals = { band, tripCount: indexes.length, blankCount: 0, fishCount: 0, hours: 0 };
  for (const index of indexes) {
    const { count = 0, exposure = 0 } = observations[index] ?? {};
    totals.fishCount += count;
    totals.hours += exposure;
    if (count === 0) totals.blankCount += 1;
  }
  return totals;
}

function compareWithBiology(priorLogRatio: number): Finding['biology'] {
  if (Math.abs(priorLogRatio) < MIN_BIOLOGICAL_LOG_RATIO) return 'neutral';
  return priorLogRatio > 0 ? 'agrees' : 'differs';
}

function createFinding(
  term: ConditionTerm & { posterior: NormalDistribution },
  observations: readonly RateObservation[],
  rankStatistic: number,
  criticalValue: number,
): Finding {
  const { condition, prior, posterior } = term;
  const [firstBand, secondBand] = CONDITION_BANDS[condition];
  const first = sumBand(firstBand, term.firstIndexes, observations);
  const second = sumBand(secondBand, term.secondIndexes, observations);
  const isFirstBetter = getFishPerHour(first) >= getFishPerHour(second);
  const sign = isFirstBetter ? 1 : -1;
  const zScore = sign * rankStatistic;
  const fittedRatio = Math.exp(sign * posterior.mean);
  const intervalFactor = Math.exp(INTERVAL_Z_SCORE * posterior.deviation);
  return {
    condition,
    better: isFirstBetter ? first : second,
    worse: isFirstBetter ? second : first,
    priorRatio: Math.exp(sign * prior.mean),
    fittedRatio,
    fittedInterval: [fittedRatio / intervalFactor, fittedRatio * intervalFactor],
    zScore,
    isPattern:
      first.tripCount + second.tripCount >= MIN_TRIP_COUNT &&
      zScore > criticalValue &&
      fittedRatio >= MIN_PATTERN_RATIO,
    biology: compareWithBiology(sign * prior.mean),
  };
}

/** Fits catches per hour to the conditions of `log.trips`, starting from `model`, and tests each condition. */
export async function findPatterns(
  log: Pick<AnalysisLog, 'trips' | 'catches'>,
  model: BiteModel,
  reportProgress: ReportProgress,
): Promise<PatternAnalysis> {
  const { observations, terms } = await buildSample(log, model, reportProgress);
  const totals = {
    tripCount: observations.length,
    fishCount: sum(observations.map(({ count }) => count)),
    excludedTripCount: log.trips.length - observations.length,
  };
  if (totals.tripCount < MIN_TRIP_COUNT || totals.fishCount < MIN_FISH_COUNT) {
    return { ...totals, findings: [] };
  }

  // At one catch rate, a short trip is blank more often, so trip length alone shifts the ranks.
  const ranks = computeAdjustedRanks(
    observations.map(({ count, exposure }) => count / exposure),
    observations.map(({ exposure }) => exposure),
  );
  const criticalValue = await computeCriticalValue(ranks, terms, reportProgress);
  const fittedTerms = await fitRateModel(observations, terms, reportProgress);
  const findings = fittedTerms
    .map((term) =>
      createFinding(term, observations, computeRankStatistic(ranks, term), criticalValue),
    )
    .sort((a, b) => Number(b.isPattern) - Number(a.isPattern) || b.zScore - a.zScore);
  return { ...totals, findings };
}

/** Returns every pattern, then the strongest findings whose raw catch rates differ enough to mention. */
export function selectNotableFindings(findings: readonly Finding[]): Finding[] {
  return findings
    .filter(
      ({ isPattern, better, worse }) =>
        isPattern ||
        (better.fishCount + worse.fishCount >= MIN_FISH_COUNT &&
          getFishPerHour(better) >= MIN_PATTERN_RATIO * getFishPerHour(worse)),
    )
    .filter(({ isPattern }, index) => isPattern || index < NOTABLE_FINDING_COUNT);
}
