import type { Db } from '@/db/openDb';
import { findRecord } from '@/db/readRecords';
import { findActiveTrip } from '@/db/trips';
import { usePhone } from '@/hooks/usePhone';
import { showToast } from '@/hooks/useToast';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

import { browserTrackRecorder, setDriftPermission } from '../browser/browserTrackRecorder';
import { simulateDriftFix } from '../simulateDriftFix';
import { DevButton } from './DevButton';

const FIX_INTERVAL_MS = 5 * SECOND_MS;
const MAX_BACKDATING_MS = 30 * MINUTE_MS;

let timer: ReturnType<typeof setInterval> | undefined;

/** Backdates fixes over the session so far, then delivers new ones until the recording stops. */
async function simulateDrift(db: Db): Promise<void> {
  const trip = await findActiveTrip(db);
  const spot = trip?.spotId ? await findRecord(db, 'spots', trip.spotId) : null;
  if (!trip || !spot || !browserTrackRecorder.getRecording()) {
    showToast({ message: 'Start a session at a spot and tap Start drift first.', isError: true });
    return;
  }

  let nextFixAt = Math.max(trip.start, Date.now() - MAX_BACKDATING_MS);
  const deliverDueFixes = () => {
    if (!browserTrackRecorder.getRecording()) clearInterval(timer);
    const fixes = [];
    for (; nextFixAt <= Date.now(); nextFixAt += FIX_INTERVAL_MS)
      fixes.push(simulateDriftFix(spot, trip.start, nextFixAt));
    browserTrackRecorder.addFixes(fixes);
  };
  clearInterval(timer);
  timer = setInterval(deliverDueFixes, FIX_INTERVAL_MS);
  deliverDueFixes();
}

export function DriftControls() {
  const { db } = usePhone();
  return (
    <section>
      <h2>Drift</h2>
      <DevButton label="Simulate a drift" action={() => simulateDrift(db)} />
      <DevButton label="Allow tracking" action={() => setDriftPermission('granted')} />
      <DevButton label="Deny tracking" action={() => setDriftPermission('denied')} />
    </section>
  );
}
