import { readFile } from 'node:fs/promises';

import type { Feature } from 'geojson';
import { NetCDFReader } from 'netcdfjs';

import { formatPathData, rasterizeSvg } from './rasterize';
import { listRings } from './readNaturalEarth';

/** ETOPO5 has a cell every 5′. Row 0 is centred on 90° S and column 0 on 0° E. */
export const CELLS_PER_DEGREE = 12;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
const ROW_COUNT = 180 * CELLS_PER_DEGREE + 1;

const MIN_OCEAN_SHARE = 0.7;
/** ETOPO5 fills unsurveyed coastal water with -1 m. */
const MIN_DEPTH_M = 2;
/** A smaller patch of open water is a wide reach of a fjord or lagoon. */
const MIN_SEA_CELL_COUNT = 60;

/** A row-major grid whose columns wrap around. */
function getCellIndex(row: number, column: number, columnCount: number): number {
  return row * columnCount + ((column + columnCount) % columnCount);
}

/** For each cell, the number of set cells in the 3 × 3 block around it. */
function countInBlocks(mask: Uint8Array, columnCount: number): Uint8Array {
  return mask.map((_, index) => {
    const row = Math.floor(index / columnCount);
    const column = index % columnCount;
    let count = 0;
    for (let blockRow = row - 1; blockRow <= row + 1; blockRow++) {
      for (let blockColumn = column - 1; blockColumn <= column + 1; blockColumn++) {
        count += mask[getCellIndex(blockRow, blockColumn, columnCount)] ?? 0;
      }
    }
    return count;
  });
}

/** Returns `mask` without its connected components of fewer than `MIN_SEA_CELL_COUNT` cells. */
function removeSmallComponents(mask: Uint8Array, columnCount: number): Uint8Array {
  const unvisited = mask.slice();
  const result = new Uint8Array(mask.length);
  for (let seed = unvisited.indexOf(1); seed !== -1; seed = unvisited.indexOf(1, seed)) {
    const component = [seed];
    unvisited[seed] = 0;
    for (const index of component) {
      for (const neighbor of [index - 1, index + 1, index - columnCount, index + columnCount]) {
        if (!unvisited[neighbor]) continue;
        unvisited[neighbor] = 0;
        component.push(neighbor);
      }
    }
    if (component.length < MIN_SEA_CELL_COUNT) continue;
    for (const index of component) result[index] = 1;
  }
  return result;
}

/**
 * Returns depths in metres, with NaN wherever the relief is not to be trusted. A cell keeps its
 * depth only inside a 3 × 3 block of submerged ocean cells that is part of a sea.
 */
export function maskDepths(
  elevationsM: Float32Array,
  oceanShares: Float32Array,
  columnCount: number,
): Float32Array {
  const isSubmerged = new Uint8Array(elevationsM.length).map((_, index) =>
    Number(
      (elevationsM[index] ?? 0) <= -MIN_DEPTH_M && (oceanShares[index] ?? 0) >= MIN_OCEAN_SHARE,
    ),
  );
  const isBlockCenter = countInBlocks(isSubmerged, columnCount).map((count) => Number(count === 9));
  const isInBlock = countInBlocks(isBlockCenter, columnCount).map((count) => Number(count > 0));
  const isOpenSea = removeSmallComponents(isInBlock, columnCount);
  return elevationsM.map((elevationM, index) => (isOpenSea[index] ? -elevationM : NaN));
}

async function computeOceanShares(ocean: Feature): Promise<Float32Array> {
  const halfCell = 0.5 / CELLS_PER_DEGREE;
  const path = `<path id="ocean" d="${formatPathData(listRings(ocean))}" fill="#f00" fill-rule="evenodd"/>`;
  const rgb = await rasterizeSvg(
    `${path}<use href="#ocean" x="360"/>`,
    `${-halfCell} ${-90 - halfCell} 360 ${ROW_COUNT / CELLS_PER_DEGREE}`,
    { width: COLUMN_COUNT, height: ROW_COUNT },
  );
  return new Float32Array(rgb.length / 3).map((_, index) => (rgb[index * 3] ?? 0) / 255);
}

export async function readDepthGrid(etopo5Path: string, ocean: Feature): Promise<Float32Array> {
  const relief = new NetCDFReader(await readFile(etopo5Path)).getDataVariable('ROSE');
  if (relief.length !== COLUMN_COUNT * ROW_COUNT) {
    throw new Error(
      `${etopo5Path} has ${relief.length} cells, expected ${COLUMN_COUNT} × ${ROW_COUNT}.`,
    );
  }
  const elevationsM = Float32Array.from(relief, Number);
  return maskDepths(elevationsM, await computeOceanShares(ocean), COLUMN_COUNT);
}

/** Bilinear over the cells that have a depth. NaN where they have less than half of the weight. */
export function interpolateDepth(depthsM: Float32Array, row: number, column: number): number {
  let weightSum = 0;
  let weightedDepthSum = 0;
  for (let cellRow = Math.floor(row); cellRow < row + 1; cellRow++) {
    for (let cellColumn = Math.floor(column); cellColumn < column + 1; cellColumn++) {
      const depthM = depthsM[getCellIndex(cellRow, cellColumn, COLUMN_COUNT)] ?? NaN;
      if (Number.isNaN(depthM)) continue;
      const weight = (1 - Math.abs(row - cellRow)) * (1 - Math.abs(column - cellColumn));
      weightSum += weight;
      weightedDepthSum += weight * depthM;
    }
  }
  return weightSum > 0.5 ? weightedDepthSum / weightSum : NaN;
}
