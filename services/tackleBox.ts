import { listRecords } from '@/db/readRecords';
import { writeRecords } from '@/db/writeRecords';
import { findInBox, fromBox } from '@/domain/lures/lureUse';
import type { LureUse } from '@/types/records';

import type { Phone } from './phone';

/** Gives the lure as one from the box. One that is there already is not added again. */
export async function addToBox({ db, clock, newId }: Phone, lure: LureUse): Promise<LureUse> {
  const owned = findInBox(lure, await listRecords(db, 'lures'));
  if (owned) return fromBox(owned);

  const id = newId();
  const { stockId, name } = lure;
  const blank = { colour: '', lengthCm: null, weightG: null, photoKey: null, notes: '' };
  await writeRecords(db, [
    { kind: 'lures', id, put: { ...blank, stockId, name, createdAt: clock.now() } },
  ]);
  return { stockId, name, boxId: id };
}
