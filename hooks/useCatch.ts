import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Db } from '@/db/openDb';
import { findRecord } from '@/db/readRecords';
import { findTrip } from '@/db/trips';
import { deleteCatch, findAward, restoreCatch, type Award } from '@/services/log/catches';
import type { Catch, Trip } from '@/types/records';

import { useAction } from './useAction';
import { usePhone } from './usePhone';
import { createStoredQuery } from './useStored';
import { useUndoToast } from './useUndoToast';

export type { Award };

export interface StoredCatch {
  record: Catch;
  award: Award | null;
  trip: Trip | null;
}

function createCatchQuery(db: Db, id: string) {
  return createStoredQuery(db, ['catch', id], ['catches', 'trips'], async () => {
    const record = await findRecord(db, 'catches', id);
    if (!record) return null;
    const [trip, award] = await Promise.all([
      record.tripId ? findTrip(db, record.tripId) : null,
      findAward(db, record),
    ]);
    return { record, trip, award };
  });
}

/** Returns `undefined` while loading, and `null` if the catch does not exist. */
export function useCatch(id: string): StoredCatch | null | undefined {
  return useQuery(createCatchQuery(usePhone().db, id)).data;
}

/** Returns a function that starts the read of `useCatch`, for calling when a finger touches down. */
export function useCatchPrefetch(id: string): () => void {
  const queryClient = useQueryClient();
  const { db } = usePhone();
  return () => void queryClient.prefetchQuery(createCatchQuery(db, id));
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
