import { useTranslation } from 'react-i18next';

import { listTripCatches } from '@/db/catches';
import { findTrip, listPlannedTrips, listSupersededTrips } from '@/db/trips';
import { writeRecords } from '@/db/writeRecords';
import type { ResolvedTrip } from '@/domain/log/tripRules';
import { deleteTrip } from '@/services/log/trips';
import type { Catch } from '@/types/records';

import { useAction } from './useAction';
import { useStored } from './useStored';
import { useUndoToast } from './useUndoToast';

export interface StoredTrip {
  trip: ResolvedTrip;
  /** Newest first. */
  catches: Catch[];
}

/** Returns `undefined` while loading, and `null` if the trip does not exist. */
export function useTrip(id: string): StoredTrip | null | undefined {
  return useStored(['trip', id], ['trips', 'catches'], async (db) => {
    const trip = await findTrip(db, id);
    return trip && { trip, catches: await listTripCatches(db, [id]) };
  });
}

export const usePlannedTrips = () => useStored(['plannedTrips'], ['trips'], listPlannedTrips);

export const useSupersededTrips = () =>
  useStored(['supersededTrips'], ['trips'], listSupersededTrips);

/** Deletes a trip, and shows a toast that can undo it. */
export function useDeleteTrip(onDeleted: () => void) {
  const { t } = useTranslation();
  const showUndoToast = useUndoToast();
  return useAction(async (phone, tripId: string, catchCount: number) => {
    const undoChanges = await deleteTrip(phone, tripId);
    onDeleted();
    showUndoToast(
      t(catchCount > 0 ? 'session.trip.deletedWithCatches' : 'session.trip.deleted'),
      () => writeRecords(phone.db, undoChanges),
    );
  });
}
