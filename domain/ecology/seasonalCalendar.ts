// Maps the guide's months onto the dates of one spot, by how much warmer or colder its water is than
// the water that the guide's months describe. Every constant is model-estimated.
import type { Continent } from '@/types/forage';
import type { Instant, LocalDate, Month, Position } from '@/types/measures';
import { MODE_OF_WATER, type WaterMode } from '@/types/water';
import { addDays } from '@/utils/localTime';
import { clamp } from '@/utils/maths';
import { DAY_MS, YEAR_MS } from '@/utils/time';

import { northernMonthOf } from '../sky/season';
import { seasonalWater } from '../water/seasonal';
import type { Place } from '../water/waterTemperature';

const REFERENCE_POSITIONS: Record<Continent, Record<WaterMode, Position>> = {
  europe: { freshwater: { lat: 52.5, lon: 6 }, marine: { lat: 54, lon: 3 } },
  'north-america': { freshwater: { lat: 42, lon: -83 }, marine: { lat: 39, lon: -74 } },
};
/** Temperate water warms by about one degree in this many days in spring. */
const SHIFT_DAYS_PER_DEGREE = 6;
const MAX_SHIFT_DAYS = 42;
/** The present departure from the usual temperature decays by a factor of e in this time. */
const ANOMALY_DECAY_MS = 45 * DAY_MS;
/** Northern water warms fastest about the first of May. */
const FASTEST_WARMING = Date.UTC(2000, 4, 1);

export interface SeasonalCalendar {
  /** The usual temperature of the guide's reference water. */
  getReferenceTempC(date: LocalDate): number;
  /** Positive if the season at the spot is ahead of the guide's. */
  getShiftDays(date: LocalDate): number;
  /** The month whose guide entries apply at the spot. */
  getGuideMonth(date: LocalDate): Month;
}

/** Returns `null` outside the continents that the guide covers. */
export function getContinent({ lat, lon }: Position): Continent | null {
  if (lat > 15 && lon < -30) return 'north-america';
  return lat > 34 && lon < 60 ? 'europe' : null;
}

/** `waterTempC` is the temperature at `place` at the instant `now`. */
export function createSeasonalCalendar(
  place: Place,
  now: Instant,
  waterTempC: number,
): SeasonalCalendar {
  const { water, lat } = place;
  const referencePosition =
    REFERENCE_POSITIONS[getContinent(place) ?? 'europe'][MODE_OF_WATER[water]];
  const getNorthernReferenceC = seasonalWater({ ...referencePosition, water });
  const getUsualTempC = seasonalWater(place);
  const anomalyC = waterTempC - getUsualTempC(now);
  const toNorthernInstant = (date: LocalDate) => Date.parse(date) + (lat < 0 ? YEAR_MS / 2 : 0);
  const getReferenceTempC = (date: LocalDate) => getNorthernReferenceC(toNorthernInstant(date));

  function getShiftDays(date: LocalDate): number {
    const at = Date.parse(date);
    const tempC = getUsualTempC(at) + anomalyC * Math.exp(-Math.abs(at - now) / ANOMALY_DECAY_MS);
    const springShiftDays = SHIFT_DAYS_PER_DEGREE * (tempC - getReferenceTempC(date));
    // 1 in spring and -1 in autumn: warm water advances the one and delays the other.
    const warmingRate = Math.cos(
      (2 * Math.PI * (toNorthernInstant(date) - FASTEST_WARMING)) / YEAR_MS,
    );
    return Math.round(clamp(springShiftDays, -MAX_SHIFT_DAYS, MAX_SHIFT_DAYS) * warmingRate);
  }

  return {
    getReferenceTempC,
    getShiftDays,
    getGuideMonth: (date) => northernMonthOf(addDays(date, getShiftDays(date)), lat),
  };
}
