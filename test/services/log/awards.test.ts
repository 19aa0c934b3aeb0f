import { expect, it } from 'vitest';

import { deleteCatch, editCatch, listAwards, logCatch } from '@/services/log/catches';

import { createTestPhone } from '../../support/createTestPhone';
import { aCatch } from '../../support/factories';
import { insertRecord } from './support';

it('awards silver to a 92 cm pike', async () => {
  const { award } = await logCatch(createTestPhone(), aCatch({ lengthCm: 92 }));
  expect(award.tier).toBe('silver');
});

it.each([
  ['without a length', { weightKg: 20 }],
  ['of a typed species', { speciesId: null, speciesName: 'Taimen', lengthCm: 150 }],
])('gives no award to a catch %s', async (_name, fields) => {
  const phone = createTestPhone();
  await logCatch(phone, aCatch(fields));
  expect(await listAwards(phone.db)).toEqual([]);
});

it.each([91, 92])(
  'gives no award to a later pike of %d cm after one of 92 cm',
  async (lengthCm) => {
    const phone = createTestPhone();
    const holder = await insertRecord(phone, 'catches', aCatch({ lengthCm: 92 }));
    const { award } = await logCatch(phone, aCatch({ lengthCm, caughtAt: holder.caughtAt + 1 }));
    expect(award).toBeNull();
  },
);

it.each([
  ['deleted', (phone, holder) => deleteCatch(phone, holder.id)],
  ['shortened', (phone, holder) => editCatch(phone, holder, { lengthCm: 29 })],
  ['left without a length', (phone, holder) => editCatch(phone, holder, { lengthCm: null })],
  [
    'renamed',
    (phone, holder) => editCatch(phone, holder, { speciesId: null, speciesName: 'Taimen' }),
  ],
])('passes the cup on when its holder is %s', async (_name, changeHolder) => {
  const phone = createTestPhone();
  const holder = await insertRecord(phone, 'catches', aCatch({ lengthCm: 112 }));
  await insertRecord(phone, 'catches', aCatch({ lengthCm: 70 }));
  await changeHolder(phone, holder);
  expect(await listAwards(phone.db)).toMatchObject([{ tier: 'bronze', best: { lengthCm: 70 } }]);
});

it('awards a cup when a length is added later', async () => {
  const phone = createTestPhone();
  const saved = await insertRecord(phone, 'catches', aCatch());
  expect((await editCatch(phone, saved, { lengthCm: 110 })).award.tier).toBe('gold');
});

it("does not repeat the award when the holder's notes are edited", async () => {
  const phone = createTestPhone();
  const saved = await insertRecord(phone, 'catches', aCatch({ lengthCm: 92 }));
  expect((await editCatch(phone, saved, { notes: 'By the reeds' })).award).toBeNull();
});
