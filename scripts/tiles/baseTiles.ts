import GeoJSONVT, { type LegacyFeature } from 'geojson-vt';

import { BASE_COLORS, OVERVIEW_TILE_SIZE } from '@/constants/map';
import { PALETTE_CHUNK_OFFSET } from '@/domain/map/overviewArchive';
import type { BaseTileSetName } from '@/domain/map/selectTileSources';
import type { TileCoordinate } from '@/types/map';
import { clamp, lerp } from '@/utils/maths';

import { encodeIndexedTile } from './encodeIndexedTile';
import { formatPathData, parseColor, rasterizeSvg } from './rasterize';
import type { NaturalEarth } from './readNaturalEarth';

const TILE_SIZE = OVERVIEW_TILE_SIZE;
const UNITS_PER_PIXEL = 8;
const EXTENT = TILE_SIZE * UNITS_PER_PIXEL;

/** A palette index packs three coverages of two bits each: water, shore line and border. */
const MAX_COVERAGE = 3;
const PALETTE_LENGTH = 64;

function packCoverages(water: number, shore: number, border: number): number {
  return water | (shore << 2) | (border << 4);
}

function createPalette(tileSetName: BaseTileSetName): number[][] {
  const { land, water, shore, border } = BASE_COLORS[tileSetName];
  const blendColor = (below: number[], color: string, coverage: number) =>
    parseColor(color).map((channel, index) =>
      Math.round(lerp(below[index] ?? 0, channel, coverage / MAX_COVERAGE)),
    );
  return Array.from({ length: PALETTE_LENGTH }, (_, index) => {
    const withWater = blendColor(parseColor(land), water, index & MAX_COVERAGE);
    const withBorder = blendColor(withWater, border, index >> 4);
    return blendColor(withBorder, shore, (index >> 2) & MAX_COVERAGE);
  });
}

/** Land colour with faint squares. */
export function renderGridTile(tileSetName: BaseTileSetName): Uint8Array {
  const spacing = TILE_SIZE / 4;
  const indexes = new Uint8Array(TILE_SIZE * TILE_SIZE).map((_, pixel) => {
    const isOnLine = pixel % spacing < 2 || Math.floor(pixel / TILE_SIZE) % spacing < 2;
    return packCoverages(0, 0, isOnLine ? 1 : 0);
  });
  return encodeIndexedTile(indexes, createPalette(tileSetName));
}

export function getPaletteChunk(tileSetName: BaseTileSetName): Uint8Array {
  // A PNG chunk has 12 bytes of length, type and checksum besides its data.
  const chunkEnd = PALETTE_CHUNK_OFFSET + 12 + 3 * PALETTE_LENGTH;
  return renderGridTile(tileSetName).slice(PALETTE_CHUNK_OFFSET, chunkEnd);
}

function drawPath(feature: LegacyFeature, attributes: string, strokeWidthPx: number): string {
  if (feature.type === 1) return '';
  const strokeWidth = strokeWidthPx * UNITS_PER_PIXEL;
  return `<path d="${formatPathData(feature.geometry)}" ${attributes} stroke-width="${strokeWidth}" stroke-linejoin="round"/>`;
}

function drawRiver(river: LegacyFeature, z: number): string {
  // `scalerank` runs from 0 for the largest rivers to 10 for the smallest.
  const prominence = 2.5 * z - 2 - Number(river.tags?.scalerank);
  if (prominence < 0) return '';
  return drawPath(river, 'fill="none" stroke="#5a0"', clamp(1 + prominence / 8, 1, 3));
}

/** Returns a function that renders one tile with the `base` palette. */
export function createBaseTileRenderer(naturalEarth: NaturalEarth) {
  const options = { extent: EXTENT, tolerance: UNITS_PER_PIXEL / 2 };
  const water = new GeoJSONVT(naturalEarth.water, options);
  const rivers = new GeoJSONVT(naturalEarth.rivers, options);
  const borders = new GeoJSONVT(naturalEarth.borders, options);
  const palette = createPalette('base');

  return async function renderBaseTile({ z, x, y }: TileCoordinate) {
    const listFeatures = (layer: GeoJSONVT) => layer.getTile(z, x, y)?.features ?? [];
    const shoreWidthPx = clamp(0.5 + z / 7, 0.8, 1.8);
    // Red is water, green is shore line and blue is border.
    const elements = [
      ...listFeatures(borders).map((line) => drawPath(line, 'fill="none" stroke="#00f"', 1.3)),
      ...listFeatures(rivers).map((river) => drawRiver(river, z)),
      ...listFeatures(water).map((polygon) =>
        drawPath(polygon, 'fill="none" stroke="#0f0"', 2 * shoreWidthPx),
      ),
      // The fill covers the inner half of each outline, and with it the seams between polygons.
      ...listFeatures(water).map((polygon) =>
        drawPath(polygon, 'fill="#f00" fill-rule="evenodd" stroke="#f00"', 0.5),
      ),
    ];
    const size = { width: TILE_SIZE, height: TILE_SIZE };
    const rgb = await rasterizeSvg(elements.join(''), `0 0 ${EXTENT} ${EXTENT}`, size);
    const readCoverage = (offset: number) => Math.round(((rgb[offset] ?? 0) * MAX_COVERAGE) / 255);
    const indexes = new Uint8Array(TILE_SIZE * TILE_SIZE);
    for (let pixel = 0; pixel < indexes.length; pixel++) {
      const offset = pixel * 3;
      indexes[pixel] = packCoverages(
        readCoverage(offset),
        readCoverage(offset + 1),
        readCoverage(offset + 2),
      );
    }
    return {
      image: encodeIndexedTile(indexes, palette),
      waterMask: indexes.map((index) => Number(index === packCoverages(MAX_COVERAGE, 0, 0))),
    };
  };
}
