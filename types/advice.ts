import type { Structure } from './fishGuide';
import type { RetrieveId } from './guideIds';
import type { LureColourId } from './lure';
import type { Instant, Season, Span } from './measures';
import type { Pace } from './retrieve';
import type { BaitOffering, LureOffering, Setup } from './tackle';
import type { Clarity, TideState, WaterKind } from './water';

/** The inputs of the ranking. `null` is a missing reading, which has no effect on the result. */
export interface AdviceConditions {
  water: WaterKind;
  season: Season;
  sunAltitudeDeg: number;
  cloudPct: number | null;
  waterTempC: number | null;
  isIceLikely: boolean;
  windMs: number | null;
  tide: TideState;
  clarity: Clarity | null;
}

/** Inputs that no forecast provides, so the user reports them. */
export interface WaterObservation {
  clarity: Clarity | null;
  /** Overrides the estimate of ice. */
  isIceFree: boolean;
}

export interface StoredWaterObservation extends WaterObservation {
  observedAt: Instant;
}

// Each reason below is the key of one whole sentence in locales/*/advice.json.

// prettier-ignore
export type LocationReason =
  | Season | 'underIce' | 'lowLight' | 'daylight' | 'heat' | 'windward' | 'murky' | 'overcast'
  | 'sunshine' | 'flood' | 'highWater' | 'ebb' | 'lowWater';

/** Why a lure or bait cannot work in the conditions. */
// prettier-ignore
export type ExclusionReason =
  | 'otherWater' | 'needsIce' | 'tooCold' | 'tooRough' | 'tooShallow' | 'tooDeep' | 'tooLight';

// prettier-ignore
export type OfferingReason =
  | 'firstChoice' | 'proven' | 'coversDepth' | 'throughIce' | 'slowForCold' | 'baitInCold'
  | 'fastForWarm' | 'surfaceAtTwilight' | 'vibrationInDark' | 'scentInDark' | 'vibrationInMurk'
  | 'scentInMurk' | 'subtleInClear' | 'castsInWind' | 'snagResistant' | 'surfaceInSun'
  | 'partialDepth' | 'underweight' | 'tooFast' | 'outOfSeason' | 'hardToFind' | 'tooLoud'
  | 'poorInWind' | 'snagProne' | 'brightForSurface' | 'needsOpenWater' | 'needsFlyRod'
  | 'needsBoat' | 'beyondCast' | 'dropperOnly' | ExclusionReason;

export type RetrieveReason = 'usual' | 'cold' | 'dark' | 'murky' | 'warm' | 'deep' | 'current';
export type WeightReason = 'depth' | 'current' | 'tide' | 'wind';

export interface FishLocation {
  depthM: Span;
  structure: Structure;
  /** In descending order of effect. */
  reasons: readonly [LocationReason, ...LocationReason[]];
}

/** The weight that takes a lure or bait down to the fish. */
export interface WeightAdvice {
  part: 'head' | 'lure' | 'sinker';
  weightG: number;
  reason: WeightReason;
}

export interface Evaluation {
  /** The main reason for or against the offering. */
  reason: OfferingReason;
  /** Every significant reason, with the strongest in its favour first. */
  reasons: readonly OfferingReason[];
  exclusion: ExclusionReason | null;
  /** `null` for a lure that none of the fish's setups for this water can cast. */
  setup: Setup | null;
}

export interface LureAdvice extends Evaluation {
  kind: 'lure';
  offering: LureOffering;
  lengthCm: number;
  weight: WeightAdvice | null;
  /** `null` by day while `clarity` is unknown. */
  colour: LureColourId | null;
  retrieve: { id: RetrieveId; pace: Pace; reason: RetrieveReason };
}

export interface BaitAdvice extends Evaluation {
  kind: 'bait';
  offering: BaitOffering;
  weight: WeightAdvice | null;
}

export type OfferingAdvice = LureAdvice | BaitAdvice;

export interface Advice {
  conditions: AdviceConditions;
  location: FishLocation;
  start: OfferingAdvice & { setup: Setup };
  /** Every lure that the fish takes, best first. Excluded lures come last. */
  lures: LureAdvice[];
}
