import type { Bounds, TileCoordinate, TileSource } from '@/types/map';
import { sum } from '@/utils/maths';

import { TILE_LIMITS, type AreaManifest, type AreaTileSet } from '../api/tiles';
import { unprojectX, unprojectY } from './mercator';
import { getEnclosingBounds } from './viewport';

export type OfflineTileSet = Omit<TileSource, 'origin' | 'directory'>;

export interface OfflineArea {
  id: string;
  name: string;
  bounds: Bounds;
  totalBytes: number;
  savedBytes: number;
  tileSets: OfflineTileSet[];
}

export function isAreaComplete({ savedBytes, totalBytes }: OfflineArea): boolean {
  return savedBytes === totalBytes;
}

export function sumTileBytes(tiles: AreaTileSet['tiles']): number {
  return sum(tiles.map(({ sizeBytes }) => sizeBytes));
}

function listCorners({ z, x, y }: TileCoordinate) {
  return [0, 1].map((offset) => ({
    lat: unprojectY((y + offset) / 2 ** z),
    lon: unprojectX((x + offset) / 2 ** z),
  }));
}

function summarizeTileSet({ tiles, ...tileSet }: AreaTileSet): OfflineTileSet[] {
  const zoomLevels = [...new Set(tiles.map(({ z }) => z))];
  const minZoom = Math.max(Math.min(...zoomLevels), TILE_LIMITS.minDetailZoom);
  const maxZoom = Math.max(...zoomLevels);
  const bounds = getEnclosingBounds(tiles.filter(({ z }) => z === maxZoom).flatMap(listCorners));
  return bounds ? [{ ...tileSet, bounds, minZoom, maxZoom }] : [];
}

export function summarizeManifest({
  tileSets,
}: AreaManifest): Pick<OfflineArea, 'totalBytes' | 'tileSets'> {
  return {
    totalBytes: sumTileBytes(tileSets.flatMap(({ tiles }) => tiles)),
    tileSets: tileSets.flatMap(summarizeTileSet),
  };
}
