import type { Weather } from '@/types/forecast';
import type { Instant } from '@/types/measures';
import { HOUR_MS } from '@/utils/time';

export const STALE_AFTER_MS = 6 * HOUR_MS;

/** Only weather ages. Sun, moon and tide are as true next week as today. */
export function isStale(weather: Pick<Weather, 'fetchedAt'> | undefined, now: Instant): boolean {
  return weather !== undefined && now - weather.fetchedAt > STALE_AFTER_MS;
}

/** The server's cache lifetime. An earlier request would return the same readings. */
export const REFRESH_AFTER_MS = HOUR_MS;

export function isRefreshDue(
  weather: Pick<Weather, 'fetchedAt'> | undefined,
  now: Instant,
): boolean {
  return weather === undefined || now - weather.fetchedAt > REFRESH_AFTER_MS;
}
