import { getRetryDelayMs } from '@/domain/sync/getRetryDelayMs';
import type { CrashReporter } from '@/types/ports';
import type { SyncTaskStatus } from '@/types/sync';
import { MINUTE_MS } from '@/utils/time';

import { ApiRequestError, hasErrorCode } from '../api/ApiRequestError';

const POLL_INTERVAL_MS = 5 * MINUTE_MS;

interface RetryLoopOptions {
  task(): Promise<void>;
  crashes: CrashReporter;
  onStatusChange(status: SyncTaskStatus): void;
}

/** Runs `task` now, again after the poll interval, and with backoff after a failure. */
export function startRetryLoop({ task, crashes, onStatusChange }: RetryLoopOptions) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isRunning = false;
  let isRerunRequested = false;
  let isStopped = false;

  function finishRun(status: SyncTaskStatus, delayMs: number): void {
    isRunning = false;
    onStatusChange(status);
    timer = setTimeout(requestRun, isRerunRequested ? 0 : delayMs);
  }

  function handleSuccess(): void {
    if (isStopped) return;
    failureCount = 0;
    finishRun('idle', POLL_INTERVAL_MS);
  }

  function handleFailure(error: unknown): void {
    if (isStopped) return;
    failureCount += 1;
    const isRequestError = error instanceof ApiRequestError;
    const retryAfterSeconds = isRequestError ? error.retryAfterSeconds : undefined;
    finishRun(
      hasErrorCode(error, 'unreachable', 'timeout') ? 'offline' : 'failed',
      getRetryDelayMs({ failureCount, jitter: Math.random(), retryAfterSeconds }),
    );
    if (!isRequestError) crashes.record(error);
  }

  /** Starts a run at once, or as soon as the current one has finished. */
  function requestRun(): void {
    isRerunRequested = isRunning;
    if (isRunning || isStopped) return;
    clearTimeout(timer);
    isRunning = true;
    onStatusChange('running');
    task().then(handleSuccess, handleFailure);
  }

  requestRun();
  return {
    requestRun,
    isBackingOff: () => failureCount > 0 && !isRunning,
    stopLoop(): void {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
