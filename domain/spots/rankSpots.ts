import type { Forecast } from '@/types/forecast';
import type { Instant } from '@/types/measures';
import type { Spot } from '@/types/records';
import type { Species, SpeciesModel } from '@/types/species';
import { localDateOf } from '@/utils/localTime';

import { cautionsFor, type Caution } from '../bite/cautions';
import { modelAt } from '../bite/modelAt';
import { startOfStep, surveySite, type Site } from '../bite/site';
import { scoreTimeline, type BiteDay } from '../bite/timeline';
import { bestHour, type Spell } from '../bite/windows';
import { isStale } from '../weather/isStale';

const FREE_RANKED_COUNT = 3;

export interface SpotForecast {
  spot: Spot;
  forecast: Forecast | null;
}

export interface ScoredSpot extends SpotForecast {
  site: Site;
  model: SpeciesModel;
  today: BiteDay;
  /** The best hour left today, or the day's best hour if less than one is left. */
  bestTime: Spell;
  /** During `bestTime`. */
  cautions: Caution[];
  now: Instant;
  isStale: boolean;
}

export interface SpotRanking {
  /** Best first. Spots without weather come last, as their scores are not comparable. */
  ranked: ScoredSpot[];
  /** Beyond a free user's top three, by name so that their order reveals no rank. */
  unranked: Spot[];
  /** Where the target has no local model, by name. */
  withoutModel: Spot[];
}

function scoreSpot(
  { spot, forecast }: SpotForecast,
  target: Species,
  now: Instant,
): ScoredSpot | null {
  const model = modelAt(target, spot);
  if (!model) return null;
  const site = surveySite(spot, forecast, localDateOf(now, spot.timeZone));
  const [today] = scoreTimeline(site, model, 1).days;
  if (!today) return null;
  const remainingPoints = today.points.filter(({ at }) => at >= startOfStep(now));
  const bestTime = bestHour(remainingPoints) ?? bestHour(today.points);
  if (!bestTime) return null;
  const cautions = cautionsFor(site, target, bestTime.start, bestTime.end);
  return {
    spot,
    forecast,
    site,
    model,
    today,
    bestTime,
    cautions,
    now,
    isStale: isStale(forecast?.weather, now),
  };
}

function compareScoredSpots(a: ScoredSpot, b: ScoredSpot): number {
  return (
    Number(b.today.basis === 'weather') - Number(a.today.basis === 'weather') ||
    b.today.score - a.today.score ||
    b.bestTime.peak.score - a.bestTime.peak.score
  );
}

export function sortByName(spots: readonly Spot[]): Spot[] {
  return [...spots].sort((a, b) => a.name.localeCompare(b.name));
}

export function rankSpots(
  spotForecasts: readonly SpotForecast[],
  { target, now, isPro }: { target: Species; now: Instant; isPro: boolean },
): SpotRanking {
  const scored: ScoredSpot[] = [];
  const withoutModel: Spot[] = [];
  for (const spotForecast of spotForecasts) {
    const scoredSpot = scoreSpot(spotForecast, target, now);
    if (scoredSpot) scored.push(scoredSpot);
    else withoutModel.push(spotForecast.spot);
  }
  scored.sort(compareScoredSpots);
  const rankedCount = isPro ? scored.length : FREE_RANKED_COUNT;
  return {
    ranked: scored.slice(0, rankedCount),
    unranked: sortByName(scored.slice(rankedCount).map(({ spot }) => spot)),
    withoutModel: sortByName(withoutModel),
  };
}
