// Sync's bookkeeping. It is kept out of the record tables, where a change would count as an edit.
import type { Instant } from '@/types/measures';
import type { RecordKind } from '@/types/records';

import { shelf } from '../shelf';

export type RecordRefusal = 'invalid' | 'unknown-kind' | 'account-full' | 'too-large';

export const UPLOAD_REFUSALS = [
  'too-large',
  'media-quota-full',
  'unsupported-type',
  'media-key-taken',
] as const;
export type UploadRefusal = (typeof UPLOAD_REFUSALS)[number];

export interface UploadJob {
  kind: RecordKind;
  recordId: string;
  mediaKey: string;
  /** A refused job is not sent again until the user retries it. */
  refusal: UploadRefusal | null;
}

/** Keys: `clockOffsetMs` and `lastSyncAt`. */
export const syncStateTable = shelf<number>('sync_state');
/** Key: `epoch`. */
export const syncEpochTable = shelf<string>('sync_state');
/** Keyed by `editId`, so that the next edit of a refused record is pushed again. */
export const refusalsTable = shelf<RecordRefusal>('refusals');
/** Keyed by `getUploadJobId`. */
export const uploadJobsTable = shelf<UploadJob>('upload_jobs');
/** Maps a media key to the time at which it was stored, or a record last stopped naming it. */
export const releasedMediaTable = shelf<Instant>('released_media');

export function getUploadJobId({ recordId, mediaKey }: UploadJob): string {
  return `${recordId}_${mediaKey}`;
}
