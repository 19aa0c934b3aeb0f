import { afterAll, beforeAll } from 'vitest';

import { startBackend } from '@/dev/server/startBackend';
import { createLog } from '@/server/log';

import { START } from './api';

/** A backend on a scratch database for one test file, with a clock that only tests move. */
export function backendForFile(options = {}) {
  let now = START;
  const backend = { logLines: [], advance: (ms) => (now += ms) };
  beforeAll(async () => {
    const log = createLog('info', { write: (line) => backend.logLines.push(line) });
    Object.assign(backend, await startBackend({ clock: { now: () => now }, log, ...options }));
  });
  afterAll(() => backend.stop?.());
  return backend;
}
