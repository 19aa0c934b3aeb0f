import type { Factor } from '@/types/bite';

import type { Explanation, FactorPoints } from './explainScore';

/** A factor that costs this many points is worth a mention before any that helps. */
const COSTLY_POINTS = 8;
/** What changes from day to day is news before what lasts a season. */
const NEWS_FIRST: Factor[] = ['tide', 'pressure', 'wind', 'moon', 'temperature'];

const lost = ({ won, possible }: FactorPoints) => possible - won;

/** The factors that sum a score up: the light, then the worst drag or else a notable help. */
export function headlineFactors({ factors }: Explanation): FactorPoints[] {
  const named = (factor: Factor) => factors.filter((each) => each.factor === factor);
  const others = NEWS_FIRST.flatMap(named);
  const drags = others
    .filter((each) => lost(each) >= COSTLY_POINTS)
    .sort((a, b) => lost(b) - lost(a));
  const helps = others.filter((each) => lost(each) === 0);
  return [...named('light'), ...[...drags, ...helps].slice(0, 1)];
}
