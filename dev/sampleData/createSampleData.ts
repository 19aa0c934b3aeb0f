import type { Instant } from '@/types/measures';
import type { BoxLure, Catch, Spot, Trip } from '@/types/records';
import { addDays, localDateOf } from '@/utils/localTime';
import { clamp, sum } from '@/utils/maths';
import { DAY_MS } from '@/utils/time';

import { createSampler, type Sampler } from './createSampler';
import { drawCatch } from './drawCatch';
import { createDriftTrack, drawTrip, type SampleSpot, type SampleTrip } from './drawTrip';
import { SAMPLE_BOX_LURES, SAMPLE_TIME_ZONE, SAMPLE_WATERS } from './sampleAngler';

/** Spots and box lures have the same ids in every sample, so a second sample does not repeat them. */
const SHARED_RECORD_SEED = 0x5eed;
const MAX_TRIP_COUNT = 1500;

export interface SampleData {
  spots: Spot[];
  lures: BoxLure[];
  /** Oldest first, as are `catches`. */
  trips: Trip[];
  catches: Catch[];
}

interface SampleOptions {
  /** The last trip is on the local day before this instant. */
  endsAt: Instant;
  seed?: number;
}

interface SampleSize {
  dayCount: number;
  tripCount: number;
  catchCount: number;
}

function createSpotsAndLures(createdAt: Instant) {
  const { drawId } = createSampler(SHARED_RECORD_SEED);
  const createStamps = (index: number) => ({
    id: drawId(),
    createdAt: createdAt + index,
    updatedAt: createdAt + index,
  });
  const spots = SAMPLE_WATERS.map((water, index): SampleSpot => ({
    water,
    record: {
      ...water.spot,
      ...createStamps(index),
      timeZone: SAMPLE_TIME_ZONE,
      tideStation: { use: 'nearest' },
      measuredWater: null,
    },
  }));
  const lures = SAMPLE_BOX_LURES.map((lure, index): BoxLure => ({
    ...lure,
    ...createStamps(index),
    photoKey: null,
    notes: '',
  }));
  return { spots, lures };
}

/** Divides exactly `catchCount` catches among `trips`. A low score means fewer fish and more blanks. */
function drawCatches(sampler: Sampler, trips: SampleTrip[], catchCount: number): Catch[] {
  const weights = trips.map(({ record }, index) => {
    const quality = (record.predictedScore ?? 50) / 100;
    const isLastTrip = index === trips.length - 1;
    const isBlank = !isLastTrip && sampler.drawBoolean(clamp(0.8 - quality, 0.08, 0.6));
    return isBlank ? 0 : quality * sampler.drawNumber([0.4, 1.6]);
  });
  const catchesPerWeight = catchCount / sum(weights);
  const catches: Catch[] = [];
  let cumulativeWeight = 0;
  for (const [index, trip] of trips.entries()) {
    cumulativeWeight += weights[index] ?? 0;
    const cumulativeCount = Math.round(cumulativeWeight * catchesPerWeight);
    while (catches.length < cumulativeCount) catches.push(drawCatch(sampler, trip));
  }
  return catches.sort((a, b) => a.caughtAt - b.caughtAt);
}

function createSampleData(
  { endsAt, seed = 1 }: SampleOptions,
  { dayCount, tripCount, catchCount }: SampleSize,
): SampleData {
  // Samples of different sizes must not share trip or catch ids.
  const sampler = createSampler(seed * 1_000_003 + catchCount);
  const { spots, lures } = createSpotsAndLures(endsAt - (dayCount + 1) * DAY_MS);
  const lastDate = addDays(localDateOf(endsAt, SAMPLE_TIME_ZONE), -1);
  const daysPerTrip = dayCount / tripCount;

  const trips = Array.from({ length: tripCount }, (_, index) => {
    const jitterDays = index === 0 ? 0 : sampler.drawNumber([0, daysPerTrip - 1]);
    const date = addDays(lastDate, -Math.floor(index * daysPerTrip + jitterDays));
    const spot = spots[index] ?? sampler.drawItem(spots, ({ water }) => water.visitRate);
    return drawTrip(sampler, spot, date, lures);
  }).reverse();
  const lastBoatTrip = trips.findLast(({ spot }) => spot.water.hasBoat);
  if (lastBoatTrip) lastBoatTrip.record.driftTrack = createDriftTrack(lastBoatTrip);

  return {
    spots: spots.map(({ record }) => record),
    lures,
    trips: trips.map(({ record }) => record),
    catches: drawCatches(sampler, trips, catchCount),
  };
}

/** Eight months of fishing: 48 trips and 110 catches. The last trip has a drift track. */
export function createSampleSeason(options: SampleOptions): SampleData {
  return createSampleData(options, { dayCount: 240, tripCount: 48, catchCount: 110 });
}

/** Exactly `catchCount` catches over ten years. */
export function createSampleHistory(options: SampleOptions & { catchCount: number }): SampleData {
  const { catchCount } = options;
  const tripCount = clamp(Math.round(catchCount / 2.5), 1, MAX_TRIP_COUNT);
  return createSampleData(options, { dayCount: 3650, tripCount, catchCount });
}
