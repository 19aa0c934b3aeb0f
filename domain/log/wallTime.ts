import type { Instant, LocalDate } from '@/types/measures';
import { instantAt, localDateOf, localTimeOf } from '@/utils/localTime';

/** A date and a time of day as a clock in `timeZone` shows them. */
export interface WallTime {
  date: LocalDate;
  /** HH:mm. */
  time: string;
  timeZone: string;
}

export function toWallTime(at: Instant, timeZone: string): WallTime {
  return { date: localDateOf(at, timeZone), time: localTimeOf(at, timeZone), timeZone };
}

export function toInstant({ date, time, timeZone }: WallTime): Instant {
  return instantAt(date, time, timeZone);
}
