// scripts/photo/model/cropping.py computes the same crop for the images that the model is fitted on.
import type { PixelRect } from '@/types/photoAnalysis';
import { sum } from '@/utils/maths';

import type { Region } from './sampleRegion';

export const LOCATOR_INPUT = { width: 256, height: 256 };
export const CLASSIFIER_INPUT = { width: 320, height: 160 };
const CROP_ASPECT_RATIO = CLASSIFIER_INPUT.width / CLASSIFIER_INPUT.height;

/** The locator scores a square grid with this many cells along each edge. */
const GRID_SIZE = 16;
const MIN_CELL_SCORE = 0.35;
const MIN_CELL_COUNT = 4;

/** The crop's extent along each axis of the fish, in standard deviations of the fish's area. */
const CROP_EXTENT = 4.8;

/** Returns the smallest square around `frame`, which is what the locator sees. */
export function getLocatorRegion({ originX, originY, width, height }: PixelRect): Region {
  const edge = Math.max(width, height);
  const center = { x: originX + width / 2, y: originY + height / 2 };
  return { center, width: edge, height: edge, angle: 0 };
}

/** Returns the largest 8-connected group of cells that score as fish. */
function findLargestComponent(fishMap: Float32Array) {
  const cells = Array.from(fishMap, (score, index) => ({
    score,
    column: index % GRID_SIZE,
    row: Math.floor(index / GRID_SIZE),
  }));
  const unvisited = new Set(cells.filter(({ score }) => score >= MIN_CELL_SCORE));
  let largest: typeof cells = [];
  for (const seed of unvisited) {
    unvisited.delete(seed);
    const component = [seed];
    for (const { column, row } of component) {
      for (const other of unvisited) {
        if (Math.abs(other.column - column) > 1 || Math.abs(other.row - row) > 1) continue;
        unvisited.delete(other);
        component.push(other);
      }
    }
    if (component.length > largest.length) largest = component;
  }
  return largest;
}

/** Returns the classifier's crop along the principal axis of weighted, unrotated rectangles. */
function fitCrop(areas: (Region & { weight: number })[]): Region {
  const totalWeight = sum(areas.map(({ weight }) => weight));
  const getMean = (getValue: (area: Region) => number) =>
    sum(areas.map((area) => getValue(area) * area.weight)) / totalWeight;

  const x = getMean(({ center }) => center.x);
  const y = getMean(({ center }) => center.y);
  const varianceX = getMean(({ center, width }) => (center.x - x) ** 2 + width ** 2 / 12);
  const varianceY = getMean(({ center, height }) => (center.y - y) ** 2 + height ** 2 / 12);
  const covariance = getMean(({ center }) => (center.x - x) * (center.y - y));

  const meanVariance = (varianceX + varianceY) / 2;
  const anisotropy = Math.hypot((varianceX - varianceY) / 2, covariance);
  const majorDeviation = Math.sqrt(meanVariance + anisotropy);
  const minorDeviation = Math.sqrt(meanVariance - anisotropy);
  const width = CROP_EXTENT * Math.max(majorDeviation, CROP_ASPECT_RATIO * minorDeviation);
  const angle = Math.atan2(2 * covariance, varianceX - varianceY) / 2;
  return { center: { x, y }, width, height: width / CROP_ASPECT_RATIO, angle };
}

/** Returns the crop around the largest fish in `fishMap`, or else along the middle of `frame`. */
export function locateFish(fishMap: Float32Array, frame: PixelRect): Region {
  const square = getLocatorRegion(frame);
  const cells = findLargestComponent(fishMap);
  if (cells.length < MIN_CELL_COUNT) {
    const angle = frame.height > frame.width ? Math.PI / 2 : 0;
    return { ...square, height: square.width / CROP_ASPECT_RATIO, angle };
  }
  const cellSize = square.width / GRID_SIZE;
  const getOffset = (index: number) => (index + 0.5 - GRID_SIZE / 2) * cellSize;
  return fitCrop(
    cells.map(({ column, row, score }) => ({
      center: { x: square.center.x + getOffset(column), y: square.center.y + getOffset(row) },
      width: cellSize,
      height: cellSize,
      angle: 0,
      weight: score,
    })),
  );
}

/** Returns the crop that the left-right mirror image of the photo would give. */
export function mirrorCrop(crop: Region): Region {
  const isLevel = Math.abs(crop.angle) < Math.PI / 4;
  return isLevel ? { ...crop, width: -crop.width } : { ...crop, height: -crop.height };
}
