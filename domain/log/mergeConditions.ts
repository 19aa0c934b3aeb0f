import type { ConditionsSnapshot } from '@/types/records';

/** Fills the gaps in `stored` from `fetched`. Of stored readings, only a seasonal water estimate is replaced. */
export function mergeConditions(
  stored: ConditionsSnapshot | null,
  fetched: ConditionsSnapshot,
): ConditionsSnapshot {
  if (!stored) return fetched;
  const water =
    stored.waterTempC === null || stored.waterTempOrigin === 'seasonal' ? fetched : stored;
  return {
    ...stored,
    airTempC: stored.airTempC ?? fetched.airTempC,
    waterTempC: water.waterTempC,
    waterTempOrigin: water.waterTempOrigin,
    pressureHpa: stored.pressureHpa ?? fetched.pressureHpa,
    pressureChangeHpa: stored.pressureChangeHpa ?? fetched.pressureChangeHpa,
    windMs: stored.windMs ?? fetched.windMs,
    windDirDeg: stored.windDirDeg ?? fetched.windDirDeg,
    cloudPct: stored.cloudPct ?? fetched.cloudPct,
    rainMm: stored.rainMm ?? fetched.rainMm,
    tideState: stored.tideState === 'unknown' ? fetched.tideState : stored.tideState,
  };
}
