import type { Band } from '@/types/bite';
import type { AnalysisTrip } from '@/types/insights';

import { bandOf } from '../bite/score';
import {
  computeFisherMidPValue,
  getSuccessRate,
  poolProportions,
  SIGNIFICANCE_LEVEL,
  type Proportion,
} from '../statistics/fisherExactTest';

/** A verdict needs this many trips with a high score, and as many with a low one. */
export const MIN_TRIPS_PER_GROUP = 5;
/** A smaller lead in the share of trips with fish counts as none. */
const MIN_USEFUL_LEAD = 0.08;
const LATEST_TRIP_COUNT = 8;

export type Verdict = 'tooFewTrips' | 'helped' | 'unclear' | 'notHelped';

export interface VerifiedTrip {
  trip: AnalysisTrip;
  score: number;
  band: Band;
  hasCatch: boolean;
}

/** A trial is a trip, and a success is a trip with at least one fish. */
export interface Verification {
  verdict: Verdict;
  byBand: Record<Band, Proportion>;
  /** Good and Prime. */
  high: Proportion;
  /** Poor and Fair. */
  low: Proportion;
  /** Newest first. */
  latestTrips: VerifiedTrip[];
  unscoredTripCount: number;
}

function getVerdict(high: Proportion, low: Proportion): Verdict {
  if (Math.min(high.trialCount, low.trialCount) < MIN_TRIPS_PER_GROUP) return 'tooFewTrips';
  if (getSuccessRate(high) - getSuccessRate(low) < MIN_USEFUL_LEAD) return 'notHelped';
  const pValue = computeFisherMidPValue([{ group: high, rest: low }]);
  return pValue < SIGNIFICANCE_LEVEL ? 'helped' : 'unclear';
}

/** Compares the score stored at the start of each of `trips`, oldest first, with its outcome. */
export function verifyForecast(
  trips: readonly AnalysisTrip[],
  tripIdsWithCatch: ReadonlySet<string>,
): Verification {
  const verifiedTrips = trips.flatMap((trip): VerifiedTrip[] => {
    const score = trip.predictedScore;
    if (score === null) return [];
    return [{ trip, score, band: bandOf(score), hasCatch: tripIdsWithCatch.has(trip.id) }];
  });

  function countOutcomes(band: Band): Proportion {
    const bandTrips = verifiedTrips.filter((verified) => verified.band === band);
    const successCount = bandTrips.filter(({ hasCatch }) => hasCatch).length;
    return { successCount, trialCount: bandTrips.length };
  }
  const byBand = {
    poor: countOutcomes('poor'),
    fair: countOutcomes('fair'),
    good: countOutcomes('good'),
    prime: countOutcomes('prime'),
  };
  const high = poolProportions([byBand.good, byBand.prime]);
  const low = poolProportions([byBand.poor, byBand.fair]);
  return {
    verdict: getVerdict(high, low),
    byBand,
    high,
    low,
    latestTrips: verifiedTrips.slice(-LATEST_TRIP_COUNT).reverse(),
    unscoredTripCount: trips.length - verifiedTrips.length,
  };
}
