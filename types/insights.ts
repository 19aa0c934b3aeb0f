import type { FishId } from './guideIds';
import type { Instant, LocalDate } from './measures';
import type { BoxLure, CatchFields, Spot, Trip } from './records';

/** An ended trip, reduced to the fields that analyses read. */
export type AnalysisTrip = { end: Instant } & Pick<
  Trip,
  | 'id'
  | 'spotId'
  | 'targetSpeciesId'
  | 'start'
  | 'timeZone'
  | 'conditions'
  | 'predictedScore'
  | 'luresFished'
>;

export type AnalysisCatch = { localDate: LocalDate } & Pick<
  CatchFields,
  | 'tripId'
  | 'spotId'
  | 'speciesId'
  | 'count'
  | 'lure'
  | 'depthM'
  | 'position'
  | 'caughtAt'
  | 'isTimeUnknown'
  | 'timeZone'
  | 'conditions'
>;

export interface AnalysisLog {
  /** Oldest first, as are `catches`. */
  trips: readonly AnalysisTrip[];
  catches: readonly AnalysisCatch[];
  spots: readonly Spot[];
  boxLures: readonly BoxLure[];
}

/** `null` matches everything. */
export interface AnalysisFilter {
  speciesId: FishId | null;
  spotId: string | null;
  dateRange: [from: LocalDate, to: LocalDate] | null;
}
