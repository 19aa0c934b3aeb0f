import { join } from 'node:path';

import type { TileSetName } from '@/types/map';

/** MBTiles files of the Netherlands and its coast, written by `npm run tiles`. */
export const SAMPLE_TILE_PATHS: Record<TileSetName, string> = {
  base: join(__dirname, 'tiles/base.mbtiles'),
  'base-night': join(__dirname, 'tiles/base-night.mbtiles'),
  depth: join(__dirname, 'tiles/depth.mbtiles'),
};
