import type { BiteModel, DepthHabit } from './bite';
import type { FishId } from './guideIds';
import type { Names } from './language';
import type { Span } from './measures';
import type { WaterKind, WaterMode } from './water';

export const CUP_TIERS = ['bronze', 'silver', 'gold'] as const;
export type CupTier = (typeof CUP_TIERS)[number];

export type Outline = readonly (readonly [lat: number, lon: number])[];

/** The lakes and rivers, or the sea, inside an outline. So outlines need not follow the shore. */
export interface Area {
  mode: WaterMode;
  outline: Outline;
}

export interface SpeciesModel extends BiteModel {
  depth: DepthHabit;
  /** Where the model applies. Elsewhere the fish gets no score. */
  range: readonly Area[];
}

export interface Source {
  citation: string;
  url: string | null;
}

export const SOURCED_VALUES = [
  'tempOptC',
  'rhythm',
  'depth',
  'weights',
  'range',
  'cupsCm',
] as const;
export type SourcedValue = (typeof SOURCED_VALUES)[number];

export interface Species {
  id: FishId;
  /** More than one where anglers treat close relatives as one fish. */
  scientificNames: readonly [string, ...string[]];
  names: Names;
  /** Other names in use, in any language. Search and import accept them. */
  aliases: readonly string[];
  /** Where it is fished for, most usual first. */
  waters: readonly [WaterKind, ...WaterKind[]];
  usualCm: Span;
  maxCm: number;
  cupsCm: Record<CupTier, number> | null;
  /** Trout, salmon, char, grayling and whitefish often die when released in warm water. */
  salmonid: boolean;
  /** `null` where there is no basis for a forecast. */
  model: SpeciesModel | null;
  /** The values that are as their source gives them. Every other value is model-estimated. */
  published: Partial<Record<SourcedValue, Source>>;
  /** Studies that a model-estimated value leans on. */
  informedBy: Partial<Record<SourcedValue, readonly Source[]>>;
}
