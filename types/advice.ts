import type { Structure } from './fishGuide';
import type { RetrieveId } from './guideIds';
import type { LureColourId } from './lure';
import type { Season, Span } from './measures';
import type { Pace } from './retrieve';
import type { BaitOffering, LureOffering, Setup } from './tackle';
import type { Clarity, TideState, WaterKind } from './water';

/** What advice is worked out from. `null` is a missing reading, and it sways nothing. */
export interface Situation {
  water: WaterKind;
  season: Season;
  sunAltitudeDeg: number;
  cloudPct: number | null;
  waterTempC: number | null;
  iceLikely: boolean;
  windMs: number | null;
  tide: TideState;
  clarity: Clarity | null;
}

/** What only the angler can tell, by looking. */
export interface WaterSeen {
  clarity: Clarity | null;
  /** There is open water, although ice was thought likely. */
  isOpen: boolean;
}

// Each reason below stands for one whole translated sentence.

// prettier-ignore
export type PlaceReason =
  | Season | 'underIce' | 'lowLight' | 'daylight' | 'heat' | 'windward' | 'murk' | 'overcast'
  | 'flood' | 'highWater' | 'ebb' | 'lowWater';

// prettier-ignore
export type OfferingReason =
  | 'firstChoice' | 'proven' | 'coversDepth' | 'throughIce' | 'slowForCold' | 'baitInCold'
  | 'chase' | 'surfaceTime' | 'feltInDark' | 'scentInDark' | 'feltInColour' | 'scentInColour'
  | 'subtleInClear' | 'castsInWind' | 'throughCover' | 'basking'
  | 'runsHigh' | 'onTheLightSide' | 'tooFast' | 'outOfSeason' | 'hardToFind' | 'tooLoud'
  | 'blownAbout' | 'snags' | 'brightForSurface' | 'needsOpenWater' | 'needsFlyRod' | 'needsBoat'
  | 'addOn' | Obstacle;

/** Why something is not worth trying at all. */
// prettier-ignore
export type Obstacle =
  | 'otherWater' | 'needsIce' | 'tooCold' | 'tooRough' | 'tooShallow' | 'tooDeep' | 'tooLight';

export type RetrieveReason = 'usual' | 'cold' | 'dark' | 'murk' | 'lively' | 'deep' | 'current';
export type LoadReason = 'depth' | 'current' | 'tide' | 'wind';

/** Where to begin. */
export interface Lie {
  depthM: Span;
  structure: Structure;
  /** Weightiest first. */
  reasons: readonly [PlaceReason, ...PlaceReason[]];
}

/** The weight that takes a lure or bait down to the fish. */
export interface Load {
  part: 'head' | 'lure' | 'sinker';
  weightG: number;
  reason: LoadReason;
}

interface Verdict {
  /** The main thing to be said for or against it. */
  reason: OfferingReason;
  /** Everything that counted, weightiest first. */
  reasons: readonly OfferingReason[];
  obstacle: Obstacle | null;
  /** `null` for a lure that none of the fish's setups for this water can cast. */
  setup: Setup | null;
}

export interface LureAdvice extends Verdict {
  kind: 'lure';
  offering: LureOffering;
  lengthCm: number;
  load: Load | null;
  /** `null` by day until the angler says how clear the water is. */
  colour: LureColourId | null;
  retrieve: { id: RetrieveId; pace: Pace; reason: RetrieveReason };
}

export interface BaitAdvice extends Verdict {
  kind: 'bait';
  offering: BaitOffering;
  load: Load | null;
}

export type OfferingAdvice = LureAdvice | BaitAdvice;

export interface Advice {
  lie: Lie;
  start: OfferingAdvice & { setup: Setup };
  /** Every lure that the fish takes, best first. Those with an obstacle come last. */
  lures: LureAdvice[];
}
