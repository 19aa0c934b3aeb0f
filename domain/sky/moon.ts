import { getMoonIllumination, getMoonPosition, getMoonTimes } from 'suncalc';

import type { Instant, LocalDate, Position } from '@/types/measures';
import { remembered } from '@/utils/remembered';
import { DAY_MS } from '@/utils/time';

import { readLocalDay, type ZonedPosition } from './localDay';

const MEAN_LUNATION_MS = 29.530588861 * DAY_MS;
/** The first mean new moon of 2000. */
const FIRST_NEW_MOON = Date.UTC(2000, 0, 6, 14, 20);

/** Each name holds up to its phase. New, full and the quarters get about a day on either side. */
const PHASE_NAMES = [
  [0.034, 'new'],
  [0.216, 'waxing-crescent'],
  [0.284, 'first-quarter'],
  [0.466, 'waxing-gibbous'],
  [0.534, 'full'],
  [0.716, 'waning-gibbous'],
  [0.784, 'last-quarter'],
  [0.966, 'waning-crescent'],
] as const;
export type MoonPhaseName = (typeof PHASE_NAMES)[number][1];

export interface Moon {
  /** 0 is new and 0.5 is full. */
  phase: number;
  name: MoonPhaseName;
  litPct: number;
  waxing: boolean;
}

export interface MoonDay {
  moonrise: Instant | null;
  moonset: Instant | null;
  /** Set on a day when the moon neither rises nor sets. */
  always: 'up' | 'down' | null;
}

export function moonPhaseName(phase: number): MoonPhaseName {
  return PHASE_NAMES.find(([until]) => phase < until)?.[1] ?? 'new';
}

export function moonAt(at: Instant): Moon {
  const { phase, fraction, waxing } = getMoonIllumination(new Date(at));
  return { phase, name: moonPhaseName(phase), litPct: 100 * fraction, waxing };
}

export function moonAltitudeDeg({ lat, lon }: Position, at: Instant): number {
  return getMoonPosition(new Date(at), lat, lon).altitude;
}

export function moonDay(place: ZonedPosition, date: LocalDate): MoonDay {
  const { timeOf, side } = readLocalDay(date, place.timeZone, (day, offsetMinutes) =>
    getMoonTimes(day, place.lat, place.lon, offsetMinutes),
  );
  const moonrise = timeOf((times) => times.rise);
  const moonset = timeOf((times) => times.set);
  return { moonrise, moonset, always: moonrise === null && moonset === null ? side : null };
}

/** Even numbers are new moons and odd ones are full. There are only 25 a year to remember. */
const newOrFullMoon = remembered((number: number): Instant => {
  let at = FIRST_NEW_MOON + (number * MEAN_LUNATION_MS) / 2;
  // The true rate is within a fifth of the mean, so five rounds turn 14 hours into seconds.
  for (let round = 0; round < 5; round++) {
    const lunationsPast = moonAt(at).phase - number / 2;
    at -= (lunationsPast - Math.round(lunationsPast)) * MEAN_LUNATION_MS;
  }
  return at;
});

/** Counted in time, since two days are no fixed share of the moon's uneven phase. */
export function nearestNewOrFull(at: Instant): { moon: 'new' | 'full'; daysAway: number } {
  const earlier = Math.floor((2 * (at - FIRST_NEW_MOON)) / MEAN_LUNATION_MS);
  const sinceMs = Math.abs(at - newOrFullMoon(earlier));
  const untilMs = Math.abs(newOrFullMoon(earlier + 1) - at);
  const nearest = sinceMs <= untilMs ? earlier : earlier + 1;
  return {
    moon: nearest % 2 === 0 ? 'new' : 'full',
    daysAway: Math.min(sinceMs, untilMs) / DAY_MS,
  };
}
