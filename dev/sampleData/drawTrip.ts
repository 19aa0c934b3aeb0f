import { FISH_GUIDES } from '@/data/guide/fish';
import { SPECIES } from '@/data/species';
import { snapshotAt } from '@/domain/bite/conditions';
import { modelAt } from '@/domain/bite/modelAt';
import { scoreAt } from '@/domain/bite/score';
import { surveySite } from '@/domain/bite/site';
import { northernMonthOf } from '@/domain/sky/season';
import { sunDay } from '@/domain/sky/sun';
import type { Instant, LocalDate, Position } from '@/types/measures';
import type { BoxLure, ConditionsSnapshot, LureUse, Spot, TrackPoint, Trip } from '@/types/records';
import { keysOf } from '@/utils/keysOf';
import { roundTo } from '@/utils/maths';
import { remembered } from '@/utils/remembered';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';

import { createSampleForecast } from './createSampleForecast';
import type { Sampler } from './createSampler';
import { SAMPLE_SPECIES, type SampleSpeciesId, type SampleWater } from './sampleAngler';

const METRES_PER_DEGREE = 111_320;
/** Catches this close in time share a snapshot, which keeps large samples quick to build. */
const SNAPSHOT_INTERVAL_MS = 30 * MINUTE_MS;
const DRIFT_PASS_COUNT = 5;

export interface SampleSpot {
  record: Spot;
  water: SampleWater;
}

/** A trip, with what is needed to draw its catches. */
export interface SampleTrip {
  record: Trip & { end: Instant; targetSpeciesId: SampleSpeciesId; luresFished: LureUse[] };
  date: LocalDate;
  spot: SampleSpot;
  getScore(at: Instant): number | null;
  getSnapshot(at: Instant): ConditionsSnapshot;
}

export function offsetPosition({ lat, lon }: Position, northM: number, eastM: number): Position {
  return {
    lat: roundTo(lat + northM / METRES_PER_DEGREE, 6),
    lon: roundTo(lon + eastM / (METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180)), 6),
  };
}

/** The share of a species in the catches of `water`, which is small outside its best months. */
export function getSpeciesShare(water: SampleWater, speciesId: SampleSpeciesId, date: LocalDate) {
  const month = northernMonthOf(date, water.spot.lat);
  const isInSeason = FISH_GUIDES[speciesId].bestMonths.includes(month);
  return (water.speciesShares[speciesId] ?? 0) * (isInSeason ? 1 : 0.05);
}

/** Passes back and forth across the spot, with one point a minute. */
export function createDriftTrack({ record: { start, end }, spot }: SampleTrip): TrackPoint[] {
  const pointCount = (end - start) / MINUTE_MS + 1;
  const reachM = 0.7 * spot.water.radiusM;
  return Array.from({ length: pointCount }, (_, index) => {
    const progress = index / (pointCount - 1);
    const northM = reachM * (2 * progress - 1) + 12 * Math.sin(index / 7);
    const eastM = reachM * Math.cos(Math.PI * DRIFT_PASS_COUNT * progress);
    return { ...offsetPosition(spot.record, northM, eastM), t: start + index * MINUTE_MS };
  });
}

/** A morning, midday or evening session of whole minutes. */
function drawSessionTimes(sampler: Sampler, spot: Spot, date: LocalDate) {
  const { sunrise, sunset } = sunDay(spot, date);
  if (sunrise === null || sunset === null) throw new RangeError(`No sunrise or sunset on ${date}`);
  const middle = sampler.drawItem([sunrise + HOUR_MS, (sunrise + sunset) / 2, sunset - HOUR_MS]);
  const drawMinute = (low: number, high: number) =>
    Math.round(middle / MINUTE_MS + sampler.drawNumber([low, high])) * MINUTE_MS;
  return { start: drawMinute(-140, -60), end: drawMinute(60, 140) };
}

function drawLuresFished(sampler: Sampler, speciesId: SampleSpeciesId, boxLures: BoxLure[]) {
  const { lures } = SAMPLE_SPECIES[speciesId];
  const stockIds = lures.map((lure) => lure.stockId);
  const unusedStockId = stockIds.length > 2 ? sampler.drawItem(stockIds) : null;
  return stockIds
    .filter((stockId) => stockId !== unusedStockId)
    .map((stockId): LureUse => {
      const boxLure = boxLures.find((lure) => lure.stockId === stockId);
      return { stockId, boxId: boxLure?.id ?? null, name: boxLure?.name ?? null };
    });
}

export function drawTrip(
  sampler: Sampler,
  spot: SampleSpot,
  date: LocalDate,
  boxLures: BoxLure[],
): SampleTrip {
  const targetSpeciesId = sampler.drawItem(keysOf(spot.water.speciesShares), (speciesId) =>
    getSpeciesShare(spot.water, speciesId, date),
  );
  const { start, end } = drawSessionTimes(sampler, spot.record, date);
  const forecast = createSampleForecast(spot.record, start);
  const site = surveySite(spot.record, forecast, date);
  const model = modelAt(SPECIES[targetSpeciesId], spot.record);
  const getScore = (at: Instant) => model && scoreAt(site, model, at);
  const getIntervalSnapshot = remembered((intervalIndex: number) =>
    snapshotAt(spot.record, forecast, start + intervalIndex * SNAPSHOT_INTERVAL_MS),
  );
  const getSnapshot = (at: Instant) =>
    getIntervalSnapshot(Math.round((at - start) / SNAPSHOT_INTERVAL_MS));

  return {
    record: {
      id: sampler.drawId(),
      updatedAt: end,
      state: 'ended',
      spotId: spot.record.id,
      targetSpeciesId,
      start,
      end,
      timeZone: spot.record.timeZone,
      conditions: getSnapshot(start),
      predictedScore: getScore(start),
      luresFished: drawLuresFished(sampler, targetSpeciesId, boxLures),
      driftTrack: null,
      notes: '',
    },
    date,
    spot,
    getScore,
    getSnapshot,
  };
}
