import { DEPTH_BANDS } from '@/constants/map';
import { selectTileSources, type BaseTileSetName } from '@/domain/map/selectTileSources';
import { TILE_FILE_TEMPLATE } from '@/domain/map/tiles';
import { listAreaSources } from '@/services/map/offlineAreas';
import type { TileLayer, TileSource, Viewport } from '@/types/map';

import { useOfflineAreas } from './useOfflineAreas';
import { useOverviewTiles } from './useOverviewTiles';
import { usePhone } from './usePhone';
import { usePalette } from './useTheme';

function toTileLayer({ directory, tileSize, maxZoom }: TileSource): TileLayer {
  return { pathTemplate: `${directory}/${TILE_FILE_TEMPLATE}`, tileSize, maxNativeZoom: maxZoom };
}

/** The tiles on this phone for `viewport` in the current theme. */
export function useMapTiles(viewport: Viewport, showsDepth = true) {
  const baseName: BaseTileSetName = usePalette().isDark ? 'base-night' : 'base';
  const { gridLayer, ...overview } = useOverviewTiles(viewport, baseName);
  const phone = usePhone();
  const areaSources = useOfflineAreas().flatMap((area) => listAreaSources(phone, area));
  const sources = selectTileSources([...overview.sources, ...areaSources], viewport, {
    baseName,
    showsDepth,
  });
  return {
    ...overview,
    sources,
    /** The legend of the topmost depth layer. */
    depthBands: sources.findLast(({ name }) => name === 'depth')?.depthBands ?? DEPTH_BANDS,
    /** `null` until there is something to draw. */
    layers: gridLayer && [gridLayer, ...sources.map(toTileLayer)],
  };
}

export type MapTiles = ReturnType<typeof useMapTiles>;
