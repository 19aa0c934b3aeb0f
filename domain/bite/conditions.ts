import type { Forecast } from '@/types/forecast';
import type { Instant } from '@/types/measures';
import type { ConditionsSnapshot } from '@/types/records';
import { localDateOf } from '@/utils/localTime';
import { roundTo } from '@/utils/maths';

import { moonAt, type Moon } from '../sky/moon';
import { lightPhaseOf, sunAt, sunDay, type LightPhase } from '../sky/sun';
import { tideAt, type TideReading } from '../tide/tideAt';
import type { Place, WaterTemperature } from '../water/waterTemperature';
import { weatherAt, type WeatherReadings } from '../weather/weatherAt';
import { surveySite, type Site } from './site';

export interface Conditions extends WeatherReadings {
  water: WaterTemperature;
  sunAltitudeDeg: number;
  light: LightPhase;
  moon: Moon;
  /** `null` in fresh water, and at sea without tide data. */
  tide: TideReading | null;
}

export function conditionsAt(site: Site, at: Instant): Conditions {
  const sun = sunAt(site.place, at);
  return {
    ...weatherAt(site.hourly, at),
    water: site.waterAt(at),
    sunAltitudeDeg: sun.altitudeDeg,
    light: lightPhaseOf(sun),
    moon: moonAt(at),
    tide: site.tide && tideAt(site.tide, at),
  };
}

const rounded = (reading: number | null, decimals: number) =>
  reading === null ? null : roundTo(reading, decimals);

/** What a catch or trip stores. It takes any date: outside the forecast, weather is missing. */
export function snapshotAt(
  place: Place,
  forecast: Forecast | null,
  at: Instant,
): ConditionsSnapshot {
  const date = localDateOf(at, place.timeZone);
  const conditions = conditionsAt(surveySite(place, forecast, date), at);
  const { sunrise, sunset } = sunDay(place, date);
  return {
    airTempC: rounded(conditions.airTempC, 1),
    waterTempC: roundTo(conditions.water.tempC, 2),
    waterTempOrigin: conditions.water.origin,
    pressureHpa: rounded(conditions.pressureHpa, 1),
    pressureChangeHpa: rounded(conditions.pressureChangeHpa, 1),
    windMs: rounded(conditions.windMs, 1),
    windDirDeg: rounded(conditions.windDirDeg, 0),
    cloudPct: rounded(conditions.cloudPct, 0),
    rainMm: rounded(conditions.rainMm, 1),
    moonPhase: roundTo(conditions.moon.phase, 3),
    sunAltitudeDeg: roundTo(conditions.sunAltitudeDeg, 1),
    tideState: conditions.tide?.state ?? 'unknown',
    sunrise,
    sunset,
  };
}
