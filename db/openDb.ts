import { Database, Model } from '@nozbe/watermelondb';
import logger from '@nozbe/watermelondb/utils/common/logger';

import type { Ports } from '@/types/ports';

import { migrations, schema, TABLE_NAMES, type TableName } from './schema';

/** One owner's data. Only code in db/ reaches into `database`. */
export interface Db extends Pick<Ports, 'clock' | 'newId'> {
  name: string;
  database: Database;
}

const modelClasses = TABLE_NAMES.map(
  (name) =>
    class extends Model {
      static override table = name;
    },
);

export function openDb(ports: Pick<Ports, 'clock' | 'newId' | 'openDatabase'>, name: string): Db {
  // Its messages can quote records.
  logger.silence();
  const adapter = ports.openDatabase({ dbName: name, schema, migrations });
  const database = new Database({ adapter, modelClasses });
  return { name, database, clock: ports.clock, newId: ports.newId };
}

/** Calls back after each write to one of the tables. Returns the way to stop. */
export function watchTables(db: Db, tables: readonly TableName[], onChange: () => void) {
  return db.database.experimentalSubscribe([...tables], onChange);
}

/** Deletes every row and the sync cursor. */
export function eraseDatabase({ database }: Db): Promise<void> {
  return database.write(() => database.unsafeResetDatabase());
}
