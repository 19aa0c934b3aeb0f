import { Q } from '@nozbe/watermelondb';

import type { LureUse } from '@/types/records';

import type { Db } from './openDb';
import { listRecords } from './readRecords';

const LATEST_CATCHES = 30;
const LATEST_TRIPS = 5;

/** The lures of the latest catches and trips, newest first, with repeats. */
export async function listRecentLures(db: Db): Promise<LureUse[]> {
  const [catches, trips] = await Promise.all([
    listRecords(db, 'catches', Q.sortBy('caught_at', Q.desc), Q.take(LATEST_CATCHES)),
    listRecords(
      db,
      'trips',
      Q.where('state', Q.notEq('planned')),
      Q.sortBy('start', Q.desc),
      Q.take(LATEST_TRIPS),
    ),
  ]);
  return [
    ...catches.flatMap(({ lure, caughtAt }) => (lure ? [{ lure, at: caughtAt }] : [])),
    ...trips.flatMap(({ luresFished, start }) =>
      (luresFished ?? []).map((lure) => ({ lure, at: start })),
    ),
  ]
    .sort((a, b) => b.at - a.at)
    .map(({ lure }) => lure);
}
