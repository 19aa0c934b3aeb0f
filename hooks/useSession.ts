import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SPECIES } from '@/data/species';
import type { Db } from '@/db/openDb';
import { findRecord } from '@/db/readRecords';
import { findActiveTrip } from '@/db/trips';
import { isSpeciesOfMode } from '@/domain/water/isSpeciesOfMode';
import { readSessionActivity, startSession, type SessionOptions } from '@/services/log/sessions';
import { settingsStore } from '@/store/settingsStore';
import type { Catch, Trip } from '@/types/records';
import { MODE_OF_WATER } from '@/types/water';

import { getDeviceTimeZone } from './deviceCalendar';
import { useAction } from './useAction';
import { useNow } from './useNow';
import { usePhone } from './usePhone';
import { chooseSpot } from './useSpots';
import { createStoredQuery } from './useStored';
import { chooseTarget } from './useTarget';
import { showToast } from './useToast';

export interface Session {
  trip: Trip;
  /** Newest first. */
  catches: Catch[];
  isForgotten: boolean;
}

export function createSessionQuery(db: Db) {
  const tables = ['trips', 'catches', 'session_confirmations'] as const;
  return createStoredQuery(db, ['session'], tables, async () => {
    const trip = await findActiveTrip(db);
    return trip && { trip, ...(await readSessionActivity(db, trip)) };
  });
}

/** Returns the running session: `undefined` while loading, `null` if there is none. */
export function useSession(): Session | null | undefined {
  const now = useNow();
  const stored = useQuery(createSessionQuery(usePhone().db)).data;
  return (
    stored && { trip: stored.trip, catches: stored.catches, isForgotten: now > stored.idleDeadline }
  );
}

/** Home, the widget and the forecast refresh follow the spot and target that are being fished. */
async function showSessionOnHome(
  db: Db,
  { spotId, targetSpeciesId }: Pick<SessionOptions, 'spotId' | 'targetSpeciesId'>,
): Promise<void> {
  const spot = spotId ? await findRecord(db, 'spots', spotId) : null;
  if (!spot) return;
  chooseSpot(spot);
  if (targetSpeciesId && isSpeciesOfMode(SPECIES[targetSpeciesId], MODE_OF_WATER[spot.water])) {
    chooseTarget(targetSpeciesId);
  }
}

/** Starts a session and opens its screen. If one is already running, opens that one. */
export function useStartSession() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useAction(async (phone, options: Omit<SessionOptions, 'timeZone'>) => {
    const timeZone = getDeviceTimeZone();
    const { wasRunning } = await startSession(phone, { ...options, timeZone });
    if (wasRunning) showToast({ message: t('session.alreadyRunning') });
    else await showSessionOnHome(phone.db, options);
    // Otherwise the screen first renders the cached `null` as "no session".
    await queryClient.resetQueries({ queryKey: createSessionQuery(phone.db).queryKey });
    router.navigate('/session');
    if (settingsStore.getState().notifications.showsSessionOnLockScreen) {
      phone.lockScreen.requestPermission().catch(phone.crashes.record);
    }
  });
}
