import { rmSync } from 'node:fs';

import Database from 'better-sqlite3';

import { flipTileRow } from '@/server/tiles/openTileSet';
import type { TileCoordinate } from '@/types/map';

export interface RenderedTile extends TileCoordinate {
  image: Uint8Array;
}

/** Replaces the file at `path`. */
export function writeMbtiles(
  path: string,
  metadata: Record<string, string>,
  tiles: RenderedTile[],
): void {
  rmSync(path, { force: true });
  const database = new Database(path);
  database.exec(`
    pragma page_size = 1024;
    create table metadata (name text, value text);
    create table tiles (zoom_level integer, tile_column integer, tile_row integer, tile_data blob);
    create unique index tile_index on tiles (zoom_level, tile_column, tile_row);
  `);
  const insertMetadata = database.prepare('insert into metadata values (?, ?)');
  const insertTile = database.prepare('insert into tiles values (?, ?, ?, ?)');
  database.transaction(() => {
    for (const [name, value] of Object.entries(metadata)) insertMetadata.run(name, value);
    for (const { z, x, y, image } of tiles) insertTile.run(z, x, flipTileRow(z, y), image);
  })();
  database.close();
}
