import type { FishId } from '@/types/guideIds';
import type { LocalDate, Position } from '@/types/measures';
import type { Spot } from '@/types/records';

/** With fewer trips, one good day decides the catch rate. */
export const MIN_RELIABLE_TRIP_COUNT = 3;

export interface TripSummary {
  id: string;
  spotId: string | null;
  localDate: LocalDate;
}

export interface CatchSummary extends TripSummary {
  tripId: string | null;
  speciesId: FishId | null;
  fishCount: number;
  position: Position | null;
}

export interface SpotRecord {
  /** Includes blank trips. */
  tripCount: number;
  blankTripCount: number;
  fishCount: number;
}

/**
 * Returns the record of each spot that has been fished, by spot id. Catches outside the spot's
 * ended trips imply one trip for each day on which it has none.
 */
export function computeSpotRecords(
  endedTrips: readonly TripSummary[],
  catches: readonly CatchSummary[],
): Map<string, SpotRecord> {
  const records = new Map<string, SpotRecord>();
  function getRecord(spotId: string): SpotRecord {
    const record = records.get(spotId) ?? { tripCount: 0, blankTripCount: 0, fishCount: 0 };
    records.set(spotId, record);
    return record;
  }

  const tripIdsWithCatch = new Set(catches.map(({ tripId }) => tripId));
  const spotIdByTripId = new Map<string | null, string>();
  const fishedSpotDays = new Set<string>();
  for (const { id, spotId, localDate } of endedTrips) {
    if (spotId === null) continue;
    spotIdByTripId.set(id, spotId);
    fishedSpotDays.add(`${spotId}/${localDate}`);
    getRecord(spotId).tripCount++;
    if (!tripIdsWithCatch.has(id)) getRecord(spotId).blankTripCount++;
  }

  for (const fish of catches) {
    const tripSpotId = spotIdByTripId.get(fish.tripId);
    // A catch without any place counts for no spot, even during a trip.
    const spotId = fish.spotId ?? (fish.position && tripSpotId);
    if (!spotId) continue;
    getRecord(spotId).fishCount += fish.fishCount;
    const spotDay = `${spotId}/${fish.localDate}`;
    if (spotId === tripSpotId || fishedSpotDays.has(spotDay)) continue;
    fishedSpotDays.add(spotDay);
    getRecord(spotId).tripCount++;
  }
  return records;
}

export function getCatchRate({ fishCount, tripCount }: SpotRecord): number {
  return fishCount / tripCount;
}

/** The fished spots, highest catch rate first. Of equal rates, the one with more trips leads. */
export function compareSpots(spots: readonly Spot[], records: ReadonlyMap<string, SpotRecord>) {
  return spots
    .flatMap((spot) => {
      const record = records.get(spot.id);
      return record ? [{ spot, record, catchRate: getCatchRate(record) }] : [];
    })
    .sort((a, b) => b.catchRate - a.catchRate || b.record.tripCount - a.record.tripCount);
}

export type ComparedSpot = ReturnType<typeof compareSpots>[number];
