import type { Instant } from '@/types/measures';
import type { CatchFields, Trip, TripFields } from '@/types/records';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';

/** A session with no activity for this long is treated as forgotten. */
export const SESSION_IDLE_TIMEOUT_MS = 10 * HOUR_MS;

export interface ResolvedTrip extends Trip {
  /** Stored as active, but read as ended because a later trip has started. */
  isSuperseded: boolean;
}

export type TripTimes = Pick<TripFields, 'start' | 'end'>;
export type TripTimeError = 'end-before-start' | 'in-future' | 'catch-outside';
type CatchTime = Pick<CatchFields, 'caughtAt' | 'isTimeUnknown'>;

const floorToMinute = (at: Instant) => Math.floor(at / MINUTE_MS) * MINUTE_MS;

/** Returns the inclusive range of a trip, widened to whole minutes because forms have no seconds. */
export function getTripRange({ start, end }: TripTimes): [from: Instant, to: Instant] {
  return [
    floorToMinute(start),
    end === null ? Number.MAX_SAFE_INTEGER : floorToMinute(end) + MINUTE_MS - 1,
  ];
}

export function isDuringTrip(trip: TripTimes, at: Instant): boolean {
  const [from, to] = getTripRange(trip);
  return at >= from && at <= to;
}

/** Returns the time of the latest catch, or the trip's start if it has none. */
export function getLastActivity(trip: TripTimes, catches: readonly CatchTime[]): Instant {
  return Math.max(trip.start, ...catches.map(({ caughtAt }) => caughtAt));
}

/** Validates the times of a started trip against the clock and its catches. */
export function findTripTimeError(
  trip: TripTimes,
  catches: readonly CatchTime[],
  now: Instant,
): TripTimeError | null {
  if (trip.end !== null && trip.end <= trip.start) return 'end-before-start';
  if ((trip.end ?? trip.start) > now) return 'in-future';
  const timedCatches = catches.filter(({ isTimeUnknown }) => !isTimeUnknown);
  return timedCatches.every(({ caughtAt }) => isDuringTrip(trip, caughtAt))
    ? null
    : 'catch-outside';
}
