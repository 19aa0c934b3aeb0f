import { getPosition, getTimes } from 'suncalc';

import type { Instant, LocalDate, Position } from '@/types/measures';

import { readLocalDay, type ZonedPosition } from './localDay';

export interface SunPosition {
  altitudeDeg: number;
  /** Clockwise from north, so under 180 while the sun climbs, in either hemisphere. */
  azimuthDeg: number;
  /** How fast it rises here at the equinox. Beyond 60° it counts as at 60°. */
  paceDegPerHour: number;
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

/** Dawn and dusk as fish keep them, which is longer than civil twilight. */
export const TWILIGHT_SUN_DEG = { from: -8, to: 10 };

export function sunAt({ lat, lon }: Position, at: Instant): SunPosition {
  const { altitude, azimuth } = getPosition(new Date(at), lat, lon);
  const paceDegPerHour = 15 * Math.max(0.5, Math.cos((lat * Math.PI) / 180));
  return { altitudeDeg: altitude, azimuthDeg: azimuth, paceDegPerHour };
}

export function isMorning(sun: SunPosition): boolean {
  return sun.azimuthDeg < 180;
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
