import { randomUUID } from 'node:crypto';

import { aCatch, aTrip, put } from '../support/factories';

export const HOUR_MS = 3_600_000;
const FIRST_MIDNIGHT = Date.parse('2026-08-01T00:00Z');

export const buildLure = (name) => ({ stockId: null, boxId: null, name });

export const repeatItem = (count, item) => Array.from({ length: count }, () => item);

/** The sun rises at 06:00 and sets at 18:00 UTC on the day that starts at `midnight`. */
export const buildConditions = (midnight, readings = {}) => ({
  airTempC: 14,
  waterTempC: 15,
  waterTempOrigin: 'measured',
  pressureHpa: 1012,
  pressureChangeHpa: 0,
  windMs: 4,
  windDirDeg: 200,
  cloudPct: 20,
  rainMm: 0,
  moonPhase: 0.25,
  sunAltitudeDeg: 30,
  tideState: 'unknown',
  sunrise: midnight + 6 * HOUR_MS,
  sunset: midnight + 18 * HOUR_MS,
  ...readings,
});

/**
 * Builds one trip a day from `tripSpecs`. A spec holds trip fields, plus `startHour`, `hours`,
 * `readings`, and either `fishCount` or the fields of its `catches`.
 */
export function buildLog(tripSpecs) {
  const log = { trips: [], catches: [], spots: [], boxLures: [] };
  for (const [index, spec] of tripSpecs.entries()) {
    const { startHour = 10, hours = 3, readings, fishCount = 0, catches, ...fields } = spec;
    const midnight = FIRST_MIDNIGHT + index * 24 * HOUR_MS;
    const start = midnight + startHour * HOUR_MS;
    const conditions = buildConditions(midnight, readings);
    const trip = aTrip({
      id: randomUUID(),
      start,
      end: start + hours * HOUR_MS,
      conditions,
      ...fields,
    });
    const catchDefaults = {
      tripId: trip.id,
      spotId: trip.spotId,
      caughtAt: start,
      localDate: new Date(start).toISOString().slice(0, 10),
      conditions,
    };
    log.trips.push(trip);
    for (const catchFields of catches ?? repeatItem(fishCount, {})) {
      log.catches.push(aCatch({ ...catchDefaults, ...catchFields }));
    }
  }
  return log;
}

/** Returns the database changes that create the trips and catches of `tripSpecs`. */
export function buildLogChanges(tripSpecs) {
  const { trips, catches } = buildLog(tripSpecs);
  return [
    ...trips.map(({ id, ...fields }) => put('trips', fields, id)),
    ...catches.map(({ localDate, ...fields }) => put('catches', fields)),
  ];
}

/** Alternates cloudy trips with `cloudyFishCount` fish and clear trips with one. */
export function buildCloudTrips(tripCount, cloudyFishCount, fields = {}) {
  return Array.from({ length: tripCount }, (_, index) =>
    index % 2 === 0
      ? { readings: { cloudPct: 90 }, fishCount: cloudyFishCount, ...fields }
      : { fishCount: 1, ...fields },
  );
}
