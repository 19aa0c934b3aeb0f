import type { DirtyRaw } from '@nozbe/watermelondb';

import { isNewer } from '@/domain/sync/isNewer';
import { mediaKeysOf } from '@/domain/sync/mediaKeysOf';
import { isRecordKind } from '@/domain/sync/recordKinds';

import type { Db } from './openDb';
import { prepareRow } from './prepareRow';
import { TABLE_NAMES } from './schema';
import { releasedMediaTable } from './sync/localTables';
import { readFields, readVersion } from './sync/rawRecords';

const listMediaKeys = (raw: DirtyRaw) => mediaKeysOf(readFields(raw));

/**
 * Copies every row of `source` into `target` by id, marked as pending. Where both have a row, the
 * newer record wins, and a local-only table keeps the value of `target`.
 */
export async function mergeDatabase(source: Db, target: Db): Promise<void> {
  const conflictingMediaKeys: string[] = [];
  for (const table of TABLE_NAMES) {
    const sourceRows = await source.database.get(table).query().fetch();
    const sourceRaws = sourceRows.map((row): DirtyRaw => row._raw);
    if (sourceRaws.length === 0) continue;
    await target.database.write(async () => {
      const targetRows = await target.database.get(table).query().fetch();
      const targetRowsById = new Map(targetRows.map((row) => [row.id, row]));
      const preparedRows = sourceRaws.flatMap((raw) => {
        const { id, _status, _changed, ...cells } = raw;
        const targetRow = targetRowsById.get(id);
        if (targetRow && isRecordKind(table)) {
          conflictingMediaKeys.push(...listMediaKeys(raw), ...listMediaKeys(targetRow._raw));
        }
        const shouldCopy =
          !targetRow ||
          (isRecordKind(table) && isNewer(readVersion(raw), readVersion(targetRow._raw)));
        return shouldCopy ? [prepareRow(target, table, id, targetRow, cells)] : [];
      });
      await target.database.batch(preparedRows);
    });
  }
  // The clean-up keeps the files that the winning versions name.
  const now = target.clock.now();
  await releasedMediaTable.writeMany(
    target,
    new Map(conflictingMediaKeys.map((key) => [key, now])),
  );
}
