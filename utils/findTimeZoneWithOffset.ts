import type { Instant } from '@/types/measures';

import { isTimeZone, offsetMinutes } from './localTime';

/**
 * Returns a zone that is `utcOffsetMinutes` ahead of UTC at `at`. That is `preferredZone` if it has
 * this offset, and also if no fixed-offset zone has it.
 */
export function findTimeZoneWithOffset(
  utcOffsetMinutes: number,
  at: Instant,
  preferredZone: string,
): string {
  if (offsetMinutes(at, preferredZone) === utcOffsetMinutes) return preferredZone;
  // The sign in the name of an Etc zone is inverted by convention.
  const fixedZone = `Etc/GMT${utcOffsetMinutes > 0 ? '-' : '+'}${Math.abs(utcOffsetMinutes) / 60}`;
  return isTimeZone(fixedZone) ? fixedZone : preferredZone;
}
