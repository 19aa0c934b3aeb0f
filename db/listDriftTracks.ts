import { Q } from '@nozbe/watermelondb';

import type { DateRange } from '@/domain/map/catchPins';
import type { Position } from '@/types/measures';

import { buildDateClauses } from './logPages';
import type { Db } from './openDb';
import { listRecords } from './readRecords';

const MAX_POINTS_PER_TRACK = 300;

export interface DriftTrack {
  tripId: string;
  positions: Position[];
}

/** Keeps evenly spaced points, and always the last one. */
function downsampleTrack(track: Position[]): Position[] {
  const step = Math.ceil(track.length / MAX_POINTS_PER_TRACK);
  return track.filter((_, index) => index % step === 0 || index === track.length - 1);
}

/** Returns the tracks of the latest `limit` trips in `dates` that have one. */
export async function listDriftTracks(
  db: Db,
  dates: DateRange,
  limit: number,
): Promise<DriftTrack[]> {
  const trips = await listRecords(
    db,
    'trips',
    ...buildDateClauses(dates),
    Q.where('fields', Q.includes('"driftTrack":[{')),
    Q.sortBy('start', Q.desc),
    Q.take(limit),
  );
  return trips.map(({ id, driftTrack }) => ({
    tripId: id,
    positions: downsampleTrack(driftTrack ?? []),
  }));
}
