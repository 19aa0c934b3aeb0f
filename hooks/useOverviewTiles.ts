import { useQueries, useQuery } from '@tanstack/react-query';
import { Asset } from 'expo-asset';

import { OVERVIEW_ARCHIVES } from '@/assets/map';
import { OVERVIEW_REGIONS, OVERVIEW_TILE_SIZE } from '@/constants/map';
import { isVisibleIn, type BaseTileSetName } from '@/domain/map/selectTileSources';
import { getGridLayer, readTownLabels, unpackTileSet } from '@/services/map/overview';
import type { Phone } from '@/services/phone';
import type { TileSetName, Viewport } from '@/types/map';

import { LOCAL_QUERY_OPTIONS } from './localQueryOptions';
import { usePhone } from './usePhone';

type BundledRegion = (typeof OVERVIEW_REGIONS)[number];

async function unpackBundledTileSet(
  { files, crashes }: Phone,
  region: BundledRegion,
  name: TileSetName,
) {
  const asset = Asset.fromModule(OVERVIEW_ARCHIVES[region.name]);
  // In a release build, `downloadAsync` copies the asset out of the app package without a network.
  const readBytes = async () =>
    files.readBytes((await asset.downloadAsync()).localUri ?? asset.uri);
  try {
    return await unpackTileSet(
      files,
      { region, revision: asset.hash ?? asset.name, readBytes },
      name,
    );
  } catch (error) {
    crashes.record(error);
    throw error;
  }
}

/** Unpacks the bundled tile sets that `viewport` needs, and returns those that are ready. */
export function useOverviewTiles(viewport: Viewport, baseName: BaseTileSetName) {
  const phone = usePhone();
  const regions = OVERVIEW_REGIONS.filter(
    (region) =>
      region.name === 'world' || isVisibleIn(viewport, { ...region, tileSize: OVERVIEW_TILE_SIZE }),
  );
  const tileSets = useQueries({
    queries: regions.flatMap((region) =>
      [baseName, 'depth' as const].map((name) => ({
        ...LOCAL_QUERY_OPTIONS,
        queryKey: ['overview-tiles', region.name, name],
        queryFn: () => unpackBundledTileSet(phone, region, name),
      })),
    ),
  });
  const isWorldBaseReady = tileSets[0]?.isSuccess ?? false;
  const townLabels = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['town-labels'],
    queryFn: () => readTownLabels(phone.files, baseName),
    enabled: isWorldBaseReady,
  });
  const failedTileSets = tileSets.filter(({ isError }) => isError);
  return {
    /** `null` until the first tile set is ready. */
    gridLayer: isWorldBaseReady ? getGridLayer(baseName) : null,
    sources: tileSets.flatMap(({ data }) => data ?? []),
    townLabels: townLabels.data ?? [],
    isLoading: tileSets.some(({ isFetching }) => isFetching),
    hasFailed: failedTileSets.length > 0,
    retry: () => Promise.all(failedTileSets.map(({ refetch }) => refetch())),
  };
}
