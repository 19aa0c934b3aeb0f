import type { TileSetName, TileSource, Viewport } from '@/types/map';

import { intersectsBounds } from './viewport';

/** Enlarged further, a tile is a blur that suggests a precision it does not have. */
const MAX_ENLARGEMENT = 8;

export type BaseTileSetName = Exclude<TileSetName, 'depth'>;
type Coverage = Pick<TileSource, 'bounds' | 'minZoom' | 'maxZoom' | 'tileSize'>;

export function isVisibleIn({ bounds, zoom }: Viewport, coverage: Coverage): boolean {
  const lastZoom = coverage.maxZoom + Math.log2((MAX_ENLARGEMENT * coverage.tileSize) / 256);
  const zoomLevel = Math.round(zoom);
  return (
    zoomLevel >= coverage.minZoom &&
    zoomLevel <= lastZoom &&
    intersectsBounds(bounds, coverage.bounds)
  );
}

/** Returns the sources to draw, bottom first. `sources` lists the overview before the downloads. */
export function selectTileSources(
  sources: readonly TileSource[],
  viewport: Viewport,
  { baseName, showsDepth }: { baseName: BaseTileSetName; showsDepth: boolean },
): TileSource[] {
  const visible = sources.filter(
    (source) =>
      (source.name === 'depth' ? showsDepth : source.name === baseName) &&
      isVisibleIn(viewport, source),
  );
  // Depth is translucent: two layers with no base between them would show a band that is too deep.
  return visible.filter(
    (source, index) => source.name !== 'depth' || visible[index + 1]?.name !== 'depth',
  );
}
