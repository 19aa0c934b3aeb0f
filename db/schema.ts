import { appSchema, tableSchema, type ColumnSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

import type { RecordFields, RecordKind } from '@/types/records';
import { foldText } from '@/utils/foldText';
import { localDateOf } from '@/utils/localTime';

export type Cell = string | number | null;

interface LookupColumn<Fields> extends Pick<ColumnSchema, 'name' | 'type' | 'isIndexed'> {
  from(fields: Fields): Cell;
}

function isWeatherNeeded({
  conditions,
  isTimeUnknown,
}: RecordFields['catches' | 'trips']): boolean {
  if (isTimeUnknown) return false;
  return (
    !conditions || [conditions.airTempC, conditions.pressureHpa, conditions.windMs].includes(null)
  );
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
    { name: 'local_date', type: 'string', from: (trip) => localDateOf(trip.start, trip.timeZone) },
    { name: 'species_id', type: 'string', from: (trip) => trip.targetSpeciesId },
    { name: 'search_text', type: 'string', from: (trip) => foldText(trip.notes) },
    {
      name: 'needs_weather',
      type: 'number',
      from: (trip) =>
        Number(trip.state === 'ended' && trip.spotId !== null && isWeatherNeeded(trip)),
    },
  ],
  catches: [
    { name: 'caught_at', type: 'number', isIndexed: true, from: (fish) => fish.caughtAt },
    { name: 'trip_id', type: 'string', from: (fish) => fish.tripId },
    { name: 'spot_id', type: 'string', from: (fish) => fish.spotId },
    {
      name: 'local_date',
      type: 'string',
      from: (fish) => localDateOf(fish.caughtAt, fish.timeZone),
    },
    { name: 'species_id', type: 'string', from: (fish) => fish.speciesId },
    { name: 'fish_count', type: 'number', from: (fish) => fish.count },
    { name: 'length_cm', type: 'number', from: (fish) => fish.lengthCm },
    { name: 'lat', type: 'number', from: (fish) => fish.position?.lat ?? null },
    { name: 'lon', type: 'number', from: (fish) => fish.position?.lon ?? null },
    { name: 'stock_lure_id', type: 'string', from: (fish) => fish.lure?.stockId ?? null },
    { name: 'fate', type: 'string', from: (fish) => fish.fate },
    { name: 'photo_key', type: 'string', from: (fish) => fish.photoKey },
    {
      name: 'search_text',
      type: 'string',
      from: (fish) => foldText([fish.speciesName, fish.lure?.name, fish.notes].join(' ')),
    },
    {
      name: 'needs_weather',
      type: 'number',
      from: (fish) =>
        Number((fish.spotId !== null || fish.position !== null) && isWeatherNeeded(fish)),
    },
  ],
  lures: [],
  licences: [],
  plans: [],
};

/** The column lists of SQLite's multi-column indexes, which `isIndexed` cannot declare. */
const COMPOSITE_INDEXES: Record<string, string[]> = {
  trips: ['local_date, start', 'needs_weather, local_date, start'],
  catches: [
    // The trailing columns let a search reject a row without reading it.
    'local_date, caught_at, search_text, species_id, spot_id, stock_lure_id',
    'trip_id, caught_at',
    'spot_id, local_date, caught_at',
    'species_id, local_date, caught_at',
    'species_id, length_cm desc, caught_at',
    'fish_count, deleted_at, local_date, _status',
    'needs_weather, local_date, caught_at',
  ],
};

function encodeCompositeIndexes(table: string): string {
  return (COMPOSITE_INDEXES[table] ?? [])
    .map((columns, index) => `create index ${table}_composite_${index} on ${table} (${columns});`)
    .join('');
}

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
    unsafeSql: (sql) => sql + encodeCompositeIndexes(kind),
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
const SHELVES = [
  'sync_state',
  'refusals',
  'upload_jobs',
  'released_media',
  'forecasts',
  'region_forecasts',
  'photo_embeddings',
  'drafts',
  'imports',
  'import_undo_batches',
  'session_confirmations',
] as const;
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
