import { findRecord } from '@/db/readRecords';
import { writeRecords } from '@/db/writeRecords';
import { pickChanged } from '@/utils/pickChanged';

import type { Phone } from '../phone';

const PLACE_AND_TIME_FIELDS = ['spotId', 'position', 'caughtAt'] as const;

/** Moves a catch to the phone's next fix, unless its place or time is edited before the fix arrives. */
export async function refineCatchPosition({ db, locator }: Phone, id: string): Promise<void> {
  const beforeFix = await findRecord(db, 'catches', id);
  const fix = await locator.locate({ ask: false });
  const afterFix = await findRecord(db, 'catches', id);
  if (!('position' in fix) || !beforeFix || !afterFix) return;

  // `updatedAt` cannot detect an edit, because the weather backfill changes it too.
  const changedFields = pickChanged(beforeFix, afterFix);
  if (PLACE_AND_TIME_FIELDS.some((field) => field in changedFields)) return;
  await writeRecords(db, [{ kind: 'catches', id, edit: { position: fix.position } }]);
}
