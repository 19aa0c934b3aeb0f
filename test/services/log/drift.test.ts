import { expect, it } from 'vitest';

import { findTrip } from '@/db/trips';
import { createFakeTrackRecorder } from '@/dev/createFakeTrackRecorder';
import { simulateDriftFix } from '@/dev/simulateDriftFix';
import { reconcileDrift, stopDrift } from '@/services/log/drift';
import { endSession } from '@/services/log/sessions';
import { deleteTrip } from '@/services/log/trips';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';

import { createTestPhone } from '../../support/createTestPhone';
import { aSpot, aTrip } from '../../support/factories';
import { insertRecord } from './support';

const NOTIFICATION = { title: 'Title', body: 'Body' };

/** The state after a restart: a running session, and a stored recording of its minutes 0, 1 and 2. */
async function createInterruptedDrift() {
  const phone = createTestPhone();
  const start = phone.clock.now() - HOUR_MS;
  const trip = await insertRecord(phone, 'trips', aTrip({ state: 'active', start, end: null }));
  const createFix = (minute) => simulateDriftFix(aSpot(), start, start + minute * MINUTE_MS);
  phone.trackRecorder = createFakeTrackRecorder({
    tripId: trip.id,
    fixes: [0, 1, 2].map(createFix),
  });
  const readTrackMinutes = async () =>
    (await findTrip(phone.db, trip.id)).driftTrack.map(({ t }) => (t - start) / MINUTE_MS);
  return { phone, trip, createFix, readTrackMinutes };
}

it('resumes recording after a restart', async () => {
  const { phone, createFix, readTrackMinutes } = await createInterruptedDrift();
  await reconcileDrift(phone, NOTIFICATION);
  phone.trackRecorder.addFixes([createFix(3)]);
  await stopDrift(phone);
  expect(await readTrackMinutes()).toEqual([0, 1, 2, 3]);
});

it('appends a second drift to the first', async () => {
  const { phone, trip, createFix, readTrackMinutes } = await createInterruptedDrift();
  await stopDrift(phone);
  await phone.trackRecorder.startRecording(trip.id, NOTIFICATION);
  phone.trackRecorder.addFixes([createFix(20)]);
  await stopDrift(phone);
  expect(await readTrackMinutes()).toEqual([0, 1, 2, 20]);
});

it("saves the track up to the session's real end", async () => {
  const { phone, trip, readTrackMinutes } = await createInterruptedDrift();
  await endSession(phone, trip, { end: trip.start + MINUTE_MS });
  await reconcileDrift(phone, NOTIFICATION);
  expect(await readTrackMinutes()).toEqual([0, 1]);
});

it('saves the track if permission was revoked', async () => {
  const { phone, readTrackMinutes } = await createInterruptedDrift();
  phone.trackRecorder.startRecording = async () => 'denied';
  await reconcileDrift(phone, NOTIFICATION);
  expect(await readTrackMinutes()).toEqual([0, 1, 2]);
});

it('discards the recording of a deleted trip', async () => {
  const { phone, trip } = await createInterruptedDrift();
  await deleteTrip(phone, trip.id);
  await reconcileDrift(phone, NOTIFICATION);
  expect(phone.trackRecorder.getRecording()).toBeNull();
});
