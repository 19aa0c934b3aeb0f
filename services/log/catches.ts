import { SPECIES } from '@/data/species';
import { findPersonalBest, listPersonalBests, type PersonalBest } from '@/db/catches';
import type { Db } from '@/db/openDb';
import { findTrip, findTripAt } from '@/db/trips';
import { writeRecords } from '@/db/writeRecords';
import { getCupTier } from '@/domain/awards/cups';
import { isDuringTrip } from '@/domain/log/tripRules';
import { isCatchTimeUnknown, isOnTripDate } from '@/domain/log/unknownTime';
import type { Instant } from '@/types/measures';
import type { Catch, CatchFields, Trip } from '@/types/records';
import { CUP_TIERS, type CupTier } from '@/types/species';

import { captureConditions } from './captureConditions';
import type { LogContext } from './logContext';
import { getIdleDeadline } from './sessions';

const CATCH_DEFAULTS = {
  tripId: null,
  spotId: null,
  speciesId: null,
  speciesName: null,
  count: 1,
  lengthCm: null,
  weightKg: null,
  lure: null,
  depthM: null,
  retrieve: null,
  fate: null,
  photoKey: null,
  position: null,
  notes: '',
} satisfies Partial<CatchFields>;

export type CatchEdit = Partial<Omit<CatchFields, 'conditions'>>;
export type CatchInput = CatchEdit & Pick<CatchFields, 'caughtAt' | 'timeZone'>;

/** A species' longest catch, with its cup if it is long enough for one. */
export interface Award {
  best: PersonalBest;
  tier: CupTier | null;
}

export interface SavedCatch {
  id: string;
  /** Set if the save made this catch the longest of its species. */
  award: Award | null;
}

function createAward(best: PersonalBest): Award {
  return { best, tier: getCupTier(best.lengthCm, SPECIES[best.speciesId].cupsCm) };
}

/** Returns the award that a catch holds, if any. */
export async function findAward(
  db: Db,
  { id, speciesId }: Pick<Catch, 'id' | 'speciesId'>,
): Promise<Award | null> {
  const best = speciesId && (await findPersonalBest(db, speciesId));
  return best?.id === id ? createAward(best) : null;
}

/** Returns the trip that includes `caughtAt`. A forgotten session takes no new catches. */
export async function findTripForCatch(
  db: Db,
  caughtAt: Instant,
  preferredTripId: string | null,
): Promise<Trip | null> {
  const preferredTrip = preferredTripId ? await findTrip(db, preferredTripId) : null;
  if (preferredTrip?.isTimeUnknown && isOnTripDate(preferredTrip, caughtAt)) return preferredTrip;
  const trip =
    preferredTrip && isDuringTrip(preferredTrip, caughtAt)
      ? preferredTrip
      : await findTripAt(db, caughtAt);
  const isForgotten = trip?.state === 'active' && caughtAt > (await getIdleDeadline(db, trip));
  return isForgotten ? null : trip;
}

/** Saves a catch with its trip and conditions. Saving again with the same `id` adds no duplicate. */
export async function logCatch(
  { db, newId }: LogContext,
  input: CatchInput,
  id = newId(),
): Promise<SavedCatch> {
  const fields = { ...CATCH_DEFAULTS, ...input };
  const [trip, conditions] = await Promise.all([
    findTripForCatch(db, fields.caughtAt, fields.tripId),
    captureConditions(db, fields, fields.caughtAt),
  ]);
  await writeRecords(db, [
    { kind: 'catches', id, put: { ...fields, tripId: trip?.id ?? null, conditions } },
  ]);
  return { id, award: await findAward(db, { id, speciesId: fields.speciesId }) };
}

/** Writes only the fields in `edit`. The trip follows a new time, and conditions a new time or place. */
export async function editCatch(
  { db }: LogContext,
  saved: Catch,
  edit: CatchEdit,
): Promise<SavedCatch> {
  const edited = { ...saved, ...edit };
  const derivedFields: Partial<CatchFields> = {};
  if ('caughtAt' in edit) {
    derivedFields.tripId = (await findTripForCatch(db, edited.caughtAt, saved.tripId))?.id ?? null;
  }
  // The conditions of a catch at a spot are the spot's, wherever its pin is.
  const hasNewPlace = 'spotId' in edit || ('position' in edit && !edited.spotId);
  const isTimeUnknown = isCatchTimeUnknown(saved, edited);
  if (saved.isTimeUnknown) derivedFields.isTimeUnknown = isTimeUnknown;
  if (!isTimeUnknown && ('caughtAt' in edit || hasNewPlace)) {
    derivedFields.conditions = await captureConditions(db, edited, edited.caughtAt);
  }
  await writeRecords(db, [{ kind: 'catches', id: saved.id, edit: { ...edit, ...derivedFields } }]);

  const canEarnAward =
    edited.speciesId !== saved.speciesId || (edited.lengthCm ?? 0) > (saved.lengthCm ?? 0);
  return { id: saved.id, award: canEarnAward ? await findAward(db, edited) : null };
}

/** Logs one more fish now, with the species, method and place of `previous` but not its size or photo. */
export function repeatCatch(phone: LogContext, previous: Catch): Promise<SavedCatch> {
  const { speciesId, speciesName, lure, depthM, retrieve, fate } = previous;
  const { tripId, spotId, position, timeZone } = previous;
  return logCatch(phone, {
    speciesId,
    speciesName,
    lure,
    depthM,
    retrieve,
    fate,
    tripId,
    spotId,
    position,
    timeZone,
    caughtAt: phone.clock.now(),
  });
}

export function deleteCatch({ db }: LogContext, id: string): Promise<void> {
  return writeRecords(db, [{ kind: 'catches', id, remove: true }]);
}

export function restoreCatch({ db }: LogContext, deleted: Catch): Promise<void> {
  return writeRecords(db, [{ kind: 'catches', id: deleted.id, put: deleted }]);
}

/** Returns the personal best of each species, highest cup first and then longest first. */
export async function listAwards(db: Db): Promise<Award[]> {
  const getRank = ({ tier }: Award) => (tier ? CUP_TIERS.indexOf(tier) : -1);
  const awards = (await listPersonalBests(db)).map(createAward);
  return awards.sort((a, b) => getRank(b) - getRank(a) || b.best.lengthCm - a.best.lengthCm);
}
