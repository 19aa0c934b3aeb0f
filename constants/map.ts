import type { Bounds, DepthBand } from '@/types/map';

export const MIN_MAP_ZOOM = 2;
export const MAX_MAP_ZOOM = 17;
export const POLYLINE_WIDTH = 3;

/** `npm run tiles` draws the values below into the tiles, so run it after changing one. */
export const BASE_COLORS = {
  base: { land: '#F4EFE2', water: '#CFE0E8', shore: '#4F7C99', border: '#B5A88C' },
  'base-night': { land: '#0D1A29', water: '#24435C', shore: '#5B8BAE', border: '#46566A' },
};

/** Translucent, so that one depth layer serves both base maps. */
export const DEPTH_BANDS: DepthBand[] = [
  { fromM: 0, color: '#50E1F050' },
  { fromM: 20, color: '#1EB4E14D' },
  { fromM: 50, color: '#0A82BE5C' },
  { fromM: 100, color: '#055A9B6B' },
  { fromM: 200, color: '#033C7D7A' },
  { fromM: 1000, color: '#02265F8A' },
];

export const OVERVIEW_TILE_SIZE = 512;

export interface OverviewRegion {
  name: string;
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
}

/** Each region is one bundled archive. The world comes first, as it lies under the others. */
export const OVERVIEW_REGIONS = [
  {
    name: 'world',
    bounds: { west: -180, south: -85, east: 180, north: 85 },
    minZoom: 0,
    maxZoom: 4,
  },
  {
    name: 'europe',
    bounds: { west: -11, south: 41, east: 33, north: 71.5 },
    minZoom: 5,
    maxZoom: 7,
  },
  {
    name: 'north-america',
    bounds: { west: -129, south: 24.6, east: -52, north: 55.5 },
    minZoom: 5,
    maxZoom: 7,
  },
] as const satisfies OverviewRegion[];
