import { expect, it } from 'vitest';

import { findRecord, listRecords } from '@/db/readRecords';
import { writeRecords } from '@/db/writeRecords';
import { addToBox, editBoxLure, removeBoxLure, restoreBoxLure } from '@/services/tackleBox';

import { createTestPhone } from '../support/createTestPhone';
import { aCatch, put } from '../support/factories';

const TYPED_LURE = { stockId: null, boxId: null, name: 'Spinner 5 g' };

async function createPhoneWithCatch() {
  const phone = createTestPhone();
  const lure = await addToBox(phone, TYPED_LURE);
  await writeRecords(phone.db, [put('catches', aCatch({ lure }))]);
  return { phone, boxId: lure.boxId, catches: await listRecords(phone.db, 'catches') };
}

it('adds a lure once, whatever the case and spacing of its name', async () => {
  const phone = createTestPhone();

  await addToBox(phone, TYPED_LURE);
  await addToBox(phone, { ...TYPED_LURE, name: 'spinner 5g' });

  expect(await listRecords(phone.db, 'lures')).toMatchObject([{ name: 'Spinner 5 g' }]);
});

it('edits only the given fields', async () => {
  const { phone, boxId } = await createPhoneWithCatch();

  await editBoxLure(phone, boxId, { colour: 'Copper' });

  expect(await findRecord(phone.db, 'lures', boxId)).toMatchObject({
    name: 'Spinner 5 g',
    colour: 'Copper',
  });
});

it('leaves a catch unchanged when its lure is edited', async () => {
  const { phone, boxId, catches } = await createPhoneWithCatch();

  await editBoxLure(phone, boxId, { name: 'Red popper', stockId: 'popper' });

  expect(await listRecords(phone.db, 'catches')).toEqual(catches);
});

it('leaves a catch unchanged when its lure is removed', async () => {
  const { phone, boxId, catches } = await createPhoneWithCatch();

  await removeBoxLure(phone, boxId);

  expect(await listRecords(phone.db, 'lures')).toEqual([]);
  expect(await listRecords(phone.db, 'catches')).toEqual(catches);
});

it('restores a removed lure under its original id', async () => {
  const { phone, boxId } = await createPhoneWithCatch();
  const lure = await findRecord(phone.db, 'lures', boxId);
  await removeBoxLure(phone, boxId);

  await restoreBoxLure(phone, lure);

  expect(await listRecords(phone.db, 'lures')).toMatchObject([{ id: boxId, name: 'Spinner 5 g' }]);
});
