import type { ReactNode } from 'react';

import type { Position } from './measures';

/** In degrees. `east` is greater than `west`, so it exceeds 180 across the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** In density-independent pixels. */
export interface Size {
  width: number;
  height: number;
}

export interface Viewport {
  bounds: Bounds;
  center: Position;
  /** Fractional. At zoom 0 the world is 256 pixels wide. */
  zoom: number;
}

/** The XYZ scheme: `y` counts from the north. */
export interface TileCoordinate {
  z: number;
  x: number;
  y: number;
}

export const TILE_SET_NAMES = ['base', 'base-night', 'depth'] as const;
export type TileSetName = (typeof TILE_SET_NAMES)[number];

/** A band ends where the next one starts. */
export interface DepthBand {
  fromM: number;
  /** #RRGGBB or #RRGGBBAA. */
  color: string;
}

export interface TownLabel extends Position {
  name: string;
  minZoom: number;
}

export interface TileLayer {
  /** A path in the file store. `{z}`, `{x}` and `{y}` are replaced for each tile. */
  pathTemplate: string;
  /** The edge of a tile image, in pixels. */
  tileSize: number;
  /** The last zoom level that has files. The map enlarges that level beyond it. */
  maxNativeZoom: number;
}

export interface MapMarker {
  id: string;
  /** The centre of `content` is drawn here. */
  position: Position;
  size: Size;
  content: ReactNode;
  zIndex: number;
  /** A marker without an action is hidden from screen readers, and a tap on it is a tap on the map. */
  action?: { label: string; onPress: () => void };
}

export interface MapPolyline {
  id: string;
  positions: Position[];
  color: string;
}

/** The map port. It draws local tiles only, and never rotates or tilts. */
export interface MapViewProps {
  /** The map moves here whenever this is a new object. */
  requestedBounds: Bounds;
  isAnimated: boolean;
  /** Bottom first. */
  tileLayers: TileLayer[];
  polylines: MapPolyline[];
  markers: MapMarker[];
  /** Called when a gesture or a requested move has ended. */
  onBoundsChange: (bounds: Bounds) => void;
  onPress?: (position: Position) => void;
}

/** A tile set on this phone, unpacked from the app or downloaded. */
export interface TileSource {
  origin: 'overview' | 'download';
  name: TileSetName;
  /** In the file store. */
  directory: string;
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
  tileSize: number;
  credit: string;
  depthBands: DepthBand[];
}
