import { useSyncBacklog, useSyncStatus } from './useSyncStatus';

/** Whether this phone is still fetching the account's records for the first time. */
export function useIsFirstSync(): boolean {
  const status = useSyncStatus();
  const backlog = useSyncBacklog();
  return status === 'running' && !backlog?.lastSyncAt;
}
