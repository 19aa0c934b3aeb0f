import type { Forecast, HourlyWeather, Tide } from '@/types/forecast';
import type { Instant, LocalDate } from '@/types/measures';
import { MODE_OF_WATER, type WaterMode } from '@/types/water';
import { addDays, startOfDay } from '@/utils/localTime';
import { remembered } from '@/utils/remembered';
import { MINUTE_MS } from '@/utils/time';

import { nearestNewOrFull } from '../sky/moon';
import { sunAt, type SunPosition } from '../sky/sun';
import { tideMovement } from '../tide/tideAt';
import { waterTemperature, type Place, type WaterTemperature } from '../water/waterTemperature';
import { hourIndexOf, readingAt } from '../weather/series';
import { summariseWeather, type WeatherSummary } from '../weather/summariseWeather';
import { NO_WEATHER, pressureChangeAt, weatherUntil } from '../weather/weatherAt';
import { moonFit, pressureFit, windFit } from './fits';

export const STEP_MS = 15 * MINUTE_MS;
/** Days from today that are scored on weather and tide. Later ones have sun, moon and season. */
export const FORECAST_DAYS = 10;

/** The readings of one step, and the fits that are the same for every fish. `null` is missing. */
export interface Step {
  sun: SunPosition;
  water: WaterTemperature;
  moonFit: number;
  tideFit: number | null;
  windFit: number | null;
  pressureFit: number | null;
}

export interface SiteDay {
  date: LocalDate;
  start: Instant;
  end: Instant;
  /** Re-normalising can flatter seasonal days, so compare a day only with those of its basis. */
  basis: 'weather' | 'seasonal';
  weather: WeatherSummary | null;
}

/** All that is known of one place. It keeps what it has read, so share it between models. */
export interface Site {
  place: Place;
  mode: WaterMode;
  today: LocalDate;
  hourly: HourlyWeather;
  tide: Tide | null;
  waterAt(at: Instant): WaterTemperature;
  /** The step that holds an instant. */
  stepAt(at: Instant): Step;
  dayOn(date: LocalDate): SiteDay;
}

/** Every instant has the score of the quarter-hour that it falls in. */
export function startOfStep(at: Instant): Instant {
  return Math.floor(at / STEP_MS) * STEP_MS;
}

/** `forecast` is `null` for a local-only user. `today` is the date at the place. */
export function surveySite(place: Place, forecast: Forecast | null, today: LocalDate): Site {
  const mode = MODE_OF_WATER[place.water];
  const midnightOn = remembered((date: LocalDate) => startOfDay(date, place.timeZone));
  const horizon = midnightOn(addDays(today, FORECAST_DAYS));
  const hourly = forecast?.weather ? weatherUntil(forecast.weather.hourly, horizon) : NO_WEATHER;
  const tide = (mode === 'marine' && forecast?.tide) || null;
  const tideMovementAt = tide && tideMovement(tide);
  const getForecastWater = waterTemperature(place, hourly, forecast?.seasonal);
  const getSeasonalWater = waterTemperature(place, NO_WEATHER, forecast?.seasonal);
  const waterAt = (at: Instant) => (at < horizon ? getForecastWater(at) : getSeasonalWater(at));

  const readStep = remembered((number: number): Step => {
    const at = number * STEP_MS;
    const isForecast = at < horizon;
    const hour = hourIndexOf(hourly, at);
    const windMs = isForecast ? readingAt(hourly.windMs, hour) : null;
    const changeHpa = isForecast ? pressureChangeAt(hourly, hour) : null;
    return {
      sun: sunAt(place, at),
      water: waterAt(at),
      moonFit: moonFit(nearestNewOrFull(at).daysAway),
      tideFit: isForecast && tideMovementAt ? tideMovementAt(at) : null,
      windFit: windMs === null ? null : windFit(windMs),
      pressureFit: changeHpa === null ? null : pressureFit(changeHpa),
    };
  });

  const dayOn = remembered((date: LocalDate): SiteDay => {
    const start = midnightOn(date);
    const end = midnightOn(addDays(date, 1));
    const weather = summariseWeather(hourly, start, end);
    return { date, start, end, basis: weather ? 'weather' : 'seasonal', weather };
  });

  const stepAt = (at: Instant) => readStep(Math.floor(at / STEP_MS));
  return { place, mode, today, hourly, tide, waterAt, stepAt, dayOn };
}
