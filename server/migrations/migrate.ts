import { Migrator } from 'kysely';

import type { Database } from '../db/tables';
import * as initial from './001-initial';
import * as syncEpoch from './002-sync-epoch';

const MIGRATIONS = { '001-initial': initial, '002-sync-epoch': syncEpoch };

/** Processes that start together take turns: the migrator holds an advisory lock. */
export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
