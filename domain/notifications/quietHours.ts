import type { Instant, LocalDate } from '@/types/measures';
import type { QuietHours } from '@/types/notifications';
import { addDays, instantAt, localDateOf } from '@/utils/localTime';

export interface QuietSchedule {
  quietHours: QuietHours;
  /** The phone's time zone, which can differ from the spot's. */
  timeZone: string;
}

/** Returns the quiet period that contains `at`, or `null`. Its `end` is exclusive. */
export function findQuietPeriod(at: Instant, { quietHours, timeZone }: QuietSchedule) {
  const { isEnabled, startHour, endHour } = quietHours;
  if (!isEnabled) return null;
  const getInstant = (date: LocalDate, hour: number) =>
    instantAt(date, `${String(hour).padStart(2, '0')}:00`, timeZone);

  const date = localDateOf(at, timeZone);
  const periods = [addDays(date, -1), date].map((startDate) => ({
    start: getInstant(startDate, startHour),
    end: getInstant(endHour < startHour ? addDays(startDate, 1) : startDate, endHour),
  }));
  return periods.find(({ start, end }) => at >= start && at < end) ?? null;
}

export function deferPastQuietHours(at: Instant, schedule: QuietSchedule): Instant {
  return findQuietPeriod(at, schedule)?.end ?? at;
}
