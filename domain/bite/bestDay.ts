import type { BiteDay } from './timeline';

/** The first day with the top score among those of one basis: the two kinds cannot be compared. */
export function bestDay(days: readonly BiteDay[], basis: BiteDay['basis']): BiteDay | null {
  return days
    .filter((day) => day.basis === basis)
    .reduce<BiteDay | null>((best, day) => (best && best.score >= day.score ? best : day), null);
}
