import { Q } from '@nozbe/watermelondb';

import type { Db } from './openDb';
import { prepareRow } from './prepareRow';
import type { ShelfName } from './schema';

/** Typed access to a table of values that stay on this phone, such as caches and drafts. */
export function shelf<Value>(table: ShelfName) {
  const rowsAt = (db: Db, key: string) => db.database.get(table).query(Q.where('id', key));
  return {
    async read(db: Db, key: string): Promise<Value | null> {
      const [row] = await rowsAt(db, key).fetch();
      return row ? JSON.parse(String(row._getRaw('value'))) : null;
    },
    write: (db: Db, key: string, value: Value) =>
      db.database.write(async () => {
        const [row] = await rowsAt(db, key).fetch();
        await db.database.batch(prepareRow(db, table, key, row, { value: JSON.stringify(value) }));
      }),
    remove: (db: Db, key: string) =>
      db.database.write(() => rowsAt(db, key).destroyAllPermanently()),
  };
}
