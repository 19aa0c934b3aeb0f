import type { GuideRef, InsectId, PreyId } from './guideIds';
import type { Names } from './language';
import type { Month, Span } from './measures';
import type { Prose } from './prose';
import type { WaterKind } from './water';

export type Continent = 'europe' | 'north-america';

export type DayPart = 'dawn' | 'day' | 'dusk' | 'night';

// prettier-ignore
export type LifeStage =
  | 'egg' | 'larva' | 'fry' | 'tadpole' | 'nymph' | 'pupa' | 'young' | 'moulting' | 'dun' | 'spinner'
  | 'adult';

/**
 * An animal that fish eat. Which fish eat it is in each fish's own guide entry. Months are those
 * of lowland waters near 50 to 55° N, or of the middle of its range if it does not live there.
 */
export interface Forage<Id extends PreyId | InsectId = PreyId | InsectId> {
  id: Id;
  names: Names;
  /** Other names in use, in any language. Search accepts them. */
  aliases: readonly string[];
  /** A genus, a family or several species where anglers treat them as one. */
  scientificNames: readonly [string, ...string[]];
  /** Full grown, without tails or feelers. A crab is measured across the shell. */
  lengthMm: Span;
  waters: readonly [WaterKind, ...WaterKind[]];
  /** `relatives`: similar species take its place there, and the same imitations serve. */
  foundIn: Partial<Record<Continent, 'itself' | 'relatives'>>;
  /** When fish meet it in numbers. For an insect, when it hatches or falls on the water. */
  months: readonly Month[];
  peakMonths: readonly Month[];
  /** The water temperature at which it gets going, or `null` where that does not decide it. */
  activeFromC: number | null;
  /** When it is most exposed to fish. */
  dayParts: readonly [DayPart, ...DayPart[]];
  /** Youngest first. */
  stages: readonly [LifeStage, ...LifeStage[]];
  /** Best first. */
  imitatedBy: readonly GuideRef<'lure' | 'bait'>[];
}

export interface ForageText {
  summary: Prose;
  /** How to recognise it. */
  fieldMarks: Prose[];
  habitat: Prose;
  stages: Partial<Record<LifeStage, Prose>>;
  /** How to fish when it is what they are eating. */
  matching: Prose;
}
