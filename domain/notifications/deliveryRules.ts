import type { Instant, LocalDate } from '@/types/measures';
import type { LicenceFields } from '@/types/records';
import { addDays, instantAt, localDateOf } from '@/utils/localTime';
import { DAY_MS, MINUTE_MS } from '@/utils/time';

import type { Spell } from '../bite/windows';
import { deferPastQuietHours, findQuietPeriod, type QuietSchedule } from './quietHours';

/** Limits how old a notification's forecast can be if the app never runs again. */
const WINDOW_HORIZON_MS = 4 * DAY_MS;
const MIN_LEAD_TIME_MS = 30 * MINUTE_MS;
const MARGIN_BEFORE_QUIET_HOURS_MS = 15 * MINUTE_MS;
const LICENCE_REMINDER_DAYS = [14, 1];
const LICENCE_REMINDER_TIME = '10:00';

/** Returns the highest-peaking window of each local day that has not ended, by its start date. */
export function selectDailyWindows(
  windows: readonly Spell[],
  { now, timeZone, minimumScore }: { now: Instant; timeZone: string; minimumScore: number },
): Map<LocalDate, Spell> {
  const candidates = windows.filter(
    ({ start, end, peak }) =>
      end > now && start < now + WINDOW_HORIZON_MS && peak.score >= minimumScore,
  );
  const windowsByDate = new Map<LocalDate, Spell>();
  for (const window of candidates) {
    const date = localDateOf(window.start, timeZone);
    const best = windowsByDate.get(date);
    if (!best || window.peak.score > best.peak.score) windowsByDate.set(date, window);
  }
  return windowsByDate;
}

/** A time within quiet hours moves to their end, or before their start if the end is too late. */
export function getWindowDeliveryTime(
  windowStart: Instant,
  leadTimeMs: number,
  schedule: QuietSchedule,
): Instant {
  const quietPeriod = findQuietPeriod(windowStart - leadTimeMs, schedule);
  if (!quietPeriod) return windowStart - leadTimeMs;
  if (windowStart - quietPeriod.end >= MIN_LEAD_TIME_MS) return quietPeriod.end;
  return quietPeriod.start - MARGIN_BEFORE_QUIET_HOURS_MS;
}

/** Only dates after `validFrom` count, so a day ticket has no reminder. */
export function listLicenceReminderTimes(
  { validFrom, validTo }: Pick<LicenceFields, 'validFrom' | 'validTo'>,
  schedule: QuietSchedule,
): Instant[] {
  if (validTo === null) return [];
  return LICENCE_REMINDER_DAYS.map((dayCount) => addDays(validTo, -dayCount))
    .filter((date) => date > validFrom)
    .map((date) => instantAt(date, LICENCE_REMINDER_TIME, schedule.timeZone))
    .map((at) => deferPastQuietHours(at, schedule));
}

/**
 * Returns when to deliver a notification, or `null` if it was already delivered or is too late.
 * `scheduledAt` is its time from the previous run. That time is kept if a new forecast has moved
 * `plannedAt` into the past, since the notification would otherwise be lost.
 */
export function resolveDeliveryTime(
  plannedAt: Instant,
  scheduledAt: Instant | undefined,
  now: Instant,
): Instant | null {
  if (scheduledAt !== undefined && scheduledAt <= now) return null;
  return plannedAt > now ? plannedAt : (scheduledAt ?? null);
}
