import type { PixelSize } from '@/types/photos';
import { clamp } from '@/utils/maths';

import type { Point } from './geometry';

export interface RgbImage extends PixelSize {
  /** Three bytes for each pixel, in row order. */
  data: Uint8Array;
}

/** A rectangle that is rotated about its centre. */
export interface Region extends PixelSize {
  center: Point;
  /** In radians, clockwise on screen. */
  angle: number;
}

export function getRegionCorners({ center, width, height, angle }: Region): Point[] {
  const getCorner = (along: number, across: number) => ({
    x: center.x + (along * width * Math.cos(angle) - across * height * Math.sin(angle)) / 2,
    y: center.y + (along * width * Math.sin(angle) + across * height * Math.cos(angle)) / 2,
  });
  return [getCorner(-1, -1), getCorner(1, -1), getCorner(1, 1), getCorner(-1, 1)];
}

/**
 * Resamples `region` of `image` bilinearly into a model input of `size`, scaled from -1 to 1.
 * Pixels outside the image are 0, which is mid grey. A negative width or height mirrors the result.
 */
export function sampleRegion(
  image: RgbImage,
  region: Region,
  size: PixelSize,
): Float32Array<ArrayBuffer> {
  const { data, width, height } = image;
  const [cos, sin] = [Math.cos(region.angle), Math.sin(region.angle)];
  const input = new Float32Array(size.width * size.height * 3);

  for (let row = 0; row < size.height; row++) {
    const across = ((row + 0.5) / size.height - 0.5) * region.height;
    for (let column = 0; column < size.width; column++) {
      const along = ((column + 0.5) / size.width - 0.5) * region.width;
      const x = region.center.x + along * cos - across * sin;
      const y = region.center.y + along * sin + across * cos;
      if (x < 0 || y < 0 || x > width || y > height) continue;

      // Pixel centres lie at half-integer coordinates.
      const sourceX = clamp(x - 0.5, 0, width - 1);
      const sourceY = clamp(y - 0.5, 0, height - 1);
      const rightWeight = sourceX % 1;
      const lowerWeight = sourceY % 1;
      const sourceIndex = (Math.floor(sourceY) * width + Math.floor(sourceX)) * 3;
      const targetIndex = (row * size.width + column) * 3;
      for (let channel = 0; channel < 3; channel++) {
        const upperIndex = sourceIndex + channel;
        const lowerIndex = upperIndex + width * 3;
        const upper =
          (data[upperIndex] ?? 0) * (1 - rightWeight) + (data[upperIndex + 3] ?? 0) * rightWeight;
        const lower =
          (data[lowerIndex] ?? 0) * (1 - rightWeight) + (data[lowerIndex + 3] ?? 0) * rightWeight;
        input[targetIndex + channel] = (upper + (lower - upper) * lowerWeight) / 128 - 1;
      }
    }
  }
  return input;
}
