import type { Quantity } from '@/domain/units/quantities';
import type { Position, UnitSystem } from '@/types/measures';
import type { CatchFields, Spot } from '@/types/records';
import { HOUR_MS } from '@/utils/time';

import { timeZoneAt } from '../sky/timeZoneAt';
import { createPositionPlace, type CatchPlace } from './catchPlace';
import { toInstant, type WallTime } from './wallTime';

/** The phone's position, or a photo, describes the present for this long. */
const RECENCY_LIMIT_MS = HOUR_MS;

export const MEASURE_QUANTITIES = {
  lengthCm: 'lengthCm',
  weightKg: 'fishKg',
  depthM: 'depthM',
} as const;

/** Where and when a fish was caught. */
export type CatchContext = CatchPlace & Pick<CatchFields, 'caughtAt' | 'timeZone'>;
export type CatchSpecies = Pick<CatchFields, 'speciesId' | 'speciesName'>;

/** Measures and the count are text, as typed. */
export interface CatchFormValues extends Pick<
  CatchFields,
  'lure' | 'retrieve' | 'fate' | 'photoKey' | 'notes'
> {
  species: CatchSpecies;
  lengthCm: string;
  weightKg: string;
  depthM: string;
  count: string;
  /** `null` until the user overrides the default. */
  place: CatchPlace | null;
  /** `null` until the user overrides the default. */
  wallTime: WallTime | null;
}

/** All that is needed to reopen a catch form. */
export interface CatchDraft {
  catchId: string;
  tripId: string | null;
  defaultContext: CatchContext;
  /** The system that the measures in `values` were typed in. */
  units: UnitSystem;
  values: CatchFormValues;
}

export function createFormValues(
  fields: Partial<CatchFields>,
  formatEntry: (quantity: Quantity, value: number | null) => string,
): CatchFormValues {
  return {
    species: { speciesId: fields.speciesId ?? null, speciesName: fields.speciesName ?? null },
    lengthCm: formatEntry(MEASURE_QUANTITIES.lengthCm, fields.lengthCm ?? null),
    weightKg: formatEntry(MEASURE_QUANTITIES.weightKg, fields.weightKg ?? null),
    depthM: formatEntry(MEASURE_QUANTITIES.depthM, fields.depthM ?? null),
    count: String(fields.count ?? 1),
    lure: fields.lure ?? null,
    retrieve: fields.retrieve ?? null,
    fate: fields.fate ?? null,
    photoKey: fields.photoKey ?? null,
    notes: fields.notes ?? '',
    place: null,
    wallTime: null,
  };
}

/** Whether `wallTime` is close enough to the time of `context` to share its place. */
export function isNearInTime(wallTime: WallTime, context: CatchContext): boolean {
  return Math.abs(toInstant(wallTime) - context.caughtAt) <= RECENCY_LIMIT_MS;
}

function getPlaceTimeZone({ spotId, position }: CatchPlace, spots: readonly Spot[]): string | null {
  return spots.find(({ id }) => id === spotId)?.timeZone ?? (position && timeZoneAt(position));
}

/** Moves the default place to the phone's position. During a session it keeps the session's spot. */
export function applyLivePosition(
  { defaultContext, tripId }: CatchDraft,
  position: Position,
  spots: readonly Spot[],
): CatchContext {
  const sessionSpotId = tripId && defaultContext.spotId;
  const place = sessionSpotId
    ? { spotId: sessionSpotId, position }
    : createPositionPlace(position, spots);
  return {
    ...defaultContext,
    ...place,
    timeZone: getPlaceTimeZone(place, spots) ?? defaultContext.timeZone,
  };
}

/** Applies the user's overrides to `defaults`. An entered time is read on the place's clock. */
export function resolveCatchContext(
  { place, wallTime }: Pick<CatchFormValues, 'place' | 'wallTime'>,
  defaults: CatchContext,
  spots: readonly Spot[],
): CatchContext {
  const { spotId, position } = place ?? defaults;
  const timeZone = place
    ? (getPlaceTimeZone(place, spots) ?? (wallTime ?? defaults).timeZone)
    : defaults.timeZone;
  const caughtAt = wallTime ? toInstant({ ...wallTime, timeZone }) : defaults.caughtAt;
  return { spotId, position, caughtAt, timeZone };
}
