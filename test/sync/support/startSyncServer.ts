import { latestCode } from '@/dev/readMailbox';
import { startBackend } from '@/dev/server/startBackend';

import { START } from '../../support/api';
import { backUpDatabase } from './backUpDatabase';
import { createMemoryServer } from './memoryServer';

export const SERVER_TYPES = ['memory', 'postgres'];

const doNothing = async () => undefined;

/** Starts either server behind one interface. Its clock moves only through `advanceTime`. */
export async function startSyncServer(serverType) {
  let now = START;
  const clock = { now: () => now };
  const timeControls = { clock, advanceTime: (durationMs) => (now += durationMs) };
  if (serverType === 'memory') {
    return { ...timeControls, ...createMemoryServer(clock), restart: doNothing, stop: doNothing };
  }

  const backend = await startBackend({ clock, rates: { spend: doNothing, refund: doNothing } });
  return {
    ...timeControls,
    // A kept-alive socket would fail the first request after a restart, and no seed would reproduce it.
    transport: (path, init) =>
      fetch(backend.apiUrl + path, { ...init, headers: { ...init.headers, connection: 'close' } }),
    readCode: (address) => latestCode(backend.mailboxUrl, address),
    restart: backend.restartServer,
    async backUpDatabase() {
      const restoreRows = await backUpDatabase(backend.context.db);
      return () => restoreRows().then(backend.restartServer);
    },
    stop: backend.stop,
  };
}
