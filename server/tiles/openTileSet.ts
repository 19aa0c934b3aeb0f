import Database from 'better-sqlite3';
import { imageSize } from 'image-size';

import { depthBandsSchema, type AreaTileSet } from '@/domain/api/tiles';
import type { TileRange } from '@/domain/map/tiles';
import type { TileCoordinate, TileSetName } from '@/types/map';

const RASTER_FORMATS = ['png', 'jpg', 'jpeg', 'webp'];

export interface TileSet extends Omit<AreaTileSet, 'tiles'> {
  /** Returns at most `limit` of the tiles that exist in `range`. */
  listTiles(range: TileRange, limit: number): AreaTileSet['tiles'];
  readTile(coordinate: TileCoordinate): Buffer | undefined;
  close(): void;
}

/** MBTiles counts rows from the south and XYZ from the north. The conversion is its own inverse. */
export function flipTileRow(z: number, row: number): number {
  return 2 ** z - 1 - row;
}

function readMetadata(database: Database.Database) {
  const metadata = new Map(
    database.prepare<[], [string, string]>('select name, value from metadata').raw().all(),
  );
  const format = metadata.get('format') ?? '';
  if (!RASTER_FORMATS.includes(format)) {
    throw new Error(
      `metadata "format" is "${format}", expected one of ${RASTER_FORMATS.join(', ')}`,
    );
  }
  const firstTile = database
    .prepare<[], Buffer>('select tile_data from tiles limit 1')
    .pluck()
    .get();
  if (!firstTile) throw new Error('table "tiles" is empty');
  const depthBands = depthBandsSchema.safeParse(JSON.parse(metadata.get('depth_bands') ?? '[]'));
  if (!depthBands.success) {
    throw new Error('metadata "depth_bands" must be like [{"fromM":0,"color":"#A0D8EF"}]');
  }
  return {
    tileSize: imageSize(firstTile).width,
    // MBTiles allows HTML here, and the app shows plain text.
    credit: (metadata.get('attribution') ?? '').replace(/<[^>]*>/g, '').replaceAll('&copy;', '©'),
    depthBands: depthBands.data,
  };
}

/** Opens a raster MBTiles file read-only. Throws if it is missing or is anything else. */
export function openTileSet(name: TileSetName, path: string): TileSet {
  const database = new Database(path, { readonly: true, fileMustExist: true });
  const selectRange = database.prepare<number[], { x: number; row: number; sizeBytes: number }>(`
    select tile_column as x, tile_row as row, length(tile_data) as sizeBytes from tiles
    where zoom_level = ? and tile_column between ? and ? and tile_row between ? and ? limit ?
  `);
  const selectTile = database
    .prepare<number[], Buffer>(
      'select tile_data from tiles where zoom_level = ? and tile_column = ? and tile_row = ?',
    )
    .pluck();
  return {
    name,
    ...readMetadata(database),
    listTiles: ({ z, minX, maxX, minY, maxY }, limit) =>
      selectRange
        .all(z, minX, maxX, flipTileRow(z, maxY), flipTileRow(z, minY), limit)
        .map(({ x, row, sizeBytes }) => ({ z, x, y: flipTileRow(z, row), sizeBytes })),
    readTile: ({ z, x, y }) => selectTile.get(z, x, flipTileRow(z, y)),
    close: () => void database.close(),
  };
}
