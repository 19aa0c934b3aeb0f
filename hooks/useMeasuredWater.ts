import { writeRecords } from '@/db/writeRecords';
import { startOfStep } from '@/domain/bite/site';

import { useAction } from './useAction';

/** Saves the angler's own water temperature for a spot; `null` forgets it. */
export function useMeasuredWater(spotId: string, onSaved: () => void) {
  return useAction(async ({ db, clock }, tempC: number | null) => {
    // Dated from the start of the step, so that it counts in the score that is showing.
    const measuredWater = tempC === null ? null : { tempC, at: startOfStep(clock.now()) };
    await writeRecords(db, [{ kind: 'spots', id: spotId, edit: { measuredWater } }]);
    onSaved();
  });
}
