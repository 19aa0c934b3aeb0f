import { FACTORS, type Band, type BiteModel, type Factor } from '@/types/bite';
import type { Instant } from '@/types/measures';
import { sum } from '@/utils/maths';

import { factorReadings, type FactorReading } from './factorReadings';
import { bandOf, fitsOf, scoreAt } from './score';
import { startOfStep, type Site } from './site';

/** Whole points. Over all factors, `won` adds up to the score and `possible` to 100. */
export type FactorPoints = FactorReading & { won: number; possible: number };

export interface Explanation {
  /** The start of the step that was scored. */
  at: Instant;
  score: number;
  band: Band;
  factors: FactorPoints[];
  /** Factors without a reading, and the points of theirs that the others now share. */
  missing: { factor: Factor; sharedPoints: number }[];
}

/** Rounds shares so that they reach a total: each spare point goes to whoever is owed most. */
function apportion<Share extends { exact: number; most: number }>(total: number, shares: Share[]) {
  const rounded = shares.map((share) => ({ ...share, whole: Math.floor(share.exact) }));
  for (let spare = total - sum(rounded.map(({ whole }) => whole)); spare > 0; spare--) {
    const [owedMost] = rounded
      .filter(({ whole, most }) => whole < most)
      .sort((a, b) => b.exact - b.whole - (a.exact - a.whole));
    if (owedMost) owedMost.whole += 1;
  }
  return rounded;
}

export function explainScore(site: Site, model: BiteModel, instant: Instant): Explanation {
  const at = startOfStep(instant);
  const score = scoreAt(site, model, at);
  const fits = fitsOf(site.stepAt(at), model);
  const pointsAmong = (factors: Factor[], factor: Factor) =>
    (100 * model.weights[factor]) / sum(factors.map((each) => model.weights[each]));

  const wanted = FACTORS.filter(
    (factor) => model.weights[factor] > 0 && (factor !== 'tide' || site.mode === 'marine'),
  );
  const read = wanted.filter((factor) => fits[factor] !== null);
  const possible = apportion(
    100,
    factorReadings(site, model, at)
      .filter(({ factor }) => read.includes(factor))
      .map((reading) => ({ reading, exact: pointsAmong(read, reading.factor), most: 100 })),
  );
  const won = apportion(
    score,
    possible.map(({ reading, exact, whole }) => ({
      reading,
      exact: exact * (fits[reading.factor] ?? 0),
      most: whole,
    })),
  );

  return {
    at,
    score,
    band: bandOf(score),
    factors: won.map(({ reading, whole, most }) => ({ ...reading, won: whole, possible: most })),
    missing: wanted
      .filter((factor) => fits[factor] === null)
      .map((factor) => ({ factor, sharedPoints: Math.round(pointsAmong(wanted, factor)) })),
  };
}
