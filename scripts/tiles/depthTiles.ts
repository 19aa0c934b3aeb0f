import { DEPTH_BANDS, OVERVIEW_TILE_SIZE } from '@/constants/map';
import { unprojectX, unprojectY } from '@/domain/map/mercator';
import type { TileCoordinate } from '@/types/map';

import { CELLS_PER_DEGREE, interpolateDepth } from './depthGrid';
import { encodeIndexedTile } from './encodeIndexedTile';
import { parseColor } from './rasterize';

const TILE_SIZE = OVERVIEW_TILE_SIZE;
const BAND_STARTS_M = DEPTH_BANDS.map(({ fromM }) => fromM);
const MIN_CONTOUR_ZOOM = 5;
const NO_DEPTH_INDEX = 0;
const CONTOUR_INDEX = DEPTH_BANDS.length + 1;
const PALETTE = ['#00000000', ...DEPTH_BANDS.map(({ color }) => color), '#4C8FC4A0'].map(
  parseColor,
);

/** The number of bands that start at or above `depthM`, which is `NO_DEPTH_INDEX` for NaN. */
function getPaletteIndex(depthM: number): number {
  // The source has plateaus at exactly the band limits, which rounding errors would speckle.
  const roundedDepthM = Math.round(depthM);
  let index = NO_DEPTH_INDEX;
  for (const fromM of BAND_STARTS_M) if (roundedDepthM >= fromM) index++;
  return index;
}

function drawContours(indexes: Uint8Array): Uint8Array {
  const isOtherBand = (index: number, neighbor = index) =>
    neighbor !== index && neighbor !== NO_DEPTH_INDEX && index !== NO_DEPTH_INDEX;
  return indexes.map((index, pixel) => {
    const right = (pixel + 1) % TILE_SIZE === 0 ? index : indexes[pixel + 1];
    const isEdge = isOtherBand(index, right) || isOtherBand(index, indexes[pixel + TILE_SIZE]);
    return isEdge ? CONTOUR_INDEX : index;
  });
}

/** Draws only the pixels that are set in `waterMask`. Returns `null` for a tile without any depth. */
export function renderDepthTile(
  depthsM: Float32Array,
  { z, x, y }: TileCoordinate,
  waterMask: Uint8Array,
) {
  const toWorld = (tile: number, pixel: number) => (tile + (pixel + 0.5) / TILE_SIZE) / 2 ** z;
  const columns = Array.from(
    { length: TILE_SIZE },
    (_, pixelX) => unprojectX(toWorld(x, pixelX)) * CELLS_PER_DEGREE,
  );
  const indexes = new Uint8Array(TILE_SIZE * TILE_SIZE);
  for (let pixelY = 0; pixelY < TILE_SIZE; pixelY++) {
    const row = (unprojectY(toWorld(y, pixelY)) + 90) * CELLS_PER_DEGREE;
    columns.forEach((column, pixelX) => {
      const pixel = pixelY * TILE_SIZE + pixelX;
      if (waterMask[pixel])
        indexes[pixel] = getPaletteIndex(interpolateDepth(depthsM, row, column));
    });
  }
  if (indexes.every((index) => index === NO_DEPTH_INDEX)) return null;
  return encodeIndexedTile(z >= MIN_CONTOUR_ZOOM ? drawContours(indexes) : indexes, PALETTE);
}
