import { TILE_LIMITS, type AreaManifest, type AreaTileSet } from '@/domain/api/tiles';
import { listTileRanges } from '@/domain/map/tiles';
import type { Bounds } from '@/types/map';

import { ApiError } from '../http/ApiError';
import type { TileSet } from './openTileSet';

const { minZoom, minDetailZoom, maxZoom, tilesPerArea } = TILE_LIMITS;

/** Lists the tiles in `bounds`. Throws `too-large` as soon as they exceed `tilesPerArea`. */
export function createAreaManifest(tileSets: TileSet[], bounds: Bounds): AreaManifest {
  const manifest: AreaManifest = { tileSets: [] };
  let remainingTileCount: number = tilesPerArea;
  for (const { name, tileSize, credit, depthBands, listTiles } of tileSets) {
    const tiles: AreaTileSet['tiles'] = [];
    for (let z = minZoom; z <= maxZoom; z++) {
      for (const range of listTileRanges(bounds, z)) {
        const tilesInRange = listTiles(range, remainingTileCount + 1);
        remainingTileCount -= tilesInRange.length;
        if (remainingTileCount < 0) {
          throw new ApiError('too-large', `The area has more than ${tilesPerArea} tiles.`);
        }
        tiles.push(...tilesInRange);
      }
    }
    if (tiles.some(({ z }) => z >= minDetailZoom)) {
      manifest.tileSets.push({ name, tileSize, credit, depthBands, tiles });
    }
  }
  return manifest;
}
