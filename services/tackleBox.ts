import { listRecords } from '@/db/readRecords';
import { writeRecords } from '@/db/writeRecords';
import { findInBox, fromBox } from '@/domain/lures/lureUse';
import type { BoxLure, BoxLureFields, LureUse } from '@/types/records';

import type { Phone } from './phone';

type BoxLureDetails = Omit<BoxLureFields, 'createdAt'>;

/** Returns `lure` with its `boxId`. If the box already holds it, no record is created. */
export async function addToBox(phone: Phone, lure: LureUse): Promise<LureUse> {
  const existingLure = findInBox(lure, await listRecords(phone.db, 'lures'));
  if (existingLure) return fromBox(existingLure);

  const { stockId, name } = lure;
  const emptyDetails = { colour: '', lengthCm: null, weightG: null, photoKey: null, notes: '' };
  return { stockId, name, boxId: await createBoxLure(phone, { ...emptyDetails, stockId, name }) };
}

export async function createBoxLure(
  { db, clock, newId }: Phone,
  details: BoxLureDetails,
): Promise<string> {
  const id = newId();
  await writeRecords(db, [{ kind: 'lures', id, put: { ...details, createdAt: clock.now() } }]);
  return id;
}

/** Does not change catches, which store their own copy of the lure's name. */
export function editBoxLure(
  { db }: Phone,
  id: string,
  edit: Partial<BoxLureDetails>,
): Promise<void> {
  return writeRecords(db, [{ kind: 'lures', id, edit }]);
}

export function removeBoxLure({ db }: Phone, id: string): Promise<void> {
  return writeRecords(db, [{ kind: 'lures', id, remove: true }]);
}

export function restoreBoxLure({ db }: Phone, lure: BoxLure): Promise<void> {
  return writeRecords(db, [{ kind: 'lures', id: lure.id, put: lure }]);
}
