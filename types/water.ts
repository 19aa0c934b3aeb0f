export const WATER_MODES = ['freshwater', 'marine'] as const;
export type WaterMode = (typeof WATER_MODES)[number];

/** A lake is any still fresh water, ponds and canals included. The coast includes estuaries. */
export const WATER_KINDS = ['lake', 'river', 'coast', 'open-sea'] as const;
export type WaterKind = (typeof WATER_KINDS)[number];

export const MODE_OF_WATER: Record<WaterKind, WaterMode> = {
  lake: 'freshwater',
  river: 'freshwater',
  coast: 'marine',
  'open-sea': 'marine',
};

/** The kind of water that a new spot starts with. */
export const DEFAULT_WATER_OF_MODE: Record<WaterMode, WaterKind> = {
  freshwater: 'lake',
  marine: 'coast',
};

export const TIDE_STATES = ['rising', 'falling', 'high', 'low', 'unknown'] as const;
export type TideState = (typeof TIDE_STATES)[number];

/** Where a water temperature came from, most trusted first. */
export const WATER_TEMP_ORIGINS = ['measured', 'sea-surface', 'air-lag', 'seasonal'] as const;
export type WaterTempOrigin = (typeof WATER_TEMP_ORIGINS)[number];

export const CLARITIES = ['clear', 'stained', 'murky'] as const;
export type Clarity = (typeof CLARITIES)[number];
