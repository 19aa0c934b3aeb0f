import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { findActiveTrip } from '@/db/trips';
import { appendFixes } from '@/domain/drift/appendFixes';
import { getLiveMotion } from '@/domain/drift/measureTrack';
import { reconcileDrift, stopDrift } from '@/services/log/drift';
import type { Trip } from '@/types/records';
import { SECOND_MS } from '@/utils/time';

import { useAction } from './useAction';
import { useNow } from './useNow';
import { usePhone } from './usePhone';
import { useStored } from './useStored';

const SIGNAL_CHECK_INTERVAL_MS = 10 * SECOND_MS;

function useRecordingNotification() {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      title: t('session.drift.notificationTitle'),
      body: t('session.drift.notificationBody'),
    }),
    [t],
  );
}

/** The running session's track, including fixes not yet saved to the trip, and its controls. */
export function useDrift({ id, driftTrack }: Trip) {
  const { trackRecorder } = usePhone();
  const notification = useRecordingNotification();
  const now = useNow(SIGNAL_CHECK_INTERVAL_MS);
  const [failure, setFailure] = useState<'denied' | 'unavailable' | null>(null);
  const recording = useSyncExternalStore(trackRecorder.subscribe, trackRecorder.getRecording);
  const fixes = recording?.tripId === id ? recording.fixes : null;
  const track = useMemo(() => appendFixes(driftTrack ?? [], fixes ?? []), [driftTrack, fixes]);

  const start = useAction(async () => {
    const result = await trackRecorder.startRecording(id, notification);
    setFailure(result === 'started' ? null : result);
  });
  const stop = useAction(stopDrift);
  return {
    track,
    isRecording: fixes !== null,
    motion: fixes && getLiveMotion(track, fixes, now),
    failure,
    start,
    stop,
  };
}

/** Reconciles the recorder at launch and whenever the session changes, also through sync. */
export function useDriftReconciliation(): void {
  const phone = usePhone();
  const notification = useRecordingNotification();
  const activeTripId = useStored(
    ['activeTripId'],
    ['trips'],
    async (db) => (await findActiveTrip(db))?.id ?? null,
  );
  useEffect(() => {
    if (activeTripId !== undefined) reconcileDrift(phone, notification).catch(phone.crashes.record);
  }, [phone, notification, activeTripId]);
}
