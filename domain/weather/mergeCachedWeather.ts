import type { Forecast } from '@/types/forecast';

/** Adds the weather of `cached`, with its original age, if an outage left `fetched` without any. */
export function mergeCachedWeather(fetched: Forecast, cached: Forecast | null): Forecast {
  if (fetched.weatherGap !== 'unavailable' || !cached?.weather) return fetched;
  return { ...fetched, weather: cached.weather, weatherGap: undefined };
}
