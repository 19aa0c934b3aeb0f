// Do well-scored trips catch more? Never tune a model on these surveys, or the answer means nothing.
import { GENERAL_MODELS } from '@/data/bite/general';
import { SPECIES } from '@/data/species';
import { bandOf } from '@/domain/bite/score';
import { scoreCurve } from '@/domain/bite/timeline';
import { WINDOW_SCORE } from '@/domain/bite/windows';
import { BANDS, type BiteModel } from '@/types/bite';
import { mean, sum } from '@/utils/maths';
import { percentile } from '@/utils/percentile';
import { seededRandom } from '@/utils/seededRandom';

import type { Figure } from '../../figures';
import { californiaDrifts, lakeMichiganTrips, type SurveyedTrip } from '../creelSurveys';
import type { Check } from '../main';

/** The survey pools trout and salmon, so each of our models for them must pass on those trips. */
const TROUT_AND_SALMON = ['rainbow-trout', 'brown-trout', 'lake-trout', 'salmon'] as const;
const OTHER_TARGETS = ['walleye', 'yellow-perch', 'smallmouth-bass'] as const;
const RESAMPLES = 1000;

const againstExpected = (trips: { fish: number; expected: number }[]) =>
  sum(trips.map(({ fish }) => fish)) / sum(trips.map(({ expected }) => expected));

/** Resamples whole days, since the trips of one day share their luck. */
function resampledRatios(trips: SurveyedTrip[]): number[] {
  const days = [...new Set(trips.map(({ date }) => date))].map((date) => {
    const ofDay = trips.filter((trip) => trip.date === date);
    const fish = sum(ofDay.map((trip) => trip.fish));
    return { fish, expected: sum(ofDay.map((trip) => trip.expected)) };
  });
  const random = seededRandom(1);
  return Array.from({ length: RESAMPLES }, () =>
    againstExpected(days.flatMap(() => days[Math.floor(random() * days.length)] ?? [])),
  );
}

function skillOf(
  title: string,
  model: BiteModel,
  trips: SurveyedTrip[],
  atLeast?: number,
): Figure[] {
  const scored = trips.map((trip) => {
    const curve = scoreCurve(trip.site, model, trip.start, trip.end);
    return { ...trip, score: mean(curve.map(({ score }) => score)) };
  });
  const good = scored.filter(({ score }) => score >= WINDOW_SCORE);
  const ratios = resampledRatios(good);
  const interval = [0.025, 0.975].map((share) => percentile(ratios, share).toFixed(2)).join('–');
  const about = `${good.length} of ${trips.length} trips, 95% interval ${interval}`;
  const unit = '× expected catch';
  const byBand = BANDS.flatMap((band) => {
    const ofBand = scored.filter(({ score }) => bandOf(score) === band);
    const name = `${title}, ${band} (${ofBand.length} trips)`;
    return ofBand.length > 0 ? { name, value: againstExpected(ofBand), unit } : [];
  });
  return [
    {
      name: `${title}, ${WINDOW_SCORE} or more (${about})`,
      value: againstExpected(good),
      unit,
      atLeast,
    },
    ...byBand.filter(({ value }) => Number.isFinite(value)),
  ];
}

function modelOf(id: keyof typeof SPECIES): BiteModel {
  const { model } = SPECIES[id];
  if (!model) throw new Error(`${id} has no model.`);
  return model;
}

export const check: Check = async (dataFolder) => {
  const troutAndSalmon = lakeMichiganTrips(dataFolder, 'trout_salmon');
  return [
    ...TROUT_AND_SALMON.flatMap((id) =>
      skillOf(`Lake Michigan trout and salmon as ${id}`, modelOf(id), troutAndSalmon, 1.3),
    ),
    ...OTHER_TARGETS.flatMap((id) =>
      skillOf(
        `Lake Michigan ${id}`,
        modelOf(id),
        lakeMichiganTrips(dataFolder, id.replace('-', '_')),
      ),
    ),
    ...skillOf('California reef fish', GENERAL_MODELS.marine, await californiaDrifts(dataFolder)),
  ];
};
