import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { listTripCatches } from '@/db/catches';
import { findActiveTrip } from '@/db/trips';
import { getIdleDeadline, startSession, type SessionOptions } from '@/services/log/sessions';
import { settingsStore } from '@/store/settingsStore';
import type { Catch, Trip } from '@/types/records';

import { getDeviceCalendar } from './getDeviceCalendar';
import { useAction } from './useAction';
import { useNow } from './useNow';
import { useStored } from './useStored';
import { showToast } from './useToast';

export interface Session {
  trip: Trip;
  /** Newest first. */
  catches: Catch[];
  isForgotten: boolean;
}

/** Returns the running session: `undefined` while loading, `null` if there is none. */
export function useSession(): Session | null | undefined {
  const now = useNow();
  const stored = useStored(
    ['session'],
    ['trips', 'catches', 'session_confirmations'],
    async (db) => {
      const trip = await findActiveTrip(db);
      if (!trip) return null;
      return {
        trip,
        catches: await listTripCatches(db, [trip.id]),
        idleDeadline: await getIdleDeadline(db, trip),
      };
    },
  );
  return (
    stored && { trip: stored.trip, catches: stored.catches, isForgotten: now > stored.idleDeadline }
  );
}

/** Starts a session and opens its screen. If one is already running, opens that one. */
export function useStartSession() {
  const { t } = useTranslation();
  return useAction(async (phone, options: Omit<SessionOptions, 'timeZone'>) => {
    const { timeZone } = getDeviceCalendar();
    const { wasRunning } = await startSession(phone, { ...options, timeZone });
    if (wasRunning) showToast({ message: t('session.alreadyRunning') });
    router.navigate('/session');
    if (settingsStore.getState().notifications.showsSessionOnLockScreen) {
      phone.lockScreen.requestPermission().catch(phone.crashes.record);
    }
  });
}
