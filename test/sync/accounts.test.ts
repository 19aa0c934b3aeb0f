import { describe, expect, it } from 'vitest';

import { listRecords } from '@/db/readRecords';
import {
  deleteAccount,
  requestDeletionCode,
  revokeSession,
} from '@/services/account/accountRequests';
import { createApiClient } from '@/services/api/apiClient';
import { getMediaDirectory, loadMediaBytes, saveMedia } from '@/services/mediaFiles';

import { aPdf } from '../server/files';
import { aCatch, aSpot, put } from '../support/factories';
import { createPhoneNumber } from './support/createDevice';
import { dropRequest, respondUnauthorized } from './support/faults';
import { setUpSyncSuite, syncInOrder } from './support/setUpSyncSuite';
import { SERVER_TYPES } from './support/startSyncServer';

async function addCatchWithFile(device) {
  const photoKey = await saveMedia(device.getPhone(), aPdf());
  const record = put('catches', aCatch({ photoKey }));
  await device.writeRecords(record);
  return { record, photoKey };
}

async function countStoredItems({ db, files }) {
  const fileNames = await files.listFileNames(getMediaDirectory(db.name));
  return fileNames.length + (await listRecords(db, 'catches')).length;
}

describe.each(SERVER_TYPES)('accounts against the %s server', (serverType) => {
  const { server, addDevice, createSyncedPair } = setUpSyncSuite(serverType);

  describe('a local-only log', () => {
    it('joins the account with its ids, stamps and files', async () => {
      const { first, address } = await createSyncedPair();
      const guest = addDevice();
      const { record, photoKey } = await addCatchWithFile(guest);
      const expected = await guest.findRecord(record);
      server.advanceTime(1000);

      await guest.signIn(address);
      await syncInOrder(guest, first);

      expect(await first.findRecord(record)).toEqual(expected);
      expect(await loadMediaBytes(first.getPhone(), photoKey)).toHaveLength(1000);
    });

    it('is merged into a database that the account already has on the phone', async () => {
      const { first, second, address, record } = await createSyncedPair();
      await first.editRecord(record, { notes: 'pending' });
      await first.owners.signOut({ keepData: true });
      const { photoKey } = await addCatchWithFile(first);
      const guestPhone = first.getPhone();

      await first.signIn(address);
      await syncInOrder(first, second);

      expect(await second.listRecords('catches')).toHaveLength(2);
      expect(await second.findRecord(record)).toMatchObject({ notes: 'pending' });
      expect(await loadMediaBytes(second.getPhone(), photoKey)).toHaveLength(1000);
      expect(await countStoredItems(guestPhone)).toBe(0);
    });

    it('survives a merge that fails', async () => {
      const { first, address } = await createSyncedPair();
      await first.owners.signOut({ keepData: true });
      await addCatchWithFile(first);
      first.getPhone().files.writeBytes = () => Promise.reject(new Error('Disk full'));

      await expect(first.signIn(address)).rejects.toThrow('Disk full');
      expect(await countStoredItems(first.getPhone())).toBe(2);
    });

    it('stays out of the account if the user declines, and returns at sign-out', async () => {
      const device = addDevice();
      await device.writeRecords(put('spots', aSpot()));
      await device.signIn(createPhoneNumber(), { adoptGuestData: false });
      expect(await device.listRecords('spots')).toEqual([]);
      await device.owners.signOut({ keepData: false });
      expect(await device.listRecords('spots')).toHaveLength(1);
    });
  });

  it('keeps the session across an offline restart', async () => {
    const { first } = await createSyncedPair();
    first.interceptor = dropRequest;
    await first.restartApp();
    expect(first.getPhone().api).not.toBeNull();
    expect(await first.listRecords('catches')).toHaveLength(1);
  });

  describe('a 401', () => {
    async function expireSession() {
      const pair = await createSyncedPair();
      await pair.first.editRecord(pair.record, { notes: 'pending' });
      pair.first.interceptor = respondUnauthorized;
      await expect(pair.first.runSync()).rejects.toThrow('signed-out');
      pair.first.interceptor = null;
      return pair;
    }

    it('ends the session and leaves the log open', async () => {
      const { first, record } = await expireSession();
      expect(first.getPhone().api).toBeNull();
      expect(await first.findRecord(record)).toMatchObject({ notes: 'pending' });
    });

    it('loses no pending edit once the same account signs in again', async () => {
      const { first, second, address, record } = await expireSession();
      await first.signIn(address);
      await syncInOrder(first, second);
      expect(await second.findRecord(record)).toMatchObject({ notes: 'pending' });
    });

    it('gives nothing to another account that signs in next', async () => {
      const { first } = await expireSession();
      await first.signIn(createPhoneNumber());
      await first.runSync();
      expect(await first.listRecords('catches')).toEqual([]);
    });
  });

  it('cancels a running sync when another account signs in', async () => {
    const { first } = await createSyncedPair();
    first.interceptor = (_, forward) => first.signIn(createPhoneNumber()).then(forward);
    await expect(first.runSync()).rejects.toThrow('cancelled');
  });

  describe('sign-out', () => {
    it('keeps pending writes hidden until the same account returns, also offline', async () => {
      const { first, second, address, record } = await createSyncedPair();
      await first.editRecord(record, { notes: 'pending' });
      first.interceptor = dropRequest;
      await first.owners.signOut({ keepData: true });
      expect(await first.listRecords('catches')).toEqual([]);

      first.interceptor = null;
      await first.signIn(address);
      await syncInOrder(first, second);
      expect(await second.findRecord(record)).toMatchObject({ notes: 'pending' });
    });

    it('erases rows, files and the token when the data is not kept', async () => {
      const { first } = await createSyncedPair();
      await addCatchWithFile(first);
      const accountPhone = first.getPhone();
      expect(await countStoredItems(accountPhone)).toBe(3);
      await first.owners.signOut({ keepData: false });
      expect(await countStoredItems(accountPhone)).toBe(0);
      expect(first.secrets.size).toBe(0);
    });

    it('erases the cached copies of picked and exported files', async () => {
      const { first } = await createSyncedPair();
      const { files } = first.getPhone();
      await files.writeBytes('picked/licence.pdf', aPdf());
      await first.owners.signOut({ keepData: false });
      expect(await files.listFileNames('picked')).toEqual([]);
    });

    it('revokes the token on the server', async () => {
      const { first } = await createSyncedPair();
      const api = createApiClient(server.transport, first.repository.getState());
      await first.owners.signOut({ keepData: false });
      await expect(revokeSession(api)).rejects.toThrow('signed-out');
    });

    it('finishes an interrupted erase at the next start', async () => {
      const { first } = await createSyncedPair();
      await addCatchWithFile(first);
      const { db, files } = first.getPhone();
      const workingFiles = { ...files };
      files.deleteDirectory = () => Promise.reject(new Error('Interrupted'));
      await expect(first.owners.signOut({ keepData: false })).rejects.toThrow('Interrupted');

      await first.restartApp({ files: workingFiles });
      expect(await files.listFileNames(getMediaDirectory(db.name))).toEqual([]);
    });
  });

  it("wipes both the local-only log and a signed-out account's data", async () => {
    const { first } = await createSyncedPair();
    const accountPhone = first.getPhone();
    await first.owners.signOut({ keepData: true });
    await addCatchWithFile(first);
    const guestPhone = first.getPhone();

    await first.owners.wipeDevice();
    expect([await countStoredItems(accountPhone), await countStoredItems(guestPhone)]).toEqual([
      0, 0,
    ]);
  });

  describe('account deletion', () => {
    async function deleteFromFirstDevice() {
      const pair = await createSyncedPair();
      const { api } = pair.first.getPhone();
      const { requestId } = await requestDeletionCode(api);
      await deleteAccount(api, { requestId, code: await server.readCode(pair.address) });
      return pair;
    }

    it('is reported to the other device, which keeps its copy', async () => {
      const { second } = await deleteFromFirstDevice();
      await expect(second.runSync()).rejects.toThrow('account-deleted');
      expect(second.repository.getState().isAccountDeleted).toBe(true);
      expect(await second.listRecords('catches')).toHaveLength(1);
    });

    it('lets no old device refill a new account at the same address', async () => {
      const { second, address, record } = await deleteFromFirstDevice();
      await second.editRecord(record, { notes: 'pending' });
      await second.signIn(address);
      await second.runSync();
      expect(await second.listRecords('catches')).toEqual([]);
    });
  });
});
