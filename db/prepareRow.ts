import type { Model } from '@nozbe/watermelondb';

import type { Db } from './openDb';
import type { Cell, TableName } from './schema';

/** Readies a new or changed row for a batch. */
export function prepareRow(
  db: Db,
  table: TableName,
  id: string,
  row: Model | undefined,
  cells: Record<string, Cell>,
): Model {
  if (!row) return db.database.get(table).prepareCreateFromDirtyRaw({ id, ...cells });
  return row.prepareUpdate(() => {
    for (const [column, value] of Object.entries(cells)) row._setRaw(column, value);
  });
}
