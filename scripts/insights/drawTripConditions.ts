import type { Sampler } from '@/dev/sampleData/createSampler';
import { snapshotAt } from '@/domain/bite/conditions';
import { sunAt } from '@/domain/sky/sun';
import type { ConditionsSnapshot, Spot } from '@/types/records';
import { localDateOf } from '@/utils/localTime';
import { clamp } from '@/utils/maths';
import { remembered } from '@/utils/remembered';
import { DAY_MS, HOUR_MS } from '@/utils/time';

import { drawMultiplier, drawNormal } from './distributions';

const FIRST_NOON = Date.parse('2010-01-01T12:00Z');

export const SIMULATED_SPOT: Spot = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Simulated lake',
  lat: 52.1,
  lon: 5.18,
  water: 'lake',
  timeZone: 'Europe/Amsterdam',
  tideStation: { use: 'none' },
  measuredWater: null,
  createdAt: FIRST_NOON,
  updatedAt: FIRST_NOON,
};

/** Trip length depends on the time of day, which correlates it with the light conditions. */
const SCHEDULES = [
  { time: 'dawn', share: 0.15, meanHours: 3 },
  { time: 'day', share: 0.45, meanHours: 4 },
  { time: 'dusk', share: 0.3, meanHours: 2.5 },
  { time: 'night', share: 0.1, meanHours: 3 },
] as const;

/** Returns the sun, the moon and the seasonal water temperature on a day. */
const getDay = remembered((dayIndex: number) => {
  const noon = FIRST_NOON + dayIndex * DAY_MS;
  const snapshot = snapshotAt(SIMULATED_SPOT, null, noon);
  const { sunrise, sunset, waterTempC, moonPhase } = snapshot;
  if (sunrise === null || sunset === null || waterTempC === null) {
    throw new RangeError(`dayIndex ${dayIndex} has no sunrise, sunset or waterTempC.`);
  }
  const localDate = localDateOf(noon, SIMULATED_SPOT.timeZone);
  return { localDate, sunrise, sunset, waterTempC, moonPhase };
});

const roundToTenth = (value: number) => Math.round(value * 10) / 10;

/** Draws the times and weather of a trip. Wind, cloud and pressure share one latent storm factor. */
export function drawTripConditions(sampler: Sampler, dayIndex: number) {
  const { localDate, sunrise, sunset, waterTempC, moonPhase } = getDay(dayIndex);
  const { time, meanHours } = sampler.drawItem(SCHEDULES, ({ share }) => share);
  const noon = (sunrise + sunset) / 2;
  const midpoints = { dawn: sunrise, day: noon, dusk: sunset, night: sunset + 3 * HOUR_MS };
  const durationMs = meanHours * HOUR_MS * drawMultiplier(sampler, 0.35);
  const start = Math.round(midpoints[time] + 0.5 * HOUR_MS * drawNormal(sampler) - durationMs / 2);

  // Cold months are stormier, which correlates the weather with the water temperature.
  const storminess = drawNormal(sampler) + (12 - waterTempC) / 20;
  const drawCorrelated = () => 0.7 * storminess + 0.7 * drawNormal(sampler);
  const conditions: ConditionsSnapshot = {
    airTempC: roundToTenth(waterTempC + 3 * drawNormal(sampler)),
    waterTempC: roundToTenth(Math.max(0, waterTempC + 1.5 * drawNormal(sampler))),
    waterTempOrigin: 'air-lag',
    pressureHpa: roundToTenth(1014 - 9 * drawCorrelated()),
    pressureChangeHpa: roundToTenth(-drawCorrelated()),
    windMs: roundToTenth(Math.min(25, 4 * Math.exp(0.55 * drawCorrelated()))),
    windDirDeg: null,
    cloudPct: Math.round(clamp(58 + 35 * drawCorrelated(), 0, 100)),
    rainMm: null,
    moonPhase,
    sunAltitudeDeg: roundToTenth(sunAt(SIMULATED_SPOT, start).altitudeDeg),
    tideState: 'unknown',
    sunrise,
    sunset,
  };
  return { localDate, start, end: Math.round(start + durationMs), conditions };
}
