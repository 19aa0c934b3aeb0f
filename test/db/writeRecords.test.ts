import { describe, expect, it } from 'vitest';

import { openDb } from '@/db/openDb';
import { findRecord, listRecords } from '@/db/readRecords';
import { writeRecords } from '@/db/writeRecords';

import { createTestPhone } from '../support/createTestPhone';
import { aCatch, aSpot, put } from '../support/factories';

async function phoneWith(change) {
  const phone = createTestPhone();
  await writeRecords(phone.db, [change]);
  const { kind, id } = change;
  return { ...phone, key: { kind, id }, read: () => findRecord(phone.db, kind, id) };
}

describe('writeRecords', () => {
  it('keeps a record whole across a restart, with absent values still absent', async () => {
    const fish = aCatch({ weightKg: 0.8, notes: `'); drop table catches; --` });
    const phone = await phoneWith(put('catches', fish));
    expect(await listRecords(openDb(phone, phone.db.name), 'catches')).toMatchObject([fish]);
  });

  it('saves nothing of a batch in which one change is invalid', async () => {
    const { db, key, read } = await phoneWith(put('spots', aSpot()));
    const batch = [{ ...key, edit: { name: 'Weir' } }, put('catches', aCatch({ lengthCm: 301 }))];
    await expect(writeRecords(db, batch)).rejects.toThrow('lengthCm');
    expect(await read()).toMatchObject({ name: 'Reed Bay' });
  });

  it('stamps a real edit later than the last, even when the clock has gone back', async () => {
    const { db, key, read, clock } = await phoneWith(put('spots', aSpot()));
    const before = await read();
    clock.at -= 60_000;
    await writeRecords(db, [{ ...key, edit: { name: 'Weir' } }]);
    expect(await read()).toEqual({ ...before, name: 'Weir', updatedAt: before.updatedAt + 1 });
  });

  it('leaves the stamp alone when an edit changes nothing', async () => {
    const { db, key, read, clock } = await phoneWith(put('spots', aSpot()));
    const before = await read();
    clock.at += 60_000;
    await writeRecords(db, [{ ...key, edit: { name: before.name } }]);
    expect(await read()).toEqual(before);
  });

  it('keeps a deleted record deleted through an edit, and brings it back on a put', async () => {
    const { db, key, read } = await phoneWith(put('catches', aCatch({ lengthCm: 92 })));
    const before = await read();
    await writeRecords(db, [{ ...key, remove: true }]);
    await writeRecords(db, [{ ...key, edit: { lengthCm: 93 } }]);
    expect(await read()).toBeNull();

    await writeRecords(db, [{ ...key, put: before }]);
    expect(await read()).toEqual({ ...before, updatedAt: before.updatedAt + 2 });
  });
});
