import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, onTestFinished } from 'vitest';

import { aCatch, put } from '../../support/factories';
import { createDevice, createPhoneNumber } from './createDevice';
import { startSyncServer } from './startSyncServer';

export async function syncInOrder(...devices) {
  for (const device of devices) await device.runSync();
}

/** Starts one server for the enclosing suite. Each test uses an account of its own. */
export function setUpSyncSuite(serverType) {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startSyncServer(serverType)));
  afterAll(() => server.stop?.());

  function addDevice(portOverrides) {
    const directory = mkdtempSync(path.join(tmpdir(), 'evenrise-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    return createDevice(server, directory, portOverrides);
  }

  /** Two devices on one account, both holding the same synced catch as `record`. */
  async function createSyncedPair() {
    const [first, second] = [addDevice(), addDevice()];
    const address = createPhoneNumber();
    const record = put('catches', aCatch());
    await first.signIn(address);
    await second.signIn(address);
    await first.writeRecords(record);
    await syncInOrder(first, second, first);
    first.requests = [];
    second.requests = [];
    server.advanceTime(1000);
    return { first, second, address, record };
  }

  return { server, addDevice, createSyncedPair };
}
