import type { KnotId } from './guideIds';
import type { Names } from './language';
import type { Prose } from './prose';
import type { Leader, Line } from './tackle';

export type Difficulty = 'easy' | 'moderate' | 'advanced';

export type LineMaterial = Line['material'] | Leader['material'];

export interface Knot {
  id: KnotId;
  names: Names;
  /** `eye` ties on a hook, swivel or lure. `join` ties two lines together. */
  purpose: 'eye' | 'join' | 'loop' | 'stop';
  difficulty: Difficulty;
  /** The lines that it holds in. Wire here is the supple, knottable kind. */
  holdsIn: readonly Exclude<LineMaterial, 'tapered'>[];
}

/** The prose of a rig or a knot. A knot has one step for each of its drawings. */
export interface TyingText {
  /** What it is for and when to choose it. */
  summary: Prose;
  steps: Prose[];
  mistake: Prose;
}
