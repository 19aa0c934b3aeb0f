import { watchTables } from '@/db/openDb';
import { countPushableRecords } from '@/db/sync/pendingRecords';
import { RECORD_KINDS } from '@/domain/sync/recordKinds';
import type { SyncActivity } from '@/types/sync';
import { SECOND_MS } from '@/utils/time';

import type { SignedInPhone } from '../phone';
import { startRetryLoop } from './startRetryLoop';
import { syncMedia } from './syncMedia';
import { syncRecords } from './syncRecords';

/** Writes within this time share one sync. */
const WRITE_DELAY_MS = SECOND_MS;

/** Syncs now, after each write to a record table, on reconnecting and at intervals. */
export function startAutoSync(
  phone: SignedInPhone,
  onActivityChange: (activity: Partial<SyncActivity>) => void,
) {
  const { crashes, db } = phone;
  const recordLoop = startRetryLoop({
    task: () => syncRecords(phone),
    crashes,
    onStatusChange: (records) => onActivityChange({ records }),
  });
  const mediaLoop = startRetryLoop({
    task: () => syncMedia(phone),
    crashes,
    onStatusChange: (media) => onActivityChange({ media }),
  });
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  function requestSync(): void {
    recordLoop.requestRun();
    mediaLoop.requestRun();
  }

  async function syncAfterWrites(): Promise<void> {
    writeTimer = undefined;
    if (!mediaLoop.isBackingOff()) mediaLoop.requestRun();
    // Sync's own writes notify too, and must not start another run.
    const hasLocalEdits = (await countPushableRecords(db)) > 0;
    if (hasLocalEdits && !recordLoop.isBackingOff()) recordLoop.requestRun();
  }

  const unwatchTables = watchTables(db, RECORD_KINDS, () => {
    writeTimer ??= setTimeout(() => syncAfterWrites().catch(crashes.record), WRITE_DELAY_MS);
  });
  const unwatchConnectivity = phone.watchConnectivity((isOnline) => {
    if (isOnline) requestSync();
  });

  return {
    /** Skips any remaining backoff. */
    requestSync,
    stopSync(): void {
      unwatchTables();
      unwatchConnectivity();
      clearTimeout(writeTimer);
      recordLoop.stopLoop();
      mediaLoop.stopLoop();
    },
  };
}
