import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { strToU8, zipSync } from 'fflate';

import { DEPTH_BANDS, OVERVIEW_REGIONS } from '@/constants/map';
import { SAMPLE_TILE_PATHS } from '@/dev/server/sampleTilePaths';
import { GRID_FILE_NAME, LABELS_FILE_NAME, replacePalette } from '@/domain/map/overviewArchive';
import { getTileFileName, listTileRanges } from '@/domain/map/tiles';
import type { Bounds, TileCoordinate } from '@/types/map';

import { createBaseTileRenderer, getPaletteChunk, renderGridTile } from './baseTiles';
import { readDepthGrid } from './depthGrid';
import { renderDepthTile } from './depthTiles';
import { listTownLabels } from './listTownLabels';
import { findWorldOcean, readNaturalEarth } from './readNaturalEarth';
import { writeMbtiles, type RenderedTile } from './writeMbtiles';

const USAGE = 'Usage: npm run tiles -- --natural-earth DIRECTORY --etopo5 FILE';
const ARCHIVE_DIRECTORY = join(__dirname, '../../assets/map');

interface Region {
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
}

interface RenderedRegion {
  base: RenderedTile[];
  depth: RenderedTile[];
}

const SAMPLE_REGION: Region = {
  bounds: { west: 2.82, south: 51.62, east: 5.62, north: 53.32 },
  minZoom: 7,
  maxZoom: 10,
};

function* iterateTiles({ bounds, minZoom, maxZoom }: Region): Generator<TileCoordinate> {
  for (let z = minZoom; z <= maxZoom; z++) {
    for (const { minX, maxX, minY, maxY } of listTileRanges(bounds, z)) {
      for (let x = minX; x <= maxX; x++) {
        for (let y = minY; y <= maxY; y++) yield { z, x, y };
      }
    }
  }
}

async function writeArchive(
  name: string,
  { base, depth }: RenderedRegion,
  extraEntries: Record<string, Uint8Array>,
) {
  const toEntries = (directory: string, tiles: RenderedTile[]) =>
    Object.fromEntries(tiles.map((tile) => [`${directory}/${getTileFileName(tile)}`, tile.image]));
  const entries = {
    ...toEntries('base', base),
    ...toEntries('depth', depth),
    'palette/base': getPaletteChunk('base'),
    'palette/base-night': getPaletteChunk('base-night'),
    ...extraEntries,
  };
  // A fixed `mtime` makes the output reproducible.
  const archive = zipSync(entries, { level: 0, mtime: new Date(2000, 0, 1) });
  await writeFile(join(ARCHIVE_DIRECTORY, `${name}.zip`), archive);
  console.log(
    `${name}.zip: ${base.length} base tiles, ${depth.length} depth tiles, ${archive.length} bytes`,
  );
}

function writeSampleTileSets({ base, depth }: RenderedRegion) {
  const baseMetadata = { name: 'Netherlands', format: 'png', attribution: 'Natural Earth' };
  const depthMetadata = {
    ...baseMetadata,
    attribution: 'NOAA ETOPO5',
    depth_bands: JSON.stringify(DEPTH_BANDS),
  };
  const nightPalette = getPaletteChunk('base-night');
  const night = base.map((tile) => ({ ...tile, image: replacePalette(tile.image, nightPalette) }));
  writeMbtiles(SAMPLE_TILE_PATHS.base, baseMetadata, base);
  writeMbtiles(SAMPLE_TILE_PATHS['base-night'], baseMetadata, night);
  writeMbtiles(SAMPLE_TILE_PATHS.depth, depthMetadata, depth);
}

async function main() {
  const { 'natural-earth': naturalEarthDirectory, etopo5: etopo5Path } = parseArgs({
    options: { 'natural-earth': { type: 'string' }, etopo5: { type: 'string' } },
  }).values;
  if (!naturalEarthDirectory || !etopo5Path) throw new Error(USAGE);

  const naturalEarth = await readNaturalEarth(naturalEarthDirectory);
  const depthsM = await readDepthGrid(etopo5Path, findWorldOcean(naturalEarth));
  const renderBaseTile = createBaseTileRenderer(naturalEarth);

  async function renderRegion(region: Region): Promise<RenderedRegion> {
    const rendered: RenderedRegion = { base: [], depth: [] };
    for (const tile of iterateTiles(region)) {
      const { image, waterMask } = await renderBaseTile(tile);
      rendered.base.push({ ...tile, image });
      const depthImage = renderDepthTile(depthsM, tile, waterMask);
      if (depthImage) rendered.depth.push({ ...tile, image: depthImage });
    }
    return rendered;
  }

  const worldEntries = {
    [`base/${GRID_FILE_NAME}`]: renderGridTile('base'),
    [LABELS_FILE_NAME]: strToU8(JSON.stringify(listTownLabels(naturalEarth))),
  };
  writeSampleTileSets(await renderRegion(SAMPLE_REGION));
  for (const region of OVERVIEW_REGIONS) {
    const extraEntries = region.name === 'world' ? worldEntries : {};
    await writeArchive(region.name, await renderRegion(region), extraEntries);
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
