import type { KnotId, LureId, RetrieveId, RigId } from './guideIds';
import type { Names } from './language';
import type { Season, Span } from './measures';
import type { Prose } from './prose';
import type { Pace } from './retrieve';
import type { Leader } from './tackle';
import type { Clarity, WaterKind } from './water';

// prettier-ignore
export const LURE_FAMILIES = [
  'spoon', 'spinner', 'plug', 'jerkbait', 'surface', 'soft', 'jig', 'ice', 'sea', 'fly',
] as const;
export type LureFamily = (typeof LURE_FAMILIES)[number];

// prettier-ignore
export type LureColourId =
  | 'natural' | 'silver' | 'gold' | 'copper' | 'blue-silver' | 'green-silver' | 'black-gold'
  | 'red-black' | 'black-blue' | 'perch' | 'firetiger' | 'green-pumpkin' | 'motor-oil' | 'white'
  | 'grey' | 'tan' | 'olive' | 'brown' | 'black' | 'chartreuse' | 'yellow' | 'orange' | 'red'
  | 'pink' | 'glow';

export interface LureColour {
  names: Names;
  swatch: readonly [back: string, belly: string];
}

/** The colour to try first. At night only the outline shows, whatever the water. */
export interface Palette {
  bright: Record<Clarity, LureColourId>;
  dull: Record<Clarity, LureColourId>;
  night: LureColourId;
}

/** A type of lure. Which fish take it, and in what size, is in each fish's own guide entry. */
export interface Lure {
  id: LureId;
  names: Names;
  /** Other names in use, in any language. Search and the lure picker accept them. */
  aliases: readonly string[];
  family: LureFamily;
  waters: readonly WaterKind[];
  /** When it is at its best. */
  seasons: readonly Season[];
  /** The depths that it can be worked at, below the surface. */
  depthM: Span;
  /**
   * What sets its depth: its `shape` and buoyancy, its own `weight` or jig head, or the `rig`
   * (a sinker, a downrigger or a fly line).
   */
  depthSetBy: 'shape' | 'weight' | 'rig';
  /** The speed that it works best at. */
  pace: Pace;
  /** How much it thumps, rattles or splashes, and so how well fish find it without seeing it. */
  presence: 'quiet' | 'moderate' | 'loud';
  /** How well it is cast and controlled in a fresh wind. */
  inWind: 'poor' | 'fair' | 'good';
  snagRisk: 'low' | 'medium' | 'high';
  /** Set where few fish of any species come to it in colder water than this. */
  coldestC?: number;
  palette: Palette;
  /** Best first. */
  retrieves: readonly [RetrieveId, ...RetrieveId[]];
  rig: RigId;
  leader: Leader['material'];
  knot: KnotId;
  /** What to try when it fails, as named in its prose. */
  alternatives: readonly [LureId, ...LureId[]];
}

export interface LureText {
  /** What it is and what it imitates. */
  summary: Prose;
  action: Prose;
  shines: Prose;
  /** When to leave it in the box. */
  leave: Prose;
  rigging: Prose;
  mistake: Prose;
  instead: Prose;
}
