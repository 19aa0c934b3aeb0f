import type { Instant } from '@/types/measures';

/** `entries` are sorted by `at`. Returns the first one if the clock was set back before it. */
export function findCurrentEntry<Entry extends { at: Instant }>(
  entries: readonly Entry[],
  now: Instant,
): Entry | undefined {
  return entries.findLast(({ at }) => at <= now) ?? entries[0];
}
