import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { expect, it, onTestFinished, vi } from 'vitest';

import { getRetryDelayMs } from '@/domain/sync/getRetryDelayMs';
import { startAutoSync } from '@/services/sync/startAutoSync';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/time';

import { aSpot, put } from '../support/factories';
import { dropRequest, respondRateLimited } from './support/faults';
import { setUpSyncSuite } from './support/setUpSyncSuite';

const { createSyncedPair } = setUpSyncSuite('memory');

/** Starts auto sync on `device` with fake timers, and waits for its first run. */
async function startOnDevice(device) {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const activity = {};
  let reportConnectivity;
  function watchConnectivity(listener) {
    reportConnectivity = listener;
    return () => undefined;
  }
  const { stopSync } = startAutoSync({ ...device.getPhone(), watchConnectivity }, (changes) =>
    Object.assign(activity, changes),
  );
  onTestFinished(() => {
    stopSync();
    vi.useRealTimers();
  });

  async function advanceTimers(durationMs) {
    await vi.advanceTimersByTimeAsync(durationMs);
    while (Object.values(activity).includes('running')) {
      await yieldToEventLoop();
      await vi.advanceTimersByTimeAsync(1);
    }
  }
  await advanceTimers(0);
  return { activity, advanceTimers, reportConnectivity, stopSync };
}

it('pulls on start', async () => {
  const { first, second } = await createSyncedPair();
  await second.writeRecords(put('spots', aSpot()));
  await second.runSync();
  await startOnDevice(first);
  expect(await first.listRecords('spots')).toHaveLength(1);
});

it('syncs once after a write', async () => {
  const { first } = await createSyncedPair();
  const { advanceTimers } = await startOnDevice(first);
  await first.writeRecords(put('spots', aSpot()));
  await advanceTimers(MINUTE_MS);
  expect(first.requests.map(({ method }) => method)).toEqual(['GET', 'GET', 'POST']);
});

it('backs off while the server is unreachable', async () => {
  const { first } = await createSyncedPair();
  first.interceptor = dropRequest;
  const { advanceTimers } = await startOnDevice(first);
  await advanceTimers(MINUTE_MS);
  expect([5, 6]).toContain(first.requests.length);
});

it('waits as long as a 429 response asks, even after a write', async () => {
  const { first } = await createSyncedPair();
  first.interceptor = respondRateLimited;
  const { advanceTimers } = await startOnDevice(first);
  await first.writeRecords(put('spots', aSpot()));
  await advanceTimers(59 * SECOND_MS);
  expect(first.requests).toHaveLength(1);

  await advanceTimers(2 * SECOND_MS);
  expect(first.requests).toHaveLength(2);
});

it('skips the backoff on reconnecting', async () => {
  const { first } = await createSyncedPair();
  first.interceptor = dropRequest;
  const { activity, advanceTimers, reportConnectivity } = await startOnDevice(first);
  expect(activity.records).toBe('offline');

  first.interceptor = null;
  reportConnectivity(true);
  await advanceTimers(0);
  expect(activity.records).toBe('idle');
});

it('makes no request after it is stopped', async () => {
  const { first } = await createSyncedPair();
  const { advanceTimers, stopSync } = await startOnDevice(first);
  stopSync();
  await first.writeRecords(put('spots', aSpot()));
  await advanceTimers(HOUR_MS);
  expect(first.requests).toHaveLength(1);
});

it('caps the retry delay at five minutes', () => {
  expect(getRetryDelayMs({ failureCount: 5000, jitter: 1 })).toBe(5 * MINUTE_MS);
});
