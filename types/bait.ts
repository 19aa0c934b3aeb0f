import type { BaitId } from './guideIds';
import type { Names } from './language';
import type { Span } from './measures';
import type { Prose } from './prose';
import type { WaterKind } from './water';

/** A natural bait. Which fish take it, and how much, is in each fish's own guide entry. */
export interface Bait {
  id: BaitId;
  names: Names;
  /** Other names in use, in any language. Search accepts them. */
  aliases: readonly string[];
  waters: readonly [WaterKind, ...WaterKind[]];
  /** How well it stands casting and small nibbling fish. */
  onHook: 'delicate' | 'fair' | 'tough';
  /** How long it stays good unfrozen, when kept as its text says. */
  keepsDays: Span;
  freezes: boolean;
}

export interface BaitText {
  summary: Prose;
  getting: Prose;
  keeping: Prose;
  /** How to put it on the hook. */
  steps: Prose[];
  mistake: Prose;
}
