/** An inclusive range, low end first. Both ends are equal for a single value. */
export type Span = readonly [low: number, high: number];

/** Milliseconds since 1970 in UTC. */
export type Instant = number;

/** A calendar day at some place, as YYYY-MM-DD. */
export type LocalDate = string;

export type Month = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11 | 12;

export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
export type Season = (typeof SEASONS)[number];

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export interface Position {
  lat: number;
  lon: number;
}
