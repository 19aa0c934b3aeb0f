import type { PixelRect } from '@/types/photoAnalysis';
import type { PixelSize } from '@/types/photos';

import { getBoundingRect, type Point } from './geometry';

export const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;

/** As a fraction of the photo's longer edge. */
const MIN_FRAME_EDGE = 0.04;

export function getFullFrame({ width, height }: PixelSize): PixelRect {
  return { originX: 0, originY: 0, width, height };
}

/** Returns a frame to start editing from, whose corners are clear of the screen's edges. */
export function getInsetFrame(photo: PixelSize): PixelRect {
  const corners = [0.1, 0.9].map((fraction) => ({
    x: fraction * photo.width,
    y: fraction * photo.height,
  }));
  return getBoundingRect(corners, photo);
}

/** Returns the corners in the order of `CORNER_NAMES`. */
export function getFrameCorners({ originX: x, originY: y, width, height }: PixelRect): Point[] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

/** Moves one corner toward `target`. The opposite corner stays, and the frame cannot collapse. */
export function moveFrameCorner(
  frame: PixelRect,
  cornerIndex: number,
  target: Point,
  photo: PixelSize,
): PixelRect {
  const corners = getFrameCorners(frame);
  const [corner, opposite] = [corners[cornerIndex], corners[(cornerIndex + 2) % 4]];
  if (!corner || !opposite) throw new RangeError(`cornerIndex ${cornerIndex} is not in 0 to 3.`);
  const minEdgePx = Math.ceil(MIN_FRAME_EDGE * Math.max(photo.width, photo.height));
  const limitAxis = (axis: keyof Point) =>
    corner[axis] > opposite[axis]
      ? Math.max(target[axis], opposite[axis] + minEdgePx)
      : Math.min(target[axis], opposite[axis] - minEdgePx);
  return getBoundingRect([opposite, { x: limitAxis('x'), y: limitAxis('y') }], photo);
}
