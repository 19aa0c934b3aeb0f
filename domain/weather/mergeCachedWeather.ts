import type { Forecast } from '@/types/forecast';

/** Fills what an outage left out of `fetched` from `cached`. The weather keeps its original age. */
export function mergeCachedWeather(fetched: Forecast, cached: Forecast | null): Forecast {
  const merged = { ...fetched, seasonal: fetched.seasonal ?? cached?.seasonal };
  if (fetched.weatherGap !== 'unavailable' || !cached?.weather) return merged;
  return { ...merged, weather: cached.weather, weatherGap: undefined };
}
