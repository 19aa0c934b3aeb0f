import { useTranslation } from 'react-i18next';

import { findRecord } from '@/db/readRecords';
import { findTrip } from '@/db/trips';
import { deleteCatch, findAward, restoreCatch, type Award } from '@/services/log/catches';
import type { Catch, Trip } from '@/types/records';

import { useAction } from './useAction';
import { useStored } from './useStored';
import { useUndoToast } from './useUndoToast';

export type { Award };

export interface StoredCatch {
  record: Catch;
  award: Award | null;
  trip: Trip | null;
}

/** Returns `undefined` while loading, and `null` if the catch does not exist. */
export function useCatch(id: string): StoredCatch | null | undefined {
  return useStored(['catch', id], ['catches', 'trips'], async (db) => {
    const record = await findRecord(db, 'catches', id);
    if (!record) return null;
    const trip = record.tripId ? await findTrip(db, record.tripId) : null;
    return { record, trip, award: await findAward(db, record) };
  });
}

/** Deletes a catch, and shows a toast that can undo it. */
export function useDeleteCatch(onDeleted: () => void) {
  const { t } = useTranslation();
  const showUndoToast = useUndoToast();
  return useAction(async (phone, record: Catch) => {
    await deleteCatch(phone, record.id);
    onDeleted();
    showUndoToast(t('logbook.detail.deleted'), () => restoreCatch(phone, record));
  });
}
