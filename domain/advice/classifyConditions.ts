import type { AdviceConditions } from '@/types/advice';
import type { FishGuide } from '@/types/fishGuide';
import type { Span } from '@/types/measures';
import { MODE_OF_WATER } from '@/types/water';
import { middleOf } from '@/utils/spans';

import { TWILIGHT_SUN_DEG } from '../sky/sun';

const MIN_OVERCAST_CLOUD_PCT = 75;
const MAX_SUNNY_CLOUD_PCT = 40;
const MIN_BREEZE_MS = 2.5;
const MIN_FRESH_WIND_MS = 7;
const MIN_STRONG_WIND_MS = 10;
/** Below this, even a cold-water fish at the top of its range seldom chases a lure. */
const MIN_WARM_WATER_C = 14;
/** The excess over `mildWaterC` at which a fish moves to cooler water. */
const HOT_WATER_MARGIN_C = 4;

/** Conditions, with the readings classified for one species. `null` is a missing reading. */
export interface AdviceContext extends AdviceConditions {
  feeds: FishGuide['feeds'];
  /** `day` is daylight under broken or unknown cloud. */
  light: 'night' | 'twilight' | 'overcast' | 'day' | 'sunny';
  temperature: 'cold' | 'mild' | 'warm' | 'hot' | null;
  wind: 'calm' | 'breeze' | 'fresh' | 'strong' | null;
}

function classifyLight({ sunAltitudeDeg, cloudPct }: AdviceConditions): AdviceContext['light'] {
  if (sunAltitudeDeg < TWILIGHT_SUN_DEG.from) return 'night';
  if (sunAltitudeDeg <= TWILIGHT_SUN_DEG.to) return 'twilight';
  if (cloudPct === null) return 'day';
  if (cloudPct >= MIN_OVERCAST_CLOUD_PCT) return 'overcast';
  return cloudPct <= MAX_SUNNY_CLOUD_PCT ? 'sunny' : 'day';
}

function classifyTemperature(tempC: number | null, mildWaterC: Span): AdviceContext['temperature'] {
  if (tempC === null) return null;
  if (tempC < mildWaterC[0]) return 'cold';
  if (tempC > mildWaterC[1] + HOT_WATER_MARGIN_C) return 'hot';
  return tempC >= Math.max(MIN_WARM_WATER_C, middleOf(mildWaterC)) ? 'warm' : 'mild';
}

function classifyWind(windMs: number | null): AdviceContext['wind'] {
  if (windMs === null) return null;
  if (windMs >= MIN_STRONG_WIND_MS) return 'strong';
  if (windMs >= MIN_FRESH_WIND_MS) return 'fresh';
  return windMs >= MIN_BREEZE_MS ? 'breeze' : 'calm';
}

export function classifyConditions(guide: FishGuide, conditions: AdviceConditions): AdviceContext {
  const { water, isIceLikely } = conditions;
  return {
    ...conditions,
    // Fish stay in their winter habitat for as long as the ice lasts, and wind does not reach them.
    season: isIceLikely ? 'winter' : conditions.season,
    wind: isIceLikely ? null : classifyWind(conditions.windMs),
    tide: MODE_OF_WATER[water] === 'marine' ? conditions.tide : 'unknown',
    feeds: guide.feeds,
    light: classifyLight(conditions),
    temperature: classifyTemperature(conditions.waterTempC, guide.mildWaterC),
  };
}

export function isWindy({ wind }: AdviceContext): boolean {
  return wind === 'fresh' || wind === 'strong';
}

/**
 * A tide table gives heights, and the current may peak at high or low water. Advice therefore
 * allows for current at every stage of a known tide.
 */
export function isTidal({ tide }: AdviceContext): boolean {
  return tide !== 'unknown';
}

export function isVisibilityLow({ light, clarity }: AdviceContext): boolean {
  return light === 'night' || clarity === 'murky';
}

export function isChaseLikely(context: AdviceContext): boolean {
  return context.temperature === 'warm' && !isVisibilityLow(context);
}

export function isSurfaceFeedingLikely(context: AdviceContext): boolean {
  const { light, temperature } = context;
  return (
    light === 'twilight' && (temperature === 'warm' || temperature === 'hot') && !isWindy(context)
  );
}
