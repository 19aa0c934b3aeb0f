import type { AdviceConditions, WaterObservation } from '@/types/advice';
import type { Instant } from '@/types/measures';
import { localDateOf } from '@/utils/localTime';

import { cautionsFor } from '../bite/cautions';
import { conditionsAt } from '../bite/conditions';
import type { Site } from '../bite/site';
import { seasonOf } from '../sky/season';

export function getAdviceConditions(
  site: Site,
  at: Instant,
  { clarity, isIceFree }: WaterObservation,
): AdviceConditions {
  const { place } = site;
  const { sunAltitudeDeg, cloudPct, windMs, water, tide } = conditionsAt(site, at);
  return {
    water: place.water,
    season: seasonOf(localDateOf(at, place.timeZone), place.lat),
    sunAltitudeDeg,
    cloudPct,
    waterTempC: water.tempC,
    isIceLikely: !isIceFree && cautionsFor(site, null, at).some(({ code }) => code === 'ice'),
    windMs,
    tide: tide?.state ?? 'unknown',
    clarity,
  };
}
