import { expect, it, vi } from 'vitest';

import { openDb } from '@/db/openDb';
import { endSession } from '@/services/log/sessions';
import { MINUTE_MS } from '@/utils/time';

import { createTestDevice } from './createTestDevice';

it('shows the elapsed time, score and next window of a running session', async () => {
  const { phone, startSession, publishState } = await createTestDevice();
  await startSession();
  phone.clock.at += 75 * MINUTE_MS;

  const { lockScreenSession, widgetTimeline } = await publishState();

  const { score, bandLabel, windowText } = widgetTimeline[0].content;
  expect(lockScreenSession.body.split('\n')).toEqual([
    `Score ${score}, ${bandLabel} · 1\u00a0h 15\u00a0min as of 15:15`,
    `General bite window: ${windowText}`,
    'Sun, moon and season',
  ]);
});

it('shows no score for a session without a spot', async () => {
  const { startSession, publishState } = await createTestDevice();
  await startSession(null);

  const { lockScreenSession } = await publishState();

  expect(lockScreenSession).toMatchObject({ title: 'Session running', summary: null });
});

it('removes the session when it ends', async () => {
  const { phone, startSession, publishState } = await createTestDevice();
  const { tripId } = await startSession();
  expect((await publishState()).lockScreenSession).not.toBeNull();

  await endSession(phone, { id: tripId, start: phone.clock.at });

  expect((await publishState()).lockScreenSession).toBeNull();
});

it('removes a session that a crashed process left', async () => {
  const { systemStore, publishState } = await createTestDevice();
  systemStore.setState({ lockScreenSession: { title: 'Reed Bay' } });

  expect((await publishState()).lockScreenSession).toBeNull();
});

it('shows nothing when the setting is off', async () => {
  const { settings, startSession, publishState } = await createTestDevice();
  settings.notifications.showsSessionOnLockScreen = false;
  await startSession();

  expect((await publishState()).lockScreenSession).toBeNull();
});

it('still publishes the widget when the lock screen fails', async () => {
  const { phone, publishState } = await createTestDevice();
  phone.crashes = { record: vi.fn() };
  phone.lockScreen.removeSession = () => Promise.reject(new Error('Unavailable'));

  const { widgetTimeline } = await publishState();

  expect(widgetTimeline).not.toEqual([]);
  expect(phone.crashes.record).toHaveBeenCalledOnce();
});

it("leaves nothing of the previous owner's on any surface", async () => {
  const { phone, startSession, publishState } = await createTestDevice({
    enabledKinds: ['window', 'session'],
  });
  await startSession();
  const previousState = await publishState();
  expect(previousState.lockScreenSession).not.toBeNull();
  expect(previousState.notifications).not.toEqual([]);

  phone.db = openDb(phone, 'next-owner');

  expect(await publishState()).toMatchObject({
    widgetTimeline: [{ content: { title: 'No spot yet' } }],
    lockScreenSession: null,
    notifications: [],
  });
});
