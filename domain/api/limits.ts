import { DAY_MS, MINUTE_MS } from '@/utils/time';

export const MB = 1_000_000;

/** What both ends of the API must agree on. */
export const API_LIMITS = {
  pullRecords: 500,
  /** A page ends with the record that passes this size. */
  pullBytes: 2 * MB,
  pushRecords: 200,
  /** The whole request body. The largest record, a trip with a full drift track, is under 2 MB. */
  pushBytes: 4 * MB,
  /** How far ahead of the server's clock an edit may be stamped. */
  clockAheadMs: 5 * MINUTE_MS,
  mediaBytes: 25 * MB,
  /** How long a released file is kept, in case an offline phone restores a record that names it. */
  mediaRetentionMs: 30 * DAY_MS,
  forecastBatchSpots: 20,
} as const;
