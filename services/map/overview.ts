import { strFromU8, unzipSync } from 'fflate';

import { DEPTH_BANDS, OVERVIEW_TILE_SIZE, type OverviewRegion } from '@/constants/map';
import { GRID_FILE_NAME, LABELS_FILE_NAME, replacePalette } from '@/domain/map/overviewArchive';
import type { BaseTileSetName } from '@/domain/map/selectTileSources';
import type { FileStore } from '@/types/files';
import type { TileLayer, TileSetName, TileSource, TownLabel } from '@/types/map';
import { yieldToEventLoop } from '@/utils/progress';
import { splitIntoChunks } from '@/utils/splitIntoChunks';

const WRITES_PER_TASK = 24;

export interface OverviewArchive {
  region: OverviewRegion;
  /** Changes whenever the content does. */
  revision: string;
  readBytes(): Promise<Uint8Array>;
}

function getDirectory(regionName: string, tileSetName: TileSetName): string {
  return `map-overview/${regionName}/${tileSetName}`;
}

/** Returns the files of one tile set as pairs of name and content. */
function extractFiles(archiveBytes: Uint8Array, tileSetName: TileSetName) {
  const entries = unzipSync(archiveBytes);
  const prefix = tileSetName === 'depth' ? 'depth/' : 'base/';
  const paletteChunk = entries[`palette/${tileSetName}`];
  const tiles = Object.entries(entries)
    .filter(([entryName]) => entryName.startsWith(prefix))
    .map(([entryName, png]) => ({
      fileName: entryName.slice(prefix.length),
      bytes: paletteChunk ? replacePalette(png, paletteChunk) : new Uint8Array(png),
    }));
  const labels = tileSetName !== 'depth' && entries[LABELS_FILE_NAME];
  return labels ? [...tiles, { fileName: LABELS_FILE_NAME, bytes: new Uint8Array(labels) }] : tiles;
}

/** The map view reads single files only, so each tile set is unpacked once, when first shown. */
export async function unpackTileSet(
  files: FileStore,
  { region, revision, readBytes }: OverviewArchive,
  name: TileSetName,
): Promise<TileSource> {
  const directory = getDirectory(region.name, name);
  // Written last, so that an interrupted unpack is repeated.
  const completionMarkerPath = `${directory}/complete-${revision}`;
  if (!(await files.findUri(completionMarkerPath))) {
    await files.deleteDirectory(directory);
    for (const chunk of splitIntoChunks(extractFiles(await readBytes(), name), WRITES_PER_TASK)) {
      await Promise.all(
        chunk.map(({ fileName, bytes }) => files.writeBytes(`${directory}/${fileName}`, bytes)),
      );
      // Writes are synchronous on a phone. Yielding lets touches be handled in between.
      await yieldToEventLoop();
    }
    await files.writeBytes(completionMarkerPath, new Uint8Array(1));
  }
  return {
    ...region,
    origin: 'overview',
    name,
    directory,
    tileSize: OVERVIEW_TILE_SIZE,
    credit: name === 'depth' ? 'NOAA ETOPO5' : 'Natural Earth',
    depthBands: name === 'depth' ? DEPTH_BANDS : [],
  };
}

/** Requires the world's `baseName` tile set to be unpacked. */
export function getGridLayer(baseName: BaseTileSetName): TileLayer {
  return {
    pathTemplate: `${getDirectory('world', baseName)}/${GRID_FILE_NAME}`,
    tileSize: OVERVIEW_TILE_SIZE,
    // The same file serves every zoom level that a map can request.
    maxNativeZoom: 22,
  };
}

/** Requires the world's `baseName` tile set to be unpacked. */
export async function readTownLabels(
  files: FileStore,
  baseName: BaseTileSetName,
): Promise<TownLabel[]> {
  const path = `${getDirectory('world', baseName)}/${LABELS_FILE_NAME}`;
  const uri = await files.findUri(path);
  if (!uri) throw new Error(`File "${path}" has not been unpacked`);
  return JSON.parse(strFromU8(await files.readBytes(uri)));
}
