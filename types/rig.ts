import type { KnotId, RigId } from './guideIds';
import type { Difficulty } from './knot';
import type { Names } from './language';
import type { Span } from './measures';
import type { BaitOffering, Hook, Leader, Line, LureOffering } from './tackle';

/** How a part is fastened to its line. Wire and very thick nylon are crimped. */
export type Tie = KnotId | 'crimp';

// prettier-ignore
export type LineRole =
  | 'main' | 'shock-leader' | 'body' | 'butt' | 'tippet'
  | 'leader' | 'trace' | 'hooklink' | 'snood' | 'bite-tippet';

/** Starts a new length of line. The parts that follow sit on it, up to the next length. */
export interface LinePart {
  kind: 'line';
  role: LineRole;
  line: Line | Leader;
}

/** Joins the lines on either side of it or, as a stop knot, sits on one. */
export interface KnotPart {
  kind: 'knot';
  knot: KnotId;
}

/** Ends the line above it. */
export interface LinkPart {
  kind: 'link';
  type: 'swivel' | 'triple-swivel' | 'snap' | 'lead-link' | 'bait-clip';
  tie: Tie;
}

export interface BeadPart {
  kind: 'bead';
  type: 'buffer-bead' | 'stop-bead' | 'glass-bead' | 'rubber-stop';
}

export interface FloatPart {
  kind: 'float';
  // prettier-ignore
  type: 'waggler' | 'stick-float' | 'slider' | 'pike-float' | 'controller' | 'bombarda' | 'indicator';
  /** Set where the float is itself the casting weight. */
  weightG?: Span;
}

export interface WeightPart {
  kind: 'weight';
  // prettier-ignore
  type:
    | 'bullet' | 'egg' | 'pencil' | 'pear' | 'boat-lead' | 'grip-lead' | 'trolling-lead'
    | 'cage-feeder' | 'method-feeder'
    | 'split-shot' | 'locking-shot' | 'strung-shot' | 'dropper-shot';
  weightG: Span;
  /** What it hangs from, beside the line. Without one it sits on the line itself. */
  hanger?: 'run-ring' | 'lead-clip' | 'sliding-boom' | 'long-boom';
  tie?: Tie;
  /** How far below the nearest hook it hangs. */
  dropCm?: Span;
}

export type RigOffering = Omit<LureOffering, 'retrieves'> | BaitOffering;

/** A hook with its bait, or a lure with its hooks. */
export interface HookPart {
  kind: 'hook';
  hook: Hook;
  offering: RigOffering;
  /** Absent where it hangs on a snap or is threaded on a dropper loop. */
  tie?: Tie;
  /** `standing` is tied part-way along the line, at a right angle to it. */
  mount?: 'standing' | 'hair' | 'pennell' | 'stinger';
}

/** One or more like arms that leave the line, which carries on below them. */
export interface BranchPart {
  kind: 'branch';
  type: 'dropper-loop' | 'trapped-swivel' | 'pulley';
  count: number;
  tie?: Tie;
  /** From one arm to the next, or from a single arm to the end of the rig. */
  spacingCm?: Span;
  parts: readonly RigPart[];
}

export type RigPart =
  LinePart | KnotPart | LinkPart | BeadPart | FloatPart | WeightPart | HookPart | BranchPart;

export interface Rig {
  id: RigId;
  names: Names;
  difficulty: Difficulty;
  /** To tie it from loose parts, with a little practice. */
  minutes: number;
  /** Where it fishes. `touching-bed` stands on its last part; `on-bed` lies there from the weight on. */
  lies: 'on-surface' | 'midwater' | 'under-ice' | 'above-bed' | 'touching-bed' | 'on-bed';
  /** From the rod to the far end, in all-round sizes. */
  parts: readonly RigPart[];
}
