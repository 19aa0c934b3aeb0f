// An imported record can have a date but no time of day. Its instant is then only a sort key.
import type { Instant } from '@/types/measures';
import type { CatchFields, TripFields } from '@/types/records';
import { localDateOf, localTimeOf } from '@/utils/localTime';

type ZonedInstant = [at: Instant, timeZone: string];

function isSameTimeOfDay(first: ZonedInstant, second: ZonedInstant): boolean {
  return first[0] === second[0] || localTimeOf(...first) === localTimeOf(...second);
}

/** A catch's time stays unknown until an edit changes its time of day. A new date does not. */
export function isCatchTimeUnknown(
  saved: CatchFields,
  edited: Pick<CatchFields, 'caughtAt' | 'timeZone'>,
): boolean {
  if (!saved.isTimeUnknown) return false;
  return isSameTimeOfDay([saved.caughtAt, saved.timeZone], [edited.caughtAt, edited.timeZone]);
}

/** A trip's times stay unknown until an edit changes the time of day of its start or end. */
export function isTripTimeUnknown(
  saved: TripFields,
  edited: Pick<TripFields, 'start' | 'end' | 'timeZone'>,
): boolean {
  if (!saved.isTimeUnknown || saved.end === null || edited.end === null) return false;
  return (
    isSameTimeOfDay([saved.start, saved.timeZone], [edited.start, edited.timeZone]) &&
    isSameTimeOfDay([saved.end, saved.timeZone], [edited.end, edited.timeZone])
  );
}

/** Whether `at` is on one of the local dates from the trip's start to its end. */
export function isOnTripDate({ start, end, timeZone }: TripFields, at: Instant): boolean {
  const date = localDateOf(at, timeZone);
  return date >= localDateOf(start, timeZone) && date <= localDateOf(end ?? start, timeZone);
}
