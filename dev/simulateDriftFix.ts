import { computeDestinationPoint } from 'geolib';

import type { Instant, Position } from '@/types/measures';
import type { LocationFix } from '@/types/trackRecorder';
import { SECOND_MS } from '@/utils/time';

const SPEED_MS = 0.5;
const HEADING_DEG = 65;
const SWAY = { amplitudeM: 22, radiansPerSecond: 0.008 };

/** Returns the fix at `at` of a boat that left `origin` at `start`. Every 100 seconds, fixes are briefly bad. */
export function simulateDriftFix(origin: Position, start: Instant, at: Instant): LocationFix {
  const seconds = (at - start) / SECOND_MS;
  const isBadFix = seconds % 100 >= 95;
  const swayM = SWAY.amplitudeM * Math.sin(seconds * SWAY.radiansPerSecond);
  const swaySpeedMs =
    SWAY.amplitudeM * SWAY.radiansPerSecond * Math.cos(seconds * SWAY.radiansPerSecond);
  const downwind = computeDestinationPoint(origin, SPEED_MS * seconds, HEADING_DEG);
  const { latitude, longitude } = computeDestinationPoint(
    downwind,
    isBadFix ? 400 : swayM,
    HEADING_DEG + 90,
  );
  return {
    lat: latitude,
    lon: longitude,
    t: at,
    accuracyM: isBadFix ? 500 : 4,
    speedMs: Math.hypot(SPEED_MS, swaySpeedMs),
  };
}
