// The conditions that pattern learning compares. Their bands are fixed in advance, because a search
// for the best threshold finds a false pattern in most logs.
import type { BiteModel } from '@/types/bite';
import type { Instant, Span } from '@/types/measures';
import type { ConditionsSnapshot } from '@/types/records';
import { DAY_MS, HOUR_MS } from '@/utils/time';

import { pressureCodeOf, windCodeOf } from '../bite/factorReadings';

/** Each condition splits trips into a first and a second band. */
export const CONDITION_BANDS = {
  twilight: ['twilight', 'notTwilight'],
  darkness: ['night', 'day'],
  temperature: ['idealWater', 'otherWater'],
  tide: ['movingTide', 'turningTide'],
  wind: ['breeze', 'otherWind'],
  cloud: ['cloudy', 'clear'],
  pressure: ['fallingPressure', 'otherPressure'],
  moon: ['newOrFullMoon', 'otherMoon'],
} as const;
export type Condition = keyof typeof CONDITION_BANDS;
export type ConditionBand = (typeof CONDITION_BANDS)[Condition][number];

/** Dawn and dusk extend this far to either side of sunrise and sunset. */
const TWILIGHT_MARGIN_MS = HOUR_MS;
const MIN_TWILIGHT_FRACTION = 1 / 3;
const MIN_CLOUDY_PCT = 60;
/** Two days, as a fraction of a lunation. */
const MAX_MOON_PHASE_OFFSET = 2 / 29.53;

/** A score that is 10 points higher went with 13% more fish in creel survey data. */
const LOG_RATE_PER_FULL_SCORE = 10 * Math.log(1.13);
/** How much higher a factor's fit typically is inside its best range than outside. Model-estimated. */
const TYPICAL_FIT_DIFFERENCE = 0.6;

interface TripWithConditions {
  start: Instant;
  end: Instant;
  conditions: ConditionsSnapshot;
}

/** Returns the fraction of `trip` that is inside an interval which repeats every day. */
function getDailyOverlapFraction(
  trip: TripWithConditions,
  from: Instant,
  durationMs: number,
): number {
  function getCoveredMs(until: Instant): number {
    const dayCount = Math.floor((until - from) / DAY_MS);
    return dayCount * durationMs + Math.min(durationMs, until - from - dayCount * DAY_MS);
  }
  return (getCoveredMs(trip.end) - getCoveredMs(trip.start)) / (trip.end - trip.start);
}

/** Uses the whole trip, because an evening trip usually starts in full daylight. */
function classifyLight(trip: TripWithConditions): 'twilight' | 'day' | 'night' | null {
  const { sunrise, sunset } = trip.conditions;
  if (sunrise === null || sunset === null) return null;
  const twilightFraction =
    getDailyOverlapFraction(trip, sunrise - TWILIGHT_MARGIN_MS, 2 * TWILIGHT_MARGIN_MS) +
    getDailyOverlapFraction(trip, sunset - TWILIGHT_MARGIN_MS, 2 * TWILIGHT_MARGIN_MS);
  if (twilightFraction >= MIN_TWILIGHT_FRACTION) return 'twilight';
  // At high latitudes a day's sunset can precede its sunrise.
  const daylightMs = (sunset - sunrise + DAY_MS) % DAY_MS;
  return getDailyOverlapFraction(trip, sunrise, daylightMs) >= 0.5 ? 'day' : 'night';
}

/** Returns, for each condition, whether `trip` is in its first band, or `null` if it is in neither. */
export function classifyTrip(
  trip: TripWithConditions,
  idealWaterC: Span,
): Record<Condition, boolean | null> {
  const { waterTempC, tideState, windMs, cloudPct, pressureChangeHpa, moonPhase } = trip.conditions;
  const light = classifyLight(trip);
  return {
    twilight: light === null ? null : light === 'twilight',
    darkness: light === null || light === 'twilight' ? null : light === 'night',
    temperature:
      waterTempC === null ? null : waterTempC >= idealWaterC[0] && waterTempC <= idealWaterC[1],
    tide: tideState === 'unknown' ? null : tideState === 'rising' || tideState === 'falling',
    wind: windMs === null ? null : windCodeOf(windMs) === 'ripple',
    cloud: cloudPct === null ? null : cloudPct >= MIN_CLOUDY_PCT,
    pressure:
      pressureChangeHpa === null
        ? null
        : pressureChangeHpa < 0 && pressureCodeOf(pressureChangeHpa) !== 'steady',
    moon: Math.abs(moonPhase - Math.round(2 * moonPhase) / 2) <= MAX_MOON_PHASE_OFFSET,
  };
}

/** Returns the log of the first band's catch rate over the second's that `model` implies. */
export function getPriorLogRatio(condition: Condition, { weights, rhythm }: BiteModel): number {
  const scoreDifferences: Record<Condition, number> = {
    // Most trips outside twilight are by day.
    twilight: weights.light * ((rhythm.dawn + rhythm.dusk) / 2 - rhythm.day),
    darkness: weights.light * (rhythm.night - rhythm.day),
    temperature: weights.temperature * TYPICAL_FIT_DIFFERENCE,
    tide: weights.tide * TYPICAL_FIT_DIFFERENCE,
    wind: weights.wind * TYPICAL_FIT_DIFFERENCE,
    cloud: 0,
    pressure: weights.pressure * TYPICAL_FIT_DIFFERENCE,
    moon: weights.moon * TYPICAL_FIT_DIFFERENCE,
  };
  return LOG_RATE_PER_FULL_SCORE * scoreDifferences[condition];
}
