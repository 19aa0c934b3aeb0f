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
