import type { LureId, RetrieveId } from './guideIds';
import type { Names } from './language';
import type { Prose } from './prose';

/** Slowest first. */
export const PACES = ['still', 'slow', 'steady', 'fast'] as const;
export type Pace = (typeof PACES)[number];

export interface Retrieve {
  id: RetrieveId;
  names: Names;
  /** The range of speeds over the ground that it can be fished at. */
  paces: readonly [slowest: Pace, fastest: Pace];
  /** Whether the lure stops or falls along the way. */
  hasPauses: boolean;
  /** Where in the water it keeps the lure. */
  zone: 'surface' | 'midwater' | 'bottom' | 'any';
  /** What it cannot be fished without. `overhead` is a boat, a quay or the ice. */
  needs?: 'current' | 'boat' | 'overhead';
  /** The lure that its diagram shows, unless it is opened from another. */
  typicalLure: LureId;
}

export interface RetrieveText {
  summary: Prose;
  /** Numbered as in the diagram. */
  steps: { title: string; detail: Prose }[];
  when: Prose;
  /** How a take feels and what to do about it. */
  take: Prose;
  mistake: Prose;
}

/** In a frame 320 wide and 168 high, with the angler on the left. */
export type DiagramPoint = readonly [x: number, y: number];

export interface RetrieveLeg {
  /** Which of the numbered steps this is, from 1. */
  step: number;
  seconds: number;
  /** Absent for a pause. */
  to?: DiagramPoint;
  /** The control point of a curved leg. */
  via?: DiagramPoint;
}

/** The path of a lure, seen from the side. */
export interface RetrieveDiagram {
  from: 'bank' | 'boat' | 'ice';
  rodTip: DiagramPoint;
  /** The direction of the current or, if `from` is `boat`, of the boat. */
  direction?: 'left' | 'right';
  /** The x coordinate of a clump of weed. */
  weedX?: number;
  start: DiagramPoint;
  legs: readonly RetrieveLeg[];
  /** Where each step's number stands. */
  marks: readonly DiagramPoint[];
  /** An inset for lateral movement: its top left corner, and SVG path data within 84 by 36. */
  topView?: { origin: DiagramPoint; path: string };
}
