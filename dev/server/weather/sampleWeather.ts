// Made-up weather as a function of place and time alone, so that every request agrees with every
// other. One pressure field drifts east, and wind, cloud, rain and warmth all follow from it.
import { createNoise3D } from 'simplex-noise';

import type { Instant, Position } from '@/types/measures';
import { clamp, lerp, mean, smoothStep } from '@/utils/maths';
import { seededRandom } from '@/utils/seededRandom';
import { DAY_MS, HOUR_MS } from '@/utils/time';

import { continentality, normalAirC, normalSeaC, season, seasonality } from './climate';

const noise = createNoise3D(seededRandom(1653));
const DRIFT_DEG_PER_DAY = 18;
const LIGHTEST_AIR_MS = 0.8;

/** A smooth field from -1 to 1, with features of about the given size and lifetime. */
function field({ lat, lon }: Position, at: Instant, sizeDeg: number, lifeDays: number): number {
  const days = at / DAY_MS;
  return noise((lon - DRIFT_DEG_PER_DAY * days) / (1.6 * sizeDeg), lat / sizeDeg, days / lifeDays);
}

function pressureHpa(place: Position, at: Instant): number {
  const depthHpa =
    lerp(3, 19, smoothStep(15, 58, Math.abs(place.lat))) * (1 - 0.3 * season(place, at, 20));
  return 1014 + depthHpa * (field(place, at, 48, 14) + 0.25 * field(place, at, 21, 6));
}

/** Air circles a low anticlockwise in the north and clockwise in the south, over the westerlies. */
function wind(place: Position, at: Instant, isAtSea: boolean) {
  const here = pressureHpa(place, at);
  const northwardHpa = pressureHpa({ ...place, lat: place.lat + 1 }, at) - here;
  const eastwardHpa = pressureHpa({ ...place, lon: place.lon + 1.6 }, at) - here;
  const hemisphere = place.lat < 0 ? -1 : 1;
  const exposure = isAtSea ? 1.7 : 1;
  const eastMs = exposure * (1.5 - 3.1 * hemisphere * northwardHpa);
  const northMs = exposure * 3.1 * hemisphere * eastwardHpa;
  return {
    speedMs: exposure * LIGHTEST_AIR_MS + Math.hypot(eastMs, northMs),
    fromDeg: (Math.atan2(eastMs, northMs) * 180) / Math.PI + 180,
    polewardMs: (hemisphere * northMs) / exposure,
  };
}

/** WMO present-weather codes, as the protocol uses them. */
function weatherCode(cloudPct: number, rainMm: number, airC: number): number {
  if (rainMm < 0.05) return [20, 50, 80].filter((step) => cloudPct >= step).length;
  if (airC < 0.5) return rainMm < 1 ? 71 : 73;
  if (airC > 18 && rainMm > 1.5) return 95;
  if (rainMm < 0.5) return 51;
  return rainMm < 2.5 ? 61 : 63;
}

/** One hour's readings under the protocol's names, with wind in m/s. */
export function sampleAir(place: Position, at: Instant, isAtSea: boolean) {
  const pressure = pressureHpa(place, at);
  const { speedMs, fromDeg, polewardMs } = wind(place, at, isAtSea);
  // A front: cloud thickens and rain sets in as the pressure falls, and both clear behind it.
  const fallHpa = pressureHpa(place, at - 3 * HOUR_MS) - pressure;
  const lift = 0.3 * fallHpa + (1014 - pressure) / 30 + 0.6 * field(place, at, 9, 1.5);
  const cloud = smoothStep(-0.75, 0.4, lift - 0.15 * season(place, at, 0));
  const rainMm = 2.4 * clamp(lift - 0.5, 0, 2) ** 1.2;

  const solarHour = at / HOUR_MS + place.lon / 15;
  const afternoon = Math.cos((2 * Math.PI * (solarHour - 14.5)) / 24);
  const swingC = (isAtSea ? 1.5 : 4.5 + continentality(place)) * (1 + 0.35 * season(place, at, 0));
  const airC =
    normalAirC(place, at) +
    lerp(1, 5, seasonality(place)) * field(place, at, 110, 20) +
    0.5 * polewardMs +
    swingC * (1 - 0.55 * cloud) * afternoon;
  const windMs = speedMs * (1 + (isAtSea ? 0.03 : 0.2) * afternoon);

  return {
    temperature_2m: airC,
    pressure_msl: pressure,
    wind_speed_10m: windMs,
    wind_gusts_10m: windMs * (isAtSea ? 1.35 : 1.7) + rainMm,
    wind_direction_10m: fromDeg,
    cloud_cover: 100 * cloud,
    precipitation: rainMm,
    weather_code: weatherCode(100 * cloud, rainMm, airC),
  };
}

export function sampleSea(place: Position, at: Instant) {
  const recentWindMs = mean(
    [0, 3, 6, 9].map((hours) => wind(place, at - hours * HOUR_MS, true).speedMs),
  );
  return {
    sea_surface_temperature: Math.max(-1.5, normalSeaC(place, at) + field(place, at, 600, 60)),
    wave_height: 0.2 + 0.015 * recentWindMs ** 2,
  };
}
