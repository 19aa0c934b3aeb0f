import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import { openDb } from '@/db/openDb';
import { sqliteIn } from '@/dev/node/sqliteIn';

/** The app's real code on a real SQLite file, behind fake ports. Set `phone.clock.at` to move time. */
export function createTestPhone(overrides = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), 'evenrise-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const clock = { at: Date.parse('2026-10-13T12:00Z'), now: () => clock.at };
  const ports = {
    billing: null,
    clock,
    crashes: {
      record(error) {
        throw error;
      },
    },
    haptics: { play: async () => undefined },
    locator: { locate: async () => ({ failure: 'denied' }) },
    newId: randomUUID,
    openDatabase: sqliteIn(folder),
    ...overrides,
  };
  return { ...ports, db: openDb(ports, 'guest') };
}
