import type { Band, BiteModel, Factor } from '@/types/bite';
import type { Instant } from '@/types/measures';

import { lightFit, temperatureFit } from './fits';
import type { Site, Step } from './site';

/** The least score of each band. */
export const BAND_FROM = { poor: 0, fair: 35, good: 55, prime: 75 } satisfies Record<Band, number>;

export function bandOf(score: number): Band {
  if (score >= BAND_FROM.prime) return 'prime';
  if (score >= BAND_FROM.good) return 'good';
  return score >= BAND_FROM.fair ? 'fair' : 'poor';
}

/** Each factor from 0 to 1, or `null` where its reading is missing. */
export function fitsOf(step: Step, model: BiteModel) {
  return {
    light: lightFit(step.sun, model.rhythm),
    temperature: temperatureFit(step.water.tempC, model.tempOptC),
    tide: step.tideFit,
    wind: step.windFit,
    pressure: step.pressureFit,
    moon: step.moonFit,
  } satisfies Record<Factor, number | null>;
}

/** From 0 to 100. A missing factor's weight is shared among the rest. */
export function scoreAt(site: Site, model: BiteModel, at: Instant): number {
  const { light, temperature, tide, wind, pressure, moon } = fitsOf(site.stepAt(at), model);
  const { weights } = model;
  // Spelt out, since a loop over the factors' names is several times slower in an interpreter.
  const won =
    weights.light * light +
    weights.temperature * temperature +
    weights.tide * (tide ?? 0) +
    weights.wind * (wind ?? 0) +
    weights.pressure * (pressure ?? 0) +
    weights.moon * moon;
  const missing =
    (tide === null ? weights.tide : 0) +
    (wind === null ? weights.wind : 0) +
    (pressure === null ? weights.pressure : 0);
  return Math.round((100 * won) / (1 - missing));
}
