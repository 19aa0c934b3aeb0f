import { MINUTE_MS, SECOND_MS } from '@/utils/time';

const INITIAL_DELAY_MS = 2 * SECOND_MS;
const MAX_DELAY_MS = 5 * MINUTE_MS;

interface RetryParameters {
  /** Consecutive failures, starting at 1. */
  failureCount: number;
  /** A random number in [0, 1), so that phones do not all return at once after an outage. */
  jitter: number;
  retryAfterSeconds?: number;
}

/** Exponential backoff that never undercuts the server's `retryAfterSeconds`. */
export function getRetryDelayMs({ failureCount, jitter, retryAfterSeconds = 0 }: RetryParameters) {
  const ceilingMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return Math.max(retryAfterSeconds * SECOND_MS, (ceilingMs * (1 + jitter)) / 2);
}
