import type { LocalDate, Month } from '@/types/measures';
import { addDays } from '@/utils/localTime';

export type SpawningPhase = 'before' | 'during' | 'after' | 'outside';

/** The length of the phases before and after spawning. */
const ADJACENT_PHASE_DAYS = 30;
const MAX_SEARCH_DAYS = 400;

export interface SpawningStatus {
  phase: SpawningPhase;
  /** The current spawning season, the one just past in the phase `after`, or else the next. */
  from: LocalDate;
  to: LocalDate;
}

/** Returns `null` if `spawningMonths` is empty. */
export function getSpawningStatus(
  spawningMonths: readonly Month[],
  today: LocalDate,
  getGuideMonth: (date: LocalDate) => Month,
): SpawningStatus | null {
  if (spawningMonths.length === 0) return null;
  const isSpawning = (dayOffset: number) =>
    spawningMonths.includes(getGuideMonth(addDays(today, dayOffset)));

  /** Returns the last offset in `direction` that has the same state as `startOffset`. */
  function findRunEnd(startOffset: number, direction: 1 | -1): number {
    const startState = isSpawning(startOffset);
    let offset = startOffset;
    while (
      Math.abs(offset - startOffset) < MAX_SEARCH_DAYS &&
      isSpawning(offset + direction) === startState
    ) {
      offset += direction;
    }
    return offset;
  }

  const createStatus = (phase: SpawningPhase, spawningOffset: number) => ({
    phase,
    from: addDays(today, findRunEnd(spawningOffset, -1)),
    to: addDays(today, findRunEnd(spawningOffset, 1)),
  });
  if (isSpawning(0)) return createStatus('during', 0);
  const nextOffset = findRunEnd(0, 1) + 1;
  if (nextOffset <= ADJACENT_PHASE_DAYS) return createStatus('before', nextOffset);
  const previousOffset = findRunEnd(0, -1) - 1;
  if (-previousOffset <= ADJACENT_PHASE_DAYS) return createStatus('after', previousOffset);
  return createStatus('outside', nextOffset);
}
