import { findActiveTrip, findTrip } from '@/db/trips';
import { writeRecords } from '@/db/writeRecords';
import { appendFixes } from '@/domain/drift/appendFixes';
import { isDuringTrip } from '@/domain/log/tripRules';
import type { RecordingNotification } from '@/types/trackRecorder';

import type { Phone } from '../phone';

/** Stops recording and moves the fixes into the trip. They are cleared only after that write. */
export async function stopDrift({ db, trackRecorder }: Phone): Promise<void> {
  await trackRecorder.stopRecording();
  const recording = trackRecorder.getRecording();
  const trip = recording && (await findTrip(db, recording.tripId));
  if (trip) {
    const fixes = recording.fixes.filter(({ t }) => isDuringTrip(trip, t));
    const driftTrack = appendFixes(trip.driftTrack ?? [], fixes);
    if (driftTrack.length > 1)
      await writeRecords(db, [{ kind: 'trips', id: trip.id, edit: { driftTrack } }]);
  }
  trackRecorder.clearRecording();
}

/** Resumes a stored recording if its session is still running, and otherwise stops and saves it. */
export async function reconcileDrift(
  phone: Phone,
  notification: RecordingNotification,
): Promise<void> {
  const tripId = phone.trackRecorder.getRecording()?.tripId;
  if (!tripId) return;
  const isSessionRunning = (await findActiveTrip(phone.db))?.id === tripId;
  const isResumed =
    isSessionRunning &&
    (await phone.trackRecorder.startRecording(tripId, notification)) === 'started';
  if (!isResumed) await stopDrift(phone);
}
