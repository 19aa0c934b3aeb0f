import { FISH_GUIDES } from '@/data/guide/fish';
import { SPECIES } from '@/data/species';
import { depthRangeAt } from '@/domain/bite/depthRangeAt';
import { seasonOf } from '@/domain/sky/season';
import type { Instant, Position, Span } from '@/types/measures';
import type { Catch } from '@/types/records';
import { keysOf } from '@/utils/keysOf';
import { roundTo } from '@/utils/maths';
import { MINUTE_MS } from '@/utils/time';

import type { Sampler } from './createSampler';
import { getSpeciesShare, offsetPosition, type SampleTrip } from './drawTrip';
import { SAMPLE_SPECIES, type SampleSpeciesId } from './sampleAngler';

const TARGET_SPECIES_WEIGHT = 3;
const NOTES = [
  'Took on the pause.',
  'Followed twice before it took.',
  'Baitfish were scattering just before.',
  'Lightly hooked. Swam off strongly.',
  'First cast after changing lure.',
];

/** Every pairing of a species in the trip's water with a lure that was fished and suits it. */
function listPairings({ record, spot, date }: SampleTrip) {
  return keysOf(spot.water.speciesShares).flatMap((speciesId) => {
    const targetWeight = speciesId === record.targetSpeciesId ? TARGET_SPECIES_WEIGHT : 1;
    const speciesWeight = targetWeight * getSpeciesShare(spot.water, speciesId, date);
    return SAMPLE_SPECIES[speciesId].lures.flatMap(({ stockId, retrieve, catchRate }) => {
      const lure = record.luresFished.find((lureUse) => lureUse.stockId === stockId);
      return lure ? [{ speciesId, lure, retrieve, weight: speciesWeight * catchRate }] : [];
    });
  });
}

/** A minute of the trip, more often one with a high score. */
function drawCatchTime(sampler: Sampler, { record, getScore }: SampleTrip): Instant {
  const candidates = Array.from(
    { length: 3 },
    () => Math.round(sampler.drawNumber([record.start, record.end]) / MINUTE_MS) * MINUTE_MS,
  );
  return sampler.drawItem(candidates, (at) => (getScore(at) ?? 1) ** 2);
}

/** Small fish are the most common, and a few are longer than the usual range. */
function drawLengthCm(sampler: Sampler, speciesId: SampleSpeciesId): number {
  const [shortestCm, longestCm] = SPECIES[speciesId].usualCm;
  const range: Span = [shortestCm * 1.1, longestCm * 1.25];
  return Math.round(Math.min(sampler.drawNumber(range), sampler.drawNumber(range)));
}

function drawPosition(sampler: Sampler, { record, spot }: SampleTrip, at: Instant): Position {
  const trackPoint = record.driftTrack?.find((point) => point.t === at);
  if (trackPoint) return { lat: trackPoint.lat, lon: trackPoint.lon };
  const bearing = sampler.drawNumber([0, 2 * Math.PI]);
  const distanceM = sampler.drawNumber([0, spot.water.radiusM]);
  return offsetPosition(spot.record, distanceM * Math.cos(bearing), distanceM * Math.sin(bearing));
}

export function drawCatch(sampler: Sampler, trip: SampleTrip): Catch {
  const spot = trip.spot.record;
  const { speciesId, lure, retrieve } = sampler.drawItem(
    listPairings(trip),
    ({ weight }) => weight,
  );
  const caughtAt = drawCatchTime(sampler, trip);
  const conditions = trip.getSnapshot(caughtAt);
  const lengthCm = drawLengthCm(sampler, speciesId);
  const conditionFactor =
    SAMPLE_SPECIES[speciesId].conditionFactor * sampler.drawNumber([0.9, 1.1]);
  const weightKg = roundTo((conditionFactor * lengthCm ** 3) / 100_000, 2);
  const haunt = FISH_GUIDES[speciesId].haunts[spot.water]?.[seasonOf(trip.date, spot.lat)];
  const depthRangeM =
    haunt && depthRangeAt(haunt.depthM, SPECIES[speciesId].model, conditions.sunAltitudeDeg);

  return {
    id: sampler.drawId(),
    updatedAt: caughtAt,
    tripId: trip.record.id,
    spotId: spot.id,
    speciesId,
    speciesName: null,
    count: 1,
    lengthCm: sampler.drawBoolean(0.95) ? lengthCm : null,
    weightKg: sampler.drawBoolean(0.6) ? weightKg : null,
    lure,
    depthM: depthRangeM ? roundTo(sampler.drawNumber(depthRangeM), 1) : null,
    retrieve,
    fate: sampler.drawBoolean(speciesId === 'mackerel' ? 0.8 : 0.05) ? 'kept' : 'released',
    photoKey: null,
    position: drawPosition(sampler, trip, caughtAt),
    caughtAt,
    timeZone: spot.timeZone,
    conditions,
    notes: sampler.drawBoolean(0.12) ? sampler.drawItem(NOTES) : '',
  };
}
