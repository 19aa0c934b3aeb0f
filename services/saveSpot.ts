import { writeRecords } from '@/db/writeRecords';
import { timeZoneAt } from '@/domain/sky/timeZoneAt';
import type { Spot, SpotFields } from '@/types/records';

import type { Phone } from './phone';

export type SpotDraft = Pick<SpotFields, 'name' | 'water' | 'lat' | 'lon' | 'tideStation'>;

/** Creates a spot, or changes `saved`. Resolves to its id. */
export async function saveSpot(
  { db, clock, newId }: Phone,
  draft: SpotDraft,
  saved?: Spot,
): Promise<string> {
  const id = saved?.id ?? newId();
  const fresh = { timeZone: timeZoneAt(draft), measuredWater: null };
  const hasMoved = saved?.lat !== draft.lat || saved.lon !== draft.lon;
  await writeRecords(db, [
    saved
      ? { kind: 'spots', id, edit: { ...draft, ...(hasMoved && fresh) } }
      : { kind: 'spots', id, put: { ...draft, ...fresh, createdAt: clock.now() } },
  ]);
  return id;
}
