import type { Instant, LocalDate } from '@/types/measures';

import { findZoneRules } from './findZoneRules';
import { DAY_MS, MINUTE_MS } from './time';

export function isTimeZone(name: string): boolean {
  return findZoneRules(name) !== null;
}

function getZone(timeZone: string) {
  const zone = findZoneRules(timeZone);
  if (!zone) throw new RangeError(`timeZone "${timeZone}" is not an IANA time zone.`);
  return zone;
}

/** Minutes ahead of UTC. */
export function offsetMinutes(at: Instant, timeZone: string): number {
  return 0 - getZone(timeZone).utcOffset(at);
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

/**
 * Converts a wall-clock reading, given as if it were UTC, to an instant. A time that occurs twice
 * gives the first; one skipped by a clock change moves forward.
 */
export function convertWallClock(wallMs: number, timeZone: string): Instant {
  const zone = getZone(timeZone);
  const earlierOffset = zone.utcOffset(wallMs - DAY_MS);
  const isNearClockChange = earlierOffset !== zone.utcOffset(wallMs + DAY_MS);
  // `parse` scans every transition of the zone, while `utcOffset` does a binary search.
  const minutesBehindUtc = isNearClockChange ? zone.parse(wallMs) : earlierOffset;
  return Math.round(wallMs + minutesBehindUtc * MINUTE_MS);
}

/** `time` is HH:mm. */
export function instantAt(date: LocalDate, time: string, timeZone: string): Instant {
  return convertWallClock(Date.parse(`${date}T${time}:00Z`), timeZone);
}

export function startOfDay(date: LocalDate, timeZone: string): Instant {
  return instantAt(date, '00:00', timeZone);
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}
