import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import { openDb } from '@/db/openDb';
import { createNodeFileStore } from '@/dev/node/createNodeFileStore';
import { sqliteIn } from '@/dev/node/sqliteIn';

/** The app's real code on a real SQLite file, behind fake ports. Set `phone.clock.at` to move time. */
export function createTestPhone(overrides = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'evenrise-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const clock = { at: Date.parse('2026-10-13T12:00Z'), now: () => clock.at };
  const ports = {
    apiTransport: null,
    billing: null,
    clock,
    crashes: {
      record(error) {
        throw error;
      },
    },
    files: createNodeFileStore(path.join(directory, 'files')),
    haptics: { play: async () => undefined },
    locator: { locate: async () => ({ failure: 'denied' }) },
    newId: randomUUID,
    openDatabase: sqliteIn(directory),
    ...overrides,
  };
  return { api: null, ...ports, db: openDb(ports, 'guest') };
}
