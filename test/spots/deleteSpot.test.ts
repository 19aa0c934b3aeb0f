import { expect, it } from 'vitest';

import { listRecords } from '@/db/readRecords';
import { writeRecords } from '@/db/writeRecords';
import { deleteSpot } from '@/services/deleteSpot';

import { createTestPhone } from '../support/createTestPhone';
import { aCatch, aSpot, put } from '../support/factories';

async function deleteSpotWithCatch(position) {
  const phone = createTestPhone();
  const spotChange = put('spots', aSpot());
  await writeRecords(phone.db, [
    spotChange,
    put('catches', aCatch({ spotId: spotChange.id, position })),
  ]);
  const [spot] = await listRecords(phone.db, 'spots');
  return { db: phone.db, spot, undo: await deleteSpot(phone, spot) };
}

it('removes the spot', async () => {
  const { db } = await deleteSpotWithCatch(null);
  expect(await listRecords(db, 'spots')).toEqual([]);
});

it("keeps a catch's own position", async () => {
  const position = { lat: 52.101, lon: 5.181 };

  const { db } = await deleteSpotWithCatch(position);

  expect(await listRecords(db, 'catches')).toMatchObject([{ position }]);
});

it("gives a catch without a position the deleted spot's", async () => {
  const { db, spot } = await deleteSpotWithCatch(null);

  expect(await listRecords(db, 'catches')).toMatchObject([
    { position: { lat: spot.lat, lon: spot.lon } },
  ]);
});

it('restores the spot and its catches on undo', async () => {
  const { db, spot, undo } = await deleteSpotWithCatch(null);

  await undo();

  expect(await listRecords(db, 'spots')).toMatchObject([{ id: spot.id, name: spot.name }]);
  expect(await listRecords(db, 'catches')).toMatchObject([{ spotId: spot.id, position: null }]);
});
