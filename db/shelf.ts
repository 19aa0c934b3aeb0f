import { Q, type Model } from '@nozbe/watermelondb';

import type { Db } from './openDb';
import { prepareRow } from './prepareRow';
import type { ShelfName } from './schema';

/** Typed access to a table of values that stay on this phone, such as caches and drafts. */
export function shelf<Value>(table: ShelfName) {
  const queryAll = (db: Db) => db.database.get(table).query();
  const queryKeys = (db: Db, keys: string[]) => queryAll(db).extend(Q.where('id', Q.oneOf(keys)));
  const parseValue = (row: Model): Value => JSON.parse(String(row._getRaw('value')));

  /** For use inside a writer. The returned function prepares the rows for the caller's batch. */
  async function planWrites(db: Db, values: Map<string, Value>): Promise<() => Model[]> {
    const rows = values.size > 0 ? await queryKeys(db, [...values.keys()]).fetch() : [];
    const rowsByKey = new Map(rows.map((row) => [row.id, row]));
    return () =>
      [...values].map(([key, value]) =>
        prepareRow(db, table, key, rowsByKey.get(key), { value: JSON.stringify(value) }),
      );
  }

  function writeMany(db: Db, values: Map<string, Value>): Promise<void> {
    return db.database.write(async () => {
      const prepareRows = await planWrites(db, values);
      await db.database.batch(prepareRows());
    });
  }

  return {
    async read(db: Db, key: string): Promise<Value | null> {
      const [row] = await queryKeys(db, [key]).fetch();
      return row ? parseValue(row) : null;
    },
    async readAll(db: Db): Promise<Map<string, Value>> {
      const rows = await queryAll(db).fetch();
      return new Map(rows.map((row) => [row.id, parseValue(row)]));
    },
    write: (db: Db, key: string, value: Value) => writeMany(db, new Map([[key, value]])),
    writeMany,
    planWrites,
    remove: (db: Db, key: string) =>
      db.database.write(() => queryKeys(db, [key]).destroyAllPermanently()),
    removeAll: (db: Db) => db.database.write(() => queryAll(db).destroyAllPermanently()),
  };
}
