import type { FishId, GuideRef } from './guideIds';
import type { Month, Season, Span } from './measures';
import type { Prose } from './prose';
import type { LureOffering, Method, Setup } from './tackle';
import type { WaterKind } from './water';

// prettier-ignore
export const STRUCTURES = [
  'shallow-bay', 'reed-edge', 'weed-edge', 'lily-pads', 'margin', 'drop-off', 'point', 'hump',
  'deep-basin', 'open-water', 'sunken-timber', 'rocky-shore', 'gravel-bar', 'silt-flat', 'inflow',
  'jetty', 'pool', 'pool-tail', 'riffle', 'glide', 'current-seam', 'eddy', 'undercut-bank',
  'overhang', 'weir-pool', 'backwater', 'sand-flat', 'sandbank', 'gully', 'surf', 'mixed-ground',
  'eelgrass', 'mussel-bed', 'kelp', 'reef', 'wreck', 'pinnacle', 'deep-slope', 'mud-bottom',
  'headland', 'tide-race', 'estuary', 'harbour',
] as const;
export type Structure = (typeof STRUCTURES)[number];

// prettier-ignore
export const HAZARDS = ['teeth', 'crushing-bite', 'spines', 'sharp-gill-cover', 'gill-rakers', 'thorns', 'rough-skin', 'toxic-blood', 'toxic-roe', 'size'] as const;
export type Hazard = (typeof HAZARDS)[number];

/** Where anglers find a species in one season. */
export interface Haunt {
  /** The depths that it is fished at over the whole day, below the surface. */
  depthM: Span;
  /** Shallowest first. */
  structures: readonly [Structure, ...Structure[]];
}

/** The guide's facts about one fish. Months are those of the northern hemisphere. */
export interface FishGuide {
  id: FishId;
  lookAlikes: readonly FishId[];
  /** Where in the water it mostly takes a lure or bait. */
  feeds: 'bottom' | 'near-bottom' | 'midwater' | 'upper';
  haunts: Partial<Record<WaterKind, Record<Season, Haunt>>>;
  bestMonths: readonly Month[];
  spawningMonths: readonly Month[];
  /** Main food first. */
  eats: readonly GuideRef<'fish' | 'prey' | 'insect'>[];
  /** Water below this range is cold for the species, and water above it is warm. */
  mildWaterC: Span;
  /** The first is the place to start. */
  setups: readonly [Setup, Setup, ...Setup[]];
  /** Lures that also catch it but are in none of its setups, best first. */
  otherLures: readonly LureOffering[];
  hazards: readonly Hazard[];
  /** `protected`: must go back nearly everywhere. `restricted`: bans or tight limits are common. */
  status: 'common' | 'restricted' | 'protected';
}

export interface SetupText {
  /** When and why to choose this setup. */
  summary: Prose;
  /** Why this leader, in one short sentence. */
  leaderNote: Prose;
  cold: Prose;
  mild: Prose;
  warm: Prose;
  /** How the bite feels and when to strike. */
  bite: Prose;
  mistake: Prose;
}

export interface FishText {
  summary: Prose;
  fieldMarks: Prose[];
  /** How to tell this fish from each of its look-alikes. */
  lookAlikes: Partial<Record<FishId, Prose>>;
  habitat: Prose;
  seasons: Record<Season, Prose>;
  rhythm: Prose;
  diet: Prose;
  setups: Partial<Record<Method, SetupText>>;
  handling: Prose;
  /** The kinds of rule to look up. Never a size or date stated as current law. */
  rules: Prose;
}
