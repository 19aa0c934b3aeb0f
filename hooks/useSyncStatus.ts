import { useStore } from 'zustand';

import type { Phone } from '@/services/phone';
import { clearRefusals, readSyncBacklog, SYNC_BACKLOG_TABLES } from '@/services/sync/syncBacklog';
import { syncStore } from '@/store/syncStore';

import { useStored } from './useStored';

export type { RefusedItem, SyncBacklog } from '@/services/sync/syncBacklog';

/** `undefined` until first read. */
export function useSyncBacklog() {
  return useStored(['syncBacklog'], SYNC_BACKLOG_TABLES, readSyncBacklog);
}

/** The status of record sync, or of media sync while records are idle. */
export function useSyncStatus() {
  return useStore(syncStore, ({ records, media }) => (records === 'idle' ? media : records));
}

/** Does nothing while nobody is signed in. */
export function requestSync(): void {
  syncStore.getState().requestSync?.();
}

export async function retryRefusedItems({ db }: Phone): Promise<void> {
  await clearRefusals(db);
  requestSync();
}
