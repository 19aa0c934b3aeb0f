import { GENERAL_MODELS } from '@/data/bite/general';
import { SPECIES } from '@/data/species';
import type { Sampler } from '@/dev/sampleData/createSampler';
import { classifyTrip, type Condition } from '@/domain/insights/conditions';
import type { AnalysisCatch, AnalysisLog, AnalysisTrip } from '@/types/insights';
import type { Span } from '@/types/measures';
import type { LureUse } from '@/types/records';
import { sum } from '@/utils/maths';
import { HOUR_MS } from '@/utils/time';

import { drawMultiplier, drawPoisson } from './distributions';
import { drawTripConditions, SIMULATED_SPOT } from './drawTripConditions';

export const SIMULATED_SPECIES_ID = 'perch';
export const SIMULATED_MODEL = SPECIES[SIMULATED_SPECIES_ID].model ?? GENERAL_MODELS.freshwater;

const EFFECT_RATIO = 3;
/** The mean of 9,050 interviews in the Wisconsin DNR creel survey of Lake Michigan in 2017. */
export const DEFAULT_FISH_PER_HOUR = 0.38;
/** An encounter is one catch record, of one fish or several from a shoal. */
const MEAN_EXTRA_FISH_PER_ENCOUNTER = 0.25;
const ANGLER_LOG_DEVIATION = 0.4;
const DAY_LOG_DEVIATION = 0.6;
const LURES_PER_TRIP = [1, 2, 3];
/** The first lure of a trip stays on the line this many times as long as each later one. */
const FIRST_LURE_TIME_WEIGHT = 1.5;

export interface LogOptions {
  /** The log ends with the trip that reaches this number of trips or of catch records. */
  size: { tripCount: number } | { catchCount: number };
  lureCount: number;
  /** The mean catch rate of all anglers, without any effect. */
  fishPerHour: number;
  /** The range of days from one trip to the next. */
  gapDays?: Span;
  /** The condition whose first band multiplies the catch rate by `EFFECT_RATIO`. */
  effectiveCondition?: Condition;
  /** The lure that multiplies the catch rate by `EFFECT_RATIO`. */
  effectiveLureIndex?: number;
}

export function createSimulatedLure(lureIndex: number): LureUse {
  return { stockId: null, boxId: null, name: `Lure ${lureIndex + 1}` };
}

/** Draws the lures of a trip by Zipf's law: lure 0 is picked twice as readily as lure 1. */
function drawLureShares(sampler: Sampler, lureCount: number) {
  let unusedIndexes = Array.from({ length: lureCount }, (_, index) => index);
  const picks = Array.from({ length: sampler.drawItem(LURES_PER_TRIP) }, (_, pickIndex) => {
    const lureIndex = sampler.drawItem(unusedIndexes, (index) => 1 / (index + 1));
    unusedIndexes = unusedIndexes.filter((index) => index !== lureIndex);
    return { lureIndex, weight: pickIndex === 0 ? FIRST_LURE_TIME_WEIGHT : 1 };
  });
  const totalWeight = sum(picks.map(({ weight }) => weight));
  return picks.map(({ lureIndex, weight }) => ({ lureIndex, timeShare: weight / totalWeight }));
}

/** Simulates the log of one angler with an individual catch rate, good and bad days and favourite lures. */
export function simulateLog(sampler: Sampler, options: LogOptions): AnalysisLog {
  const { size, lureCount, gapDays = [1, 13], effectiveCondition, effectiveLureIndex } = options;
  const { id: spotId, timeZone } = SIMULATED_SPOT;
  const encountersPerHour = options.fishPerHour / (1 + MEAN_EXTRA_FISH_PER_ENCOUNTER);
  const anglerRate = encountersPerHour * drawMultiplier(sampler, ANGLER_LOG_DEVIATION);
  const trips: AnalysisTrip[] = [];
  const catches: AnalysisCatch[] = [];
  let day = sampler.drawNumber([0, 365]);

  while ('tripCount' in size ? trips.length < size.tripCount : catches.length < size.catchCount) {
    day += sampler.drawNumber(gapDays);
    const { localDate, start, end, conditions } = drawTripConditions(sampler, Math.floor(day));
    const tripId = `trip-${trips.length}`;
    const lureShares = drawLureShares(sampler, lureCount);
    trips.push({
      id: tripId,
      spotId,
      targetSpeciesId: SIMULATED_SPECIES_ID,
      start,
      end,
      timeZone,
      conditions,
      predictedScore: null,
      luresFished: lureShares.map(({ lureIndex }) => createSimulatedLure(lureIndex)),
    });

    const hasEffect =
      effectiveCondition &&
      classifyTrip({ start, end, conditions }, SIMULATED_MODEL.tempOptC)[effectiveCondition];
    const dayRate = anglerRate * drawMultiplier(sampler, DAY_LOG_DEVIATION);
    const meanEncounterCount = (dayRate * (hasEffect ? EFFECT_RATIO : 1) * (end - start)) / HOUR_MS;
    for (const { lureIndex, timeShare } of lureShares) {
      const lureRatio = lureIndex === effectiveLureIndex ? EFFECT_RATIO : 1;
      const encounterCount = drawPoisson(sampler, meanEncounterCount * timeShare * lureRatio);
      for (let index = 0; index < encounterCount; index++) {
        const count = 1 + drawPoisson(sampler, MEAN_EXTRA_FISH_PER_ENCOUNTER);
        catches.push({
          tripId,
          spotId,
          speciesId: SIMULATED_SPECIES_ID,
          count,
          lure: createSimulatedLure(lureIndex),
          depthM: null,
          position: null,
          caughtAt: Math.round(sampler.drawNumber([start, end])),
          timeZone,
          localDate,
          conditions,
        });
      }
    }
  }
  catches.sort((a, b) => a.caughtAt - b.caughtAt);
  return { trips, catches, spots: [SIMULATED_SPOT], boxLures: [] };
}
