import type { PixelRect } from '@/types/photoAnalysis';
import type { PixelSize } from '@/types/photos';
import { clamp } from '@/utils/maths';

import type { Point } from './geometry';

export const MAX_ZOOM = 16;

/** The visible part of a photo. At a `zoom` of 1 the whole photo fits the view. */
export interface Viewport {
  zoom: number;
  /** The photo pixel in the middle of the view. */
  center: Point;
}

export const WHOLE_PHOTO: Viewport = { zoom: 1, center: { x: 0, y: 0 } };

function getFitScale(content: PixelSize, view: PixelSize): number {
  return Math.min(view.width / content.width, view.height / content.height);
}

/** Returns the viewport in which `rect` just fits the view. */
export function fitViewport(rect: PixelRect, photo: PixelSize, view: PixelSize): Viewport {
  return {
    zoom: clamp(getFitScale(rect, view) / getFitScale(photo, view), 1, MAX_ZOOM),
    center: { x: rect.originX + rect.width / 2, y: rect.originY + rect.height / 2 },
  };
}

export type Projection = ReturnType<typeof createProjection>;

/** Maps between photo pixels and view coordinates. The photo cannot be panned out of the view. */
export function createProjection(viewport: Viewport, photo: PixelSize, view: PixelSize) {
  const scale = viewport.zoom * getFitScale(photo, view);
  const clampAxis = (value: number, dimension: keyof PixelSize) => {
    const margin = Math.min(view[dimension] / scale, photo[dimension]) / 2;
    return clamp(value, margin, photo[dimension] - margin);
  };
  const center = {
    x: clampAxis(viewport.center.x, 'width'),
    y: clampAxis(viewport.center.y, 'height'),
  };

  return {
    /** View units per photo pixel. */
    scale,
    mapToView: ({ x, y }: Point): Point => ({
      x: (x - center.x) * scale + view.width / 2,
      y: (y - center.y) * scale + view.height / 2,
    }),
    mapToPhoto: ({ x, y }: Point): Point => ({
      x: (x - view.width / 2) / scale + center.x,
      y: (y - view.height / 2) / scale + center.y,
    }),
    /** Returns the viewport after the photo is dragged by `offset` view units. */
    panBy: (offset: Point): Viewport => ({
      zoom: viewport.zoom,
      center: { x: center.x - offset.x / scale, y: center.y - offset.y / scale },
    }),
    /** Returns the viewport after zooming by `factor`, with the view point `focus` held in place. */
    zoomBy(factor: number, focus: Point): Viewport {
      const zoom = clamp(viewport.zoom * factor, 1, MAX_ZOOM);
      const shift = (1 - viewport.zoom / zoom) / scale;
      return {
        zoom,
        center: {
          x: center.x + (focus.x - view.width / 2) * shift,
          y: center.y + (focus.y - view.height / 2) * shift,
        },
      };
    },
  };
}
