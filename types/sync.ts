/** `offline` and `failed` both wait for a retry. `failed` means that the server was reachable. */
export type SyncTaskStatus = 'idle' | 'running' | 'offline' | 'failed';

/** Records and media sync separately, so that a large upload delays no record. */
export interface SyncActivity {
  records: SyncTaskStatus;
  media: SyncTaskStatus;
}
