import { getPosition, getTimes } from 'suncalc';

import type { Instant, LocalDate, Position } from '@/types/measures';

import { readLocalDay, type ZonedPosition } from './localDay';

export interface SunPosition {
  altitudeDeg: number;
  /** Negative while it sinks. */
  climbDegPerHour: number;
}

export type LightPhase = 'night' | 'dawn' | 'day' | 'dusk';

/** Any time can be absent in the far north and south, and sunset can come before sunrise. */
export interface SunDay {
  /** The start of civil twilight. */
  firstLight: Instant | null;
  sunrise: Instant | null;
  sunset: Instant | null;
  lastLight: Instant | null;
  /** Set on a day when the sun neither rises nor sets. */
  always: 'up' | 'down' | null;
}

const RADIANS_PER_DEG = Math.PI / 180;
const EARTH_DEG_PER_HOUR = 15;
/** Dawn and dusk as fish keep them, which is longer than civil twilight. */
export const TWILIGHT_SUN_DEG = { from: -8, to: 10 };

export function sunAt({ lat, lon }: Position, at: Instant): SunPosition {
  const { altitude, azimuth } = getPosition(new Date(at), lat, lon);
  const climb = Math.cos(lat * RADIANS_PER_DEG) * Math.sin(azimuth * RADIANS_PER_DEG);
  return { altitudeDeg: altitude, climbDegPerHour: EARTH_DEG_PER_HOUR * climb };
}

export function isMorning(sun: SunPosition): boolean {
  return sun.climbDegPerHour > 0;
}

export function lightPhaseOf(sun: SunPosition): LightPhase {
  if (sun.altitudeDeg < TWILIGHT_SUN_DEG.from) return 'night';
  if (sun.altitudeDeg > TWILIGHT_SUN_DEG.to) return 'day';
  return isMorning(sun) ? 'dawn' : 'dusk';
}

export function sunDay(place: ZonedPosition, date: LocalDate): SunDay {
  const { timeOf, side } = readLocalDay(date, place.timeZone, (day, offsetMinutes) =>
    getTimes(day, place.lat, place.lon, 0, offsetMinutes),
  );
  const sunrise = timeOf((times) => times.sunrise);
  const sunset = timeOf((times) => times.sunset);
  return {
    firstLight: timeOf((times) => times.dawn),
    sunrise,
    sunset,
    lastLight: timeOf((times) => times.dusk),
    always: sunrise === null && sunset === null ? side : null,
  };
}
