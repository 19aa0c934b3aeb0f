import { describe, expect, it } from 'vitest';

import { mergeDatabase } from '@/db/mergeDatabase';
import { writeRecords } from '@/db/writeRecords';
import { deleteCatchDraft, saveCatchDraft } from '@/services/log/catchDrafts';
import { getMediaDirectory, saveMedia } from '@/services/mediaFiles';
import { deleteReleasedMedia } from '@/services/sync/deleteReleasedMedia';
import { DAY_MS } from '@/utils/time';

import { createTestPhone } from '../support/createTestPhone';
import { aCatch, put } from '../support/factories';

async function createPhoneWithFile() {
  const phone = createTestPhone();
  return { phone, photoKey: await saveMedia(phone, new Uint8Array([1])) };
}

/** Runs the clean-up 30 days later, and returns the keys of the remaining files. */
async function runLateCleanUp(phone) {
  phone.clock.at += 30 * DAY_MS;
  await deleteReleasedMedia(phone);
  return phone.files.listFileNames(getMediaDirectory(phone.db.name));
}

describe("a local-only user's file", () => {
  it('is deleted if its form was discarded', async () => {
    const { phone } = await createPhoneWithFile();
    expect(await runLateCleanUp(phone)).toEqual([]);
  });

  it('is kept until its record is deleted', async () => {
    const { phone, photoKey } = await createPhoneWithFile();
    const change = put('catches', aCatch({ photoKey }));
    await writeRecords(phone.db, [change]);
    expect(await runLateCleanUp(phone)).toEqual([photoKey]);

    await writeRecords(phone.db, [{ kind: 'catches', id: change.id, remove: true }]);
    expect(await runLateCleanUp(phone)).toEqual([]);
  });

  it('is kept until its draft is discarded', async () => {
    const { phone, photoKey } = await createPhoneWithFile();
    await saveCatchDraft(phone.db, { values: { photoKey } });
    expect(await runLateCleanUp(phone)).toEqual([photoKey]);

    await deleteCatchDraft(phone.db);
    expect(await runLateCleanUp(phone)).toEqual([]);
  });

  it('is deleted if a merge replaces its record', async () => {
    const { phone, photoKey } = await createPhoneWithFile();
    const change = put('catches', aCatch({ photoKey }));
    await writeRecords(phone.db, [change]);
    await runLateCleanUp(phone);
    const source = createTestPhone({ clock: phone.clock });
    await writeRecords(source.db, [{ ...change, put: aCatch() }]);

    await mergeDatabase(source.db, phone.db);

    expect(await runLateCleanUp(phone)).toEqual([]);
  });
});
