import { listTripCatches } from '@/db/catches';
import type { Db } from '@/db/openDb';
import { findRecord } from '@/db/readRecords';
import { shelf } from '@/db/shelf';
import { findTrip } from '@/db/trips';
import { createFormValues, MEASURE_QUANTITIES, type CatchDraft } from '@/domain/log/catchDraft';
import { createSpotPlace } from '@/domain/log/catchPlace';
import { fromBox, fromStock } from '@/domain/lures/lureUse';
import { entryUnit } from '@/domain/units/quantities';
import type { FishId, LureId } from '@/types/guideIds';
import type { UnitSystem } from '@/types/measures';
import type { LureUse } from '@/types/records';
import { keysOf } from '@/utils/keysOf';

import type { Phone } from '../phone';
import { findTripForCatch } from './catches';

const DRAFT_KEY = 'catch';
const drafts = shelf<CatchDraft>('drafts');

export const saveCatchDraft = (db: Db, draft: CatchDraft) => drafts.write(db, DRAFT_KEY, draft);
export const deleteCatchDraft = (db: Db) => drafts.remove(db, DRAFT_KEY);

/** Initial values requested by the link that opened the form. */
export interface CatchPreset {
  speciesId?: FishId;
  stockLureId?: LureId;
  boxLureId?: string;
  tripId?: string;
}

interface DraftSettings {
  targetSpeciesId: FishId;
  spotId: string | null;
  timeZone: string;
  units: UnitSystem;
}

async function findPresetLure(
  db: Db,
  { stockLureId, boxLureId }: CatchPreset,
): Promise<LureUse | null> {
  const boxLure = boxLureId ? await findRecord(db, 'lures', boxLureId) : null;
  if (boxLure) return fromBox(boxLure);
  return stockLureId ? fromStock(stockLureId) : null;
}

/** Defaults come from the preset, then the trip and its latest catch, then `settings`. */
export async function createCatchDraft(
  { db, clock, newId }: Phone,
  preset: CatchPreset,
  settings: DraftSettings,
): Promise<CatchDraft> {
  const now = clock.now();
  const trip = await (preset.tripId
    ? findTrip(db, preset.tripId)
    : findTripForCatch(db, now, null));
  const { spotId, timeZone } = trip ?? settings;
  const spot = spotId ? await findRecord(db, 'spots', spotId) : null;
  const [latestCatch] = trip ? await listTripCatches(db, [trip.id]) : [];
  const fields = {
    speciesId: preset.speciesId ?? trip?.targetSpeciesId ?? settings.targetSpeciesId,
    lure: (await findPresetLure(db, preset)) ?? latestCatch?.lure,
  };
  return {
    catchId: newId(),
    tripId: trip?.id ?? null,
    defaultContext: {
      ...createSpotPlace(spot),
      caughtAt: trip?.state === 'ended' ? trip.start : now,
      timeZone: spot?.timeZone ?? timeZone,
    },
    units: settings.units,
    values: createFormValues(fields, () => ''),
  };
}

/** Returns the draft of an interrupted form with `preset` applied, or `null` if there is none. */
export async function restoreCatchDraft(
  db: Db,
  preset: CatchPreset,
  units: UnitSystem,
): Promise<CatchDraft | null> {
  const draft = await drafts.read(db, DRAFT_KEY);
  if (!draft) return null;

  const values = { ...draft.values, lure: (await findPresetLure(db, preset)) ?? draft.values.lure };
  if (preset.speciesId) values.species = { speciesId: preset.speciesId, speciesName: null };
  // After a change of units, a bare number would be read in the wrong unit.
  for (const field of keysOf(MEASURE_QUANTITIES)) {
    if (draft.units !== units && /^[\d.,]+$/.test(values[field])) {
      values[field] += ` ${entryUnit(MEASURE_QUANTITIES[field], draft.units)}`;
    }
  }
  return { ...draft, units, values };
}
