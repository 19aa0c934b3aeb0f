import { watchTables } from '@/db/openDb';
import { SECOND_MS } from '@/utils/time';

import type { SignedInPhone } from '../phone';
import { startRetryLoop } from '../sync/startRetryLoop';
import { backfillConditions, type BackfillOptions } from './backfillConditions';

/** 20 requests a minute, a third of the server's limit per account. */
const REQUEST_INTERVAL_MS = 3 * SECOND_MS;

/** Backfills conditions now, after writes, on reconnecting and at intervals. Returns the function that stops it. */
export function startBackfillLoop(phone: SignedInPhone): () => void {
  const controller = new AbortController();
  const options: BackfillOptions = {
    waitForNextRequest: () => new Promise((resolve) => setTimeout(resolve, REQUEST_INTERVAL_MS)),
    attempts: new Map(),
    signal: controller.signal,
  };
  const loop = startRetryLoop({
    task: () => backfillConditions(phone, options),
    crashes: phone.crashes,
    onStatusChange: () => undefined,
  });
  const unwatchTables = watchTables(phone.db, ['catches', 'trips'], () => {
    if (!loop.isBackingOff()) loop.requestRun();
  });
  const unwatchConnectivity = phone.watchConnectivity((isOnline) => {
    if (isOnline) loop.requestRun();
  });

  return () => {
    unwatchTables();
    unwatchConnectivity();
    loop.stopLoop();
    controller.abort();
  };
}
