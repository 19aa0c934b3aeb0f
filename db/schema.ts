import { appSchema, tableSchema, type ColumnSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

import type { RecordFields, RecordKind } from '@/types/records';

export type Cell = string | number | null;

interface LookupColumn<Fields> extends Pick<ColumnSchema, 'name' | 'type' | 'isIndexed'> {
  from(fields: Fields): Cell;
}

/**
 * A record is stored whole as JSON in `fields`, so nothing that a newer release added is dropped.
 * These columns repeat the parts that queries filter or sort by.
 */
const LOOKUP_COLUMNS: { [Kind in RecordKind]: LookupColumn<RecordFields[Kind]>[] } = {
  spots: [],
  trips: [
    { name: 'start', type: 'number', isIndexed: true, from: (trip) => trip.start },
    { name: 'state', type: 'string', isIndexed: true, from: (trip) => trip.state },
    { name: 'spot_id', type: 'string', isIndexed: true, from: (trip) => trip.spotId },
  ],
  catches: [
    { name: 'caught_at', type: 'number', isIndexed: true, from: (fish) => fish.caughtAt },
    { name: 'trip_id', type: 'string', isIndexed: true, from: (fish) => fish.tripId },
  ],
  lures: [],
  licences: [],
  plans: [],
};

/** A tombstone has no fields, and so empty lookups. */
export function lookupCells<Kind extends RecordKind>(
  kind: Kind,
  fields: RecordFields[Kind] | null,
) {
  const cells: Record<string, Cell> = {};
  for (const { name, from } of LOOKUP_COLUMNS[kind]) cells[name] = fields && from(fields);
  return cells;
}

const recordTables = Object.entries(LOOKUP_COLUMNS).map(([kind, lookups]) =>
  tableSchema({
    name: kind,
    columns: [
      { name: 'fields', type: 'string', isOptional: true },
      // Not `updated_at`, which the library would stamp with the device's own time.
      { name: 'edited_at', type: 'number' },
      { name: 'edit_id', type: 'string' },
      { name: 'deleted_at', type: 'number', isOptional: true },
      ...lookups.map(({ name, type, isIndexed }) => ({ name, type, isIndexed, isOptional: true })),
    ],
  }),
);

/** Tables of JSON values by key that stay on this phone. */
const SHELVES = ['forecasts'] as const;
export type ShelfName = (typeof SHELVES)[number];
export type TableName = RecordKind | ShelfName;

export const schema = appSchema({
  version: 1,
  tables: [
    ...recordTables,
    ...SHELVES.map((name) => tableSchema({ name, columns: [{ name: 'value', type: 'string' }] })),
  ],
});

export const TABLE_NAMES = Object.keys(schema.tables) as TableName[];

/** Raising the version without a step here makes the library wipe the database. */
export const migrations = schemaMigrations({ migrations: [] });
