import type { FishGuide } from '@/types/fishGuide';
import type { Lure, LureFamily } from '@/types/lure';
import type { Season, Span } from '@/types/measures';
import type { WaterKind } from '@/types/water';
import { overlapOf } from '@/utils/spans';

import { listLureOfferings } from './lureOfferings';

export const DEPTH_BANDS = ['surface', 'shallow', 'middling', 'deep', 'deepest'] as const;
export type DepthBand = (typeof DEPTH_BANDS)[number];

export const DEPTH_BANDS_M: Record<DepthBand, Span> = {
  surface: [0, 0],
  shallow: [0, 2],
  middling: [2, 6],
  deep: [6, 20],
  deepest: [20, Infinity],
};

/** `null` is any. */
export interface LureFilter {
  family: LureFamily | null;
  fish: FishGuide | null;
  depth: DepthBand | null;
  water: WaterKind | null;
  season: Season | null;
}

export const ANY_LURE: LureFilter = {
  family: null,
  fish: null,
  depth: null,
  water: null,
  season: null,
};

function worksAt({ depthM }: Lure, band: DepthBand): boolean {
  return band === 'surface' ? depthM[1] === 0 : overlapOf(depthM, DEPTH_BANDS_M[band]) > 0;
}

/** Keeps the order that it is given. */
export function filterLures(
  lures: readonly Lure[],
  { family, fish, depth, water, season }: LureFilter,
): Lure[] {
  const fishLureIds = fish && new Set(listLureOfferings(fish).map(({ id }) => id));
  return lures.filter(
    (lure) =>
      (!family || lure.family === family) &&
      (!fishLureIds || fishLureIds.has(lure.id)) &&
      (!depth || worksAt(lure, depth)) &&
      (!water || lure.waters.includes(water)) &&
      (!season || lure.seasons.includes(season)),
  );
}
