// Rough, model-estimated normals. They only make sample weather look at home in its place.
import type { Instant, Position } from '@/types/measures';
import { clamp, lerp, smoothStep } from '@/utils/maths';
import { DAY_MS } from '@/utils/time';

const YEAR_MS = 365.2425 * DAY_MS;

/** 0 on a west coast, where the wind comes off an ocean, and 1 deep inside a continent. */
export function continentality({ lat, lon }: Position): number {
  if (lat < 0) return 0.15;
  const europeanCoastLon = -10 + 1.8 * Math.max(0, lat - 55);
  if (lon >= -25) return clamp((lon - europeanCoastLon) / 50);
  return smoothStep(-126, -105, lon) * (1 - smoothStep(-85, -35, lon));
}

/** From 1 at the height of summer to -1 in the depth of winter, some days after the solstices. */
export function season({ lat }: Position, at: Instant, lagDays: number): number {
  const sinceMidsummerMs = at - (171 + lagDays) * DAY_MS;
  return Math.sign(lat) * Math.cos((2 * Math.PI * sinceMidsummerMs) / YEAR_MS);
}

function yearMeanC(place: Position): number {
  const beyondTropicsDeg = Math.max(0, Math.abs(place.lat) - 17);
  return 27 - beyondTropicsDeg * lerp(0.44, 0.65, continentality(place) ** 2);
}

/** How far the seasons swing, which is hardly at all at the equator. */
export const seasonality = ({ lat }: Position) => smoothStep(0, 50, Math.abs(lat));

export function normalAirC(place: Position, at: Instant): number {
  const swingC = lerp(5, 14, continentality(place)) * seasonality(place);
  return yearMeanC(place) + swingC * season(place, at, 30);
}

export function normalSeaC(place: Position, at: Instant): number {
  const swingC = lerp(3.5, 10, continentality(place)) * seasonality(place);
  return yearMeanC(place) + 1.5 + swingC * season(place, at, 58);
}
