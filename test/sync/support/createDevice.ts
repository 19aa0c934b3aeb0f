import { randomInt, randomUUID } from 'node:crypto';

import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

import { findRecord, listRecords } from '@/db/readRecords';
import { writeRecords } from '@/db/writeRecords';
import { createNodeFileStore } from '@/dev/node/createNodeFileStore';
import { createSession, requestSignInCode } from '@/services/account/accountRequests';
import { createOwnerManager } from '@/services/account/ownerManager';
import { createApiClient } from '@/services/api/apiClient';
import { readSyncBacklog } from '@/services/sync/syncBacklog';
import { syncMedia } from '@/services/sync/syncMedia';
import { syncRecords } from '@/services/sync/syncRecords';
import { INITIAL_ACCOUNT_STATE } from '@/types/account';

import { ONBOARDING } from '../../support/api';

/** Devices sign in by text message, which saves the SMTP handshake. */
export const createPhoneNumber = () => `+999${randomInt(1e10, 1e11)}`;

/** Opening the same `name` again gives the same data, which lets a test restart the app. */
export function openMemoryDatabase(spec, name) {
  return new SQLiteAdapter({ ...spec, dbName: `file:${name}?mode=memory&cache=shared` });
}

function createMemoryRepository() {
  let state = INITIAL_ACCOUNT_STATE;
  return {
    getState: () => state,
    saveState: async (changes) => void (state = { ...state, ...changes }),
  };
}

/** One installation of the app's account and sync code, with its media files in `directory`. */
export function createDevice(server, directory, portOverrides = {}) {
  const repository = createMemoryRepository();
  const secrets = new Map();
  const ports = {
    apiTransport(path, init) {
      const request = { path, ...init };
      device.requests.push(request);
      // A request that has left the phone reaches the server even if the phone aborts it.
      const forward = (changes) =>
        server.transport(path, { ...init, signal: undefined, ...changes });
      return device.interceptor ? device.interceptor(request, forward) : forward();
    },
    clock: { now: () => server.clock.now() + device.clockSkewMs },
    crashes: {
      record(error) {
        throw error;
      },
    },
    files: createNodeFileStore(directory),
    newId: randomUUID,
    openDatabase: (spec) => openMemoryDatabase(spec, `${directory}/${spec.dbName}`),
    secureStore: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      deleteItem: async (key) => void secrets.delete(key),
    },
    ...portOverrides,
  };

  const device = {
    clockSkewMs: 0,
    interceptor: null,
    requests: [],
    repository,
    secrets,
    owners: createOwnerManager(ports, repository),
    getPhone: () => device.owners.getPhone(),

    async signIn(address, { adoptGuestData = !repository.getState().account } = {}) {
      const api = createApiClient(server.transport);
      const { requestId } = await requestSignInCode(api, {
        channel: 'sms',
        address,
        language: 'en',
      });
      const code = await server.readCode(address);
      const session = await createSession(api, { requestId, code, settings: ONBOARDING });
      await device.owners.signIn(session, { adoptGuestData });
    },

    async restartApp(changedPorts = {}) {
      await repository.saveState({ token: null });
      device.owners = createOwnerManager({ ...ports, ...changedPorts }, repository);
      await device.owners.restoreSession();
    },

    async runSync() {
      await syncRecords(device.getPhone());
      await syncMedia(device.getPhone());
    },

    writeRecords: (...changes) => writeRecords(device.getPhone().db, changes),
    editRecord: ({ kind, id }, edit) => device.writeRecords({ kind, id, edit }),
    deleteRecord: ({ kind, id }) => device.writeRecords({ kind, id, remove: true }),
    findRecord: ({ kind, id }) => findRecord(device.getPhone().db, kind, id),
    listRecords: (kind) => listRecords(device.getPhone().db, kind),
    readBacklog: () => readSyncBacklog(device.getPhone().db),
  };
  return device;
}
