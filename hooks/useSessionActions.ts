import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { hasPlace } from '@/domain/log/catchPlace';
import { deleteCatch, repeatCatch } from '@/services/log/catches';
import { refineCatchPosition } from '@/services/log/refineCatchPosition';
import { confirmSession, endSession } from '@/services/log/sessions';
import type { Catch, Trip, TripFields } from '@/types/records';

import { useAction } from './useAction';
import { showToast } from './useToast';
import { useUndoToast } from './useUndoToast';

/** A second tap within this time is a double tap, not a second fish. */
const DOUBLE_TAP_MS = 700;

/** Logs one more fish like `previous`, and shows a toast that can undo it. */
export function useRepeatCatch() {
  const { t } = useTranslation();
  const lastTapAt = useRef(-Infinity);
  const showUndoToast = useUndoToast();
  return useAction(async (phone, previous: Catch) => {
    if (Math.abs(phone.clock.now() - lastTapAt.current) < DOUBLE_TAP_MS) return;
    lastTapAt.current = phone.clock.now();

    const { id } = await repeatCatch(phone, previous);
    showUndoToast(t('logbook.saved'), () => deleteCatch(phone, id));
    phone.haptics.play('saved').catch(phone.crashes.record);
    if (hasPlace(previous)) refineCatchPosition(phone, id).catch(phone.crashes.record);
  });
}

export const useConfirmSession = () => useAction(confirmSession);

export function useEndSession(onEnded: () => void) {
  return useAction(
    async (phone, trip: Trip, fields: Pick<TripFields, 'end' | 'luresFished' | 'notes'>) => {
      await endSession(phone, trip, fields);
      phone.haptics.play('saved').catch(phone.crashes.record);
      showToast(null);
      onEnded();
    },
  );
}
