// Zone rules come from a bundled table, because Hermes on iOS misreports offsets through Intl.
import moment from 'moment-timezone';

import type { Instant, LocalDate } from '@/types/measures';

import { DAY_MS, MINUTE_MS } from './time';

export function isTimeZone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

/** Minutes ahead of UTC. */
export function offsetMinutes(at: Instant, timeZone: string): number {
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new RangeError('Unknown time zone');
  return 0 - zone.utcOffset(at);
}

/** A date whose UTC fields read as the clock on the wall in that zone. */
export function wallClock(at: Instant, timeZone: string): Date {
  return new Date(at + offsetMinutes(at, timeZone) * MINUTE_MS);
}

export function localDateOf(at: Instant, timeZone: string): LocalDate {
  return wallClock(at, timeZone).toISOString().slice(0, 10);
}

/** The wall clock as HH:mm. */
export function localTimeOf(at: Instant, timeZone: string): string {
  return wallClock(at, timeZone).toISOString().slice(11, 16);
}

/** A time that occurs twice gives the first; one skipped by a clock change moves forward. */
export function instantAt(date: LocalDate, time: string, timeZone: string): Instant {
  return moment.tz(`${date}T${time}`, timeZone).valueOf();
}

export function startOfDay(date: LocalDate, timeZone: string): Instant {
  return instantAt(date, '00:00', timeZone);
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}
