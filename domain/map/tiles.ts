import type { Bounds, TileCoordinate } from '@/types/map';

import { projectLatitude, projectLongitude } from './mercator';

/** No extension, because a tile set may be PNG, JPEG or WebP. */
export const TILE_FILE_TEMPLATE = '{z}-{x}-{y}';

export function getTileFileName({ z, x, y }: TileCoordinate): string {
  return `${z}-${x}-${y}`;
}

/** Inclusive. */
export interface TileRange {
  z: number;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

/** The tiles at level `z` that cover `bounds`: two ranges across the antimeridian, otherwise one. */
export function listTileRanges(bounds: Bounds, z: number): TileRange[] {
  const tileCount = 2 ** z;
  const minX = Math.floor(projectLongitude(bounds.west) * tileCount);
  const maxX = Math.min(Math.ceil(projectLongitude(bounds.east) * tileCount), minX + tileCount) - 1;
  const minY = Math.floor(projectLatitude(bounds.north) * tileCount);
  const maxY = Math.ceil(projectLatitude(bounds.south) * tileCount) - 1;
  if (maxX < tileCount) return [{ z, minX, maxX, minY, maxY }];
  return [
    { z, minX, maxX: tileCount - 1, minY, maxY },
    { z, minX: 0, maxX: maxX - tileCount, minY, maxY },
  ];
}
