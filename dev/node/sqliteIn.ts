import path from 'node:path';

import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

import type { Ports } from '@/types/ports';

/** The phone's own database adapter, on files in a folder, for tests and benchmarks in Node. */
export function sqliteIn(folder: string): Ports['openDatabase'] {
  return (spec) => new SQLiteAdapter({ ...spec, dbName: path.join(folder, spec.dbName) });
}
