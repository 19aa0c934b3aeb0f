import type { Series, TideTurn } from '@/types/forecast';
import type { Instant, LocalDate } from '@/types/measures';
import { instantAt } from '@/utils/localTime';
import { MINUTE_MS } from '@/utils/time';

import { STEP_MS, type Site } from '../bite/site';
import { moonAltitudeDeg, moonDay, type MoonDay } from '../sky/moon';
import { sunAt, sunDay, type SunDay } from '../sky/sun';
import { tideAt } from '../tide/tideAt';
import { hourIndexOf, readingAt } from '../weather/series';

const TICK_TIMES = ['06:00', '12:00', '18:00'];
/** About one pixel of the light lane. */
const LIGHT_STEP_MS = 5 * MINUTE_MS;
/** Apparent sun altitudes, which include refraction. */
const SUNRISE_ALTITUDE_DEG = -0.35;
const CIVIL_TWILIGHT_ALTITUDE_DEG = -5.5;

export interface LightSegment {
  phase: 'night' | 'twilight' | 'day';
  start: Instant;
  end: Instant;
}

/** One local day. Each series has a value for every score step from `start` to `end`, inclusive. */
export interface DayChartData {
  start: Instant;
  end: Instant;
  /** Every sixth hour on the local clock, which is uneven on a day when the clocks change. */
  ticks: Instant[];
  light: LightSegment[];
  sun: SunDay;
  moon: MoonDay;
  moonAltitudeDeg: Series;
  tideLevelM: Series;
  tideTurns: TideTurn[];
  airTempC: Series;
  pressureHpa: Series;
  windMs: Series;
}

function getLightPhase(altitudeDeg: number): LightSegment['phase'] {
  if (altitudeDeg > SUNRISE_ALTITUDE_DEG) return 'day';
  return altitudeDeg > CIVIL_TWILIGHT_ALTITUDE_DEG ? 'twilight' : 'night';
}

/** Samples the altitude, because at high latitudes sun events can be absent or out of order. */
function listLightSegments({ place }: Site, start: Instant, end: Instant): LightSegment[] {
  const segments: LightSegment[] = [];
  for (let at = start; at < end; at += LIGHT_STEP_MS) {
    const phase = getLightPhase(sunAt(place, at + LIGHT_STEP_MS / 2).altitudeDeg);
    const previous = segments.at(-1);
    if (previous?.phase === phase) previous.end = at + LIGHT_STEP_MS;
    else segments.push({ phase, start: at, end: at + LIGHT_STEP_MS });
  }
  return segments;
}

export function buildDayChart(site: Site, date: LocalDate): DayChartData {
  const { place, hourly, tide } = site;
  const { start, end } = site.dayOn(date);
  const length = (end - start) / STEP_MS + 1;
  const times = Array.from({ length }, (_, step) => start + step * STEP_MS);
  const sampleWeather = (series: Series) =>
    times.map((at) => readingAt(series, hourIndexOf(hourly, at)));
  return {
    start,
    end,
    ticks: [start, ...TICK_TIMES.map((time) => instantAt(date, time, place.timeZone)), end],
    light: listLightSegments(site, start, end),
    sun: sunDay(place, date),
    moon: moonDay(place, date),
    moonAltitudeDeg: times.map((at) => moonAltitudeDeg(place, at)),
    tideLevelM: times.map((at) => (tide && tideAt(tide, at)?.levelM) ?? null),
    tideTurns: tide?.turns.filter(({ at }) => at >= start && at < end) ?? [],
    airTempC: sampleWeather(hourly.airTempC),
    pressureHpa: sampleWeather(hourly.pressureHpa),
    windMs: sampleWeather(hourly.windMs),
  };
}
