import type { FishId } from './guideIds';
import type { WaterKind, WaterMode } from './water';

// Ids are stored in licences, so a released id never changes.
// prettier-ignore
export const JURISDICTION_IDS = [
  'se', 'no', 'dk', 'fi', 'nl', 'be', 'de', 'fr', 'england-wales', 'scotland', 'ie', 'us', 'ca',
] as const;
export type JurisdictionId = (typeof JURISDICTION_IDS)[number];

/** A date that recurs every year, as MM-DD. */
export type MonthDay = string;

/** A closure that has been usual in past years. It is a reminder to check, never current law. */
export interface ClosedSeason {
  speciesIds: readonly FishId[];
  waters: readonly WaterKind[];
  /** Inclusive, and it may span New Year. `null` is a closure for the whole year. */
  period: readonly [start: MonthDay, end: MonthDay] | null;
  scope: 'general' | 'regional' | 'release-only' | 'coloured-fish';
  basis: 'published' | 'model-estimated';
}

export interface Jurisdiction {
  /** The Wikidata ids of the territories that it covers. */
  territoryIds: readonly string[];
  /** Web addresses without the scheme. */
  authorities: Record<WaterMode, readonly string[]>;
  closedSeasons: readonly ClosedSeason[];
}
