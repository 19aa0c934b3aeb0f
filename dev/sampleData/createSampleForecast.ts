import type { Forecast, Tide } from '@/types/forecast';
import type { Instant } from '@/types/measures';
import type { SpotFields } from '@/types/records';
import { MODE_OF_WATER } from '@/types/water';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';

import { sampleAir, sampleSea } from '../server/weather/sampleWeather';

/** Fresh water temperature is estimated from this much air temperature history. */
const AIR_HISTORY_MS = 21 * DAY_MS;
const TIDE_HALF_PERIOD_MS = 372.6 * MINUTE_MS;
const TIDE_STEP_MINUTES = 15;

/** A made-up semidiurnal tide of 2 m range. */
function createSampleTide(start: Instant, end: Instant): Tide {
  const getLevelM = (at: Instant) => 1.3 + Math.cos((Math.PI * at) / TIDE_HALF_PERIOD_MS);
  const stepMs = TIDE_STEP_MINUTES * MINUTE_MS;
  const firstTurnIndex = Math.floor(start / TIDE_HALF_PERIOD_MS);
  return {
    station: { id: 'sample', name: 'Sample', distanceKm: 0, datum: 'LAT', credit: '' },
    start,
    stepMinutes: TIDE_STEP_MINUTES,
    levelsM: Array.from({ length: (end - start) / stepMs }, (_, index) =>
      getLevelM(start + index * stepMs),
    ),
    turns: Array.from({ length: (end - start) / TIDE_HALF_PERIOD_MS + 2 }, (_, index) => {
      const turnIndex = firstTurnIndex + index;
      const at = turnIndex * TIDE_HALF_PERIOD_MS;
      return { at, levelM: getLevelM(at), type: turnIndex % 2 === 0 ? 'high' : 'low' };
    }),
  };
}

/** The development server's weather at `spot`, for the day that follows `tripStart`. */
export function createSampleForecast(spot: SpotFields, tripStart: Instant): Forecast {
  const isMarine = MODE_OF_WATER[spot.water] === 'marine';
  const tripHour = Math.floor(tripStart / HOUR_MS) * HOUR_MS;
  const start = tripHour - (isMarine ? DAY_MS : AIR_HISTORY_MS);
  const end = tripHour + DAY_MS;
  const hours = Array.from(
    { length: (end - start) / HOUR_MS },
    (_, index) => start + index * HOUR_MS,
  );
  const air = hours.map((at) => sampleAir(spot, at, isMarine));
  return {
    weather: {
      fetchedAt: tripStart,
      credit: { name: 'Sample', url: null },
      sample: true,
      hourly: {
        start,
        airTempC: air.map((hour) => hour.temperature_2m),
        pressureHpa: air.map((hour) => hour.pressure_msl),
        windMs: air.map((hour) => hour.wind_speed_10m),
        gustMs: air.map((hour) => hour.wind_gusts_10m),
        windDirDeg: air.map((hour) => hour.wind_direction_10m),
        cloudPct: air.map((hour) => hour.cloud_cover),
        rainMm: air.map((hour) => hour.precipitation),
        weatherCode: air.map((hour) => hour.weather_code),
        seaTempC: isMarine
          ? hours.map((at) => sampleSea(spot, at).sea_surface_temperature)
          : undefined,
      },
    },
    tide: isMarine ? createSampleTide(start, end) : undefined,
  };
}
