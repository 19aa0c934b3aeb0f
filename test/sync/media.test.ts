import { describe, expect, it } from 'vitest';

import { getMediaPath, loadMediaBytes, saveMedia } from '@/services/mediaFiles';
import { deleteReleasedMedia } from '@/services/sync/deleteReleasedMedia';
import { syncMedia } from '@/services/sync/syncMedia';
import { syncRecords } from '@/services/sync/syncRecords';
import { DAY_MS, MINUTE_MS } from '@/utils/time';

import { aPdf } from '../server/files';
import { aCatch, put } from '../support/factories';
import { createPhoneNumber } from './support/createDevice';
import { dropResponse, interceptMethod } from './support/faults';
import { setUpSyncSuite, syncInOrder } from './support/setUpSyncSuite';
import { SERVER_TYPES } from './support/startSyncServer';

const FILE_BYTES = new Uint8Array(aPdf());

async function attachFile(device, record, bytes = FILE_BYTES) {
  const photoKey = await saveMedia(device.getPhone(), bytes);
  await device.editRecord(record, { photoKey });
  return photoKey;
}

async function addLicence(device) {
  const fileKey = await saveMedia(device.getPhone(), FILE_BYTES);
  const validity = { validFrom: '2026-01-01', validTo: null };
  const licence = {
    title: 'Day permit',
    jurisdictionId: null,
    region: '',
    createdAt: 0,
    ...validity,
  };
  await device.writeRecords(put('licences', { ...licence, fileKey }));
  return fileKey;
}

async function isOnDevice(device, mediaKey) {
  const phone = device.getPhone();
  return (await phone.files.findUri(getMediaPath(phone, mediaKey))) !== null;
}

describe.each(SERVER_TYPES)('media against the %s server', (serverType) => {
  const { server, addDevice, createSyncedPair } = setUpSyncSuite(serverType);

  it('downloads a photo only when it is first used', async () => {
    const { first, second, record } = await createSyncedPair();
    const photoKey = await attachFile(first, record);
    await syncInOrder(first, second);
    expect(await isOnDevice(second, photoKey)).toBe(false);
    expect(await loadMediaBytes(second.getPhone(), photoKey)).toEqual(FILE_BYTES);
  });

  it("downloads a licence's PDF during sync", async () => {
    const { first, second } = await createSyncedPair();
    const fileKey = await addLicence(first);
    await syncInOrder(first, second);
    expect(await isOnDevice(second, fileKey)).toBe(true);
  });

  it('uploads a photo although a licence download fails', async () => {
    const { first, second, record } = await createSyncedPair();
    await addLicence(first);
    await first.runSync();
    await attachFile(second, record);
    await syncRecords(second.getPhone());
    second.interceptor = interceptMethod('GET', dropResponse);

    await expect(syncMedia(second.getPhone())).rejects.toThrow('unreachable');

    expect(await second.readBacklog()).toMatchObject({ pendingUploadCount: 0 });
  });

  it('syncs a record whose upload failed, and resumes the upload after a restart', async () => {
    const { first, second, record } = await createSyncedPair();
    const photoKey = await attachFile(first, record);
    first.interceptor = interceptMethod('PUT', dropResponse);
    await expect(first.runSync()).rejects.toThrow('unreachable');
    expect(await first.readBacklog()).toMatchObject({
      pendingRecordCount: 0,
      pendingUploadCount: 1,
    });

    first.interceptor = null;
    await first.restartApp();
    await first.runSync();
    expect(await first.readBacklog()).toMatchObject({ unsyncedCount: 0 });
    expect(await loadMediaBytes(second.getPhone(), photoKey)).toEqual(FILE_BYTES);
  });

  it('records a refused file and uploads the others', async () => {
    const { first, record } = await createSyncedPair();
    const otherRecord = put('catches', aCatch());
    await first.writeRecords(otherRecord);
    await attachFile(first, record, new TextEncoder().encode('Not an image'));
    await attachFile(first, otherRecord);
    await first.runSync();
    expect(await first.readBacklog()).toMatchObject({
      pendingUploadCount: 0,
      refusedItems: [{ subject: 'file', recordId: record.id, reason: 'unsupported-type' }],
    });
  });

  it("does not serve another account's file", async () => {
    const { first, record } = await createSyncedPair();
    const photoKey = await attachFile(first, record);
    await first.runSync();
    const otherDevice = addDevice();
    await otherDevice.signIn(createPhoneNumber());
    expect(await loadMediaBytes(otherDevice.getPhone(), photoKey)).toBeNull();
  });

  it("defers a deleted record's upload until another device restores the record", async () => {
    const { first, second, record } = await createSyncedPair();
    const photoKey = await attachFile(first, record);
    await syncRecords(first.getPhone());
    await first.deleteRecord(record);
    await syncInOrder(second, first);
    expect(await loadMediaBytes(second.getPhone(), photoKey)).toBeNull();

    server.advanceTime(MINUTE_MS);
    await second.editRecord(record, { notes: 'newer than the delete' });
    await syncInOrder(second, first);
    expect(await loadMediaBytes(second.getPhone(), photoKey)).toEqual(FILE_BYTES);
  });

  describe('clean-up', () => {
    it.each([
      [29, true],
      [30, false],
    ])(
      '%i days after a replacement leaves the old file on both devices: %s',
      async (dayCount, isKept) => {
        const { first, second, record } = await createSyncedPair();
        const oldKey = await attachFile(first, record);
        await syncInOrder(first, second);
        await loadMediaBytes(second.getPhone(), oldKey);
        await attachFile(first, record);
        await syncInOrder(first, second);

        server.advanceTime(dayCount * DAY_MS);
        for (const device of [first, second]) {
          await deleteReleasedMedia(device.getPhone());
          expect(await isOnDevice(device, oldKey)).toBe(isKept);
        }
      },
    );

    it('keeps the file of a record whose delete was undone', async () => {
      const { first, record } = await createSyncedPair();
      const photoKey = await attachFile(first, record);
      await first.deleteRecord(record);
      await first.writeRecords({ ...record, put: aCatch({ photoKey }) });
      server.advanceTime(31 * DAY_MS);
      await deleteReleasedMedia(first.getPhone());
      expect(await isOnDevice(first, photoKey)).toBe(true);
    });

    it('keeps a file that the database has no entry for', async () => {
      const device = addDevice();
      const phone = device.getPhone();
      const photoKey = phone.newId();
      await phone.files.writeBytes(getMediaPath(phone, photoKey), FILE_BYTES);
      server.advanceTime(31 * DAY_MS);
      await deleteReleasedMedia(device.getPhone());
      expect(await isOnDevice(device, photoKey)).toBe(true);
    });
  });
});
