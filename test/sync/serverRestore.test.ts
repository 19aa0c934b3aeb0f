import { describe, expect, it } from 'vitest';

import { loadMediaBytes, saveMedia } from '@/services/mediaFiles';

import { aPdf } from '../server/files';
import { aCatch, put } from '../support/factories';
import { createPhoneNumber } from './support/createDevice';
import { dropRequest } from './support/faults';
import { setUpSyncSuite, syncInOrder } from './support/setUpSyncSuite';

const FILE_BYTES = new Uint8Array(aPdf());

describe('sync after the server is restored from a backup', () => {
  const { server, addDevice, createSyncedPair } = setUpSyncSuite('postgres');

  /** Runs `change` on the first device and syncs it between a backup and its restore. */
  async function loseChange(change) {
    const pair = await createSyncedPair();
    const restoreDatabase = await server.backUpDatabase();
    const result = await change(pair);
    await pair.first.runSync();
    await restoreDatabase();
    server.advanceTime(1000);
    return { ...pair, result };
  }

  async function addCatch({ first }, fields = {}) {
    const change = put('catches', aCatch(fields));
    await first.writeRecords(change);
    return change;
  }

  async function addCatchWithPhoto({ first }) {
    const photoKey = await saveMedia(first.getPhone(), FILE_BYTES);
    await addCatch({ first }, { photoKey });
    return photoKey;
  }

  it('uploads a lost record again, even if another device pushed first', async () => {
    const { first, second, result: lostRecord } = await loseChange(addCatch);
    await second.writeRecords(put('catches', aCatch()));
    await syncInOrder(second, first, second);
    expect(await second.findRecord(lostRecord)).toMatchObject(lostRecord.put);
  });

  it('uploads a lost edit again', async () => {
    const { first, second, record } = await loseChange((pair) =>
      pair.first.editRecord(pair.record, { notes: 'after the backup' }),
    );
    await syncInOrder(first, second);
    expect(await second.findRecord(record)).toMatchObject({ notes: 'after the backup' });
  });

  it('uploads a lost delete again', async () => {
    const { first, second, record } = await loseChange((pair) =>
      pair.first.deleteRecord(pair.record),
    );
    await syncInOrder(first, second);
    expect(await second.findRecord(record)).toBeNull();
  });

  it('uploads a lost file again, even after an interrupted first attempt', async () => {
    const { first, second, result: photoKey } = await loseChange(addCatchWithPhoto);
    first.interceptor = (request, forward) =>
      request.path === '/media' ? dropRequest() : forward();
    await expect(first.runSync()).rejects.toMatchObject({ code: 'unreachable' });
    first.interceptor = null;
    await first.runSync();
    expect(await loadMediaBytes(second.getPhone(), photoKey)).toEqual(FILE_BYTES);
  });

  it('uploads nothing that the backup holds', async () => {
    const { first } = await createSyncedPair();
    await addCatchWithPhoto({ first });
    await first.runSync();
    const restoreDatabase = await server.backUpDatabase();
    await restoreDatabase();
    first.requests = [];

    await first.runSync();

    expect(first.requests.filter(({ method }) => method !== 'GET')).toEqual([]);
    expect(await first.readBacklog()).toMatchObject({ unsyncedCount: 0 });
  });

  it('refills an account that was created after the backup, at its next sign-in', async () => {
    const restoreDatabase = await server.backUpDatabase();
    const [first, second] = [addDevice(), addDevice()];
    const address = createPhoneNumber();
    await first.signIn(address);
    const lostRecord = await addCatch({ first });
    await first.runSync();
    await restoreDatabase();

    await expect(first.runSync()).rejects.toMatchObject({ code: 'signed-out' });
    await first.signIn(address);
    await second.signIn(address);
    await syncInOrder(first, second);

    expect(await second.findRecord(lostRecord)).toMatchObject(lostRecord.put);
  });
});
