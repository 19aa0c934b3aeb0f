import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@/constants/map';
import {
  createViewport,
  createViewportFromBounds,
  getCenter,
  getFittingZoom,
} from '@/domain/map/viewport';
import type { Bounds, Size, Viewport } from '@/types/map';
import type { Position } from '@/types/measures';
import { clamp } from '@/utils/maths';

/** Lets tiles start to load before the map has been measured. */
const ESTIMATED_SIZE: Size = { width: 340, height: 340 };

export type CameraTarget = { center: Position; zoom: number } | { bounds: Bounds; maxZoom: number };

function resolveTarget(target: CameraTarget, size: Size): Viewport {
  const { center, zoom } =
    'center' in target
      ? target
      : {
          center: getCenter(target.bounds),
          zoom: Math.min(getFittingZoom(target.bounds, size), target.maxZoom),
        };
  return createViewport(center, clamp(zoom, MIN_MAP_ZOOM, MAX_MAP_ZOOM), size);
}

/** What a map shows, and the way to move it. */
export function useMapCamera(getInitialTarget: () => CameraTarget) {
  const [latestTarget, setLatestTarget] = useState(getInitialTarget);
  const [size, setSize] = useState<Size | null>(null);
  const [viewport, setViewport] = useState(() => resolveTarget(latestTarget, ESTIMATED_SIZE));
  const [requestedBounds, setRequestedBounds] = useState(viewport.bounds);

  function moveTo(target: CameraTarget, mapSize = size ?? ESTIMATED_SIZE): void {
    const next = resolveTarget(target, mapSize);
    setLatestTarget(target);
    setViewport(next);
    setRequestedBounds(next.bounds);
  }

  return {
    viewport,
    /** `null` until the map has been measured. */
    requestedBounds: size && requestedBounds,
    moveTo,
    handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
      if (layout.width === 0 || layout.height === 0) return;
      if (!size) moveTo(latestTarget, layout);
      setSize(layout);
    },
    handleBoundsChange(bounds: Bounds): void {
      // A map that is hidden reports empty bounds.
      if (size && bounds.east > bounds.west) setViewport(createViewportFromBounds(bounds, size));
    },
  };
}

export type MapCamera = ReturnType<typeof useMapCamera>;
