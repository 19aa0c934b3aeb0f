import type { BaitId, LureId, RetrieveId, RigId } from './guideIds';
import type { Span } from './measures';
import type { WaterKind } from './water';

// prettier-ignore
export const METHODS = [
  'spinning', 'light-spinning', 'jigging', 'vertical', 'finesse', 'jerkbait', 'surface', 'trolling',
  'fly', 'dry-fly', 'nymph', 'bombarda', 'float', 'trotting', 'feeder', 'ledger', 'freeline',
  'deadbait', 'surfcasting', 'boat-bait', 'pirking', 'feathering', 'ice',
] as const;
export type Method = (typeof METHODS)[number];

/** As printed on the packet: '14' is smaller than '2', which is smaller than '1/0'. */
export type HookSize = `${number}` | `${number}/0`;
export type HookSizes = readonly [smallest: HookSize, largest: HookSize];

export type Rod =
  | { type: 'fly' | 'double-handed-fly'; lengthM: Span; flyWeight: Span }
  | {
      // prettier-ignore
      type: 'spinning' | 'casting' | 'vertical' | 'trolling' | 'float' | 'feeder' | 'specimen' | 'beach' | 'boat' | 'ice';
      lengthM: Span;
      /** The weights that it casts or, on a boat or the ice, works. */
      loadG: Span;
      /** Set where shops sell this kind of rod by test curve. */
      testCurveLb?: Span;
      /** Set where shops sell this kind of rod by line class. */
      lineClassLb?: Span;
    };

export interface Reel {
  type: 'spinning' | 'freespool' | 'baitcaster' | 'multiplier' | 'fly' | 'ice';
  /** The trade size, such as 2500 to 3000. Absent where the rod's rating decides it. */
  size?: Span;
}

export type Line =
  | { material: 'braid' | 'mono' | 'fluoro'; diameterMm: Span; strengthKg: Span }
  | { material: 'fly'; density: 'floating' | 'intermediate' | 'sink-tip' | 'sinking' };

/** The last length before the hook or lure. On a fly leader, diameter and strength are the tip's. */
export interface Leader {
  material: 'wire' | 'fluoro' | 'mono' | 'braid' | 'tapered';
  lengthCm: Span;
  strengthKg: Span;
  /** Absent for wire and braid, which are sold by strength. */
  diameterMm?: Span;
}

export interface Hook {
  // prettier-ignore
  type: 'single' | 'fine-wire' | 'wide-gape' | 'long-shank' | 'forged' | 'circle' | 'offset' | 'jig' | 'double' | 'treble' | 'fly';
  sizes: HookSizes;
}

/** A lure, sized and worked for one species. */
export interface LureOffering {
  kind: 'lure';
  id: LureId;
  lengthCm: Span;
  /** Ready to cast, with any jig head. Absent for a fly, and where a sinker carries the lure. */
  weightG?: Span;
  /** The head that a soft body goes on. It is part of `weightG`. */
  jigHeadG?: Span;
  /** Set for flies and feathers, which are sold by hook size. */
  hookSizes?: HookSizes;
  /** How to work it for this species, best first. */
  retrieves: readonly [RetrieveId, ...RetrieveId[]];
}

/** A natural bait, in the amount that goes on one hook. */
export interface BaitOffering {
  kind: 'bait';
  id: BaitId;
  amount: { pieces: Span } | { lengthCm: Span } | { diameterMm: Span };
}

export type Offering = LureOffering | BaitOffering;

/** Everything to buy and tie together for one way of catching one species. */
export interface Setup {
  /** Unique within the species, so it also keys the setup's prose. */
  method: Method;
  from: 'bank' | 'boat' | 'bank-or-boat' | 'ice';
  waters: readonly WaterKind[];
  rod: Rod;
  reel: Reel;
  line: Line;
  /** Takes the strain of casting a heavy sinker. */
  shockLeader?: Leader;
  leader: Leader;
  hook: Hook;
  /** The lead, feeder, casting float or shot load, where the rig has one. */
  sinkerG?: Span;
  rig: RigId;
  /** Best first. */
  offerings: readonly [Offering, ...Offering[]];
}
