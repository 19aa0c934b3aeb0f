import type { Situation } from '@/types/advice';
import type { FishGuide } from '@/types/fishGuide';
import type { Span } from '@/types/measures';
import { MODE_OF_WATER } from '@/types/water';

import { TWILIGHT_SUN_DEG } from '../sky/sun';

const OVERCAST_PCT = 75;
const SUNNY_PCT = 40;
const CALM_MS = 2.5;
const FRESH_MS = 7;
const STRONG_MS = 10;
/** Below this, even a cold-water fish at the top of its range seldom races after a lure. */
const LIVELY_FROM_C = 14;
/** How far above its mild range the water gets before a fish retreats from it. */
const HOT_BY_C = 4;

/** A situation as one species meets it. `null` is unknown. */
export interface Scene extends Situation {
  feeds: FishGuide['feeds'];
  /** `day` is daylight under broken or unknown cloud. */
  light: 'night' | 'twilight' | 'overcast' | 'day' | 'sunny';
  mood: 'cold' | 'mild' | 'lively' | 'hot' | null;
  wind: 'calm' | 'breeze' | 'fresh' | 'strong' | null;
}

function lightOf({ sunAltitudeDeg, cloudPct }: Situation): Scene['light'] {
  if (sunAltitudeDeg < TWILIGHT_SUN_DEG.from) return 'night';
  if (sunAltitudeDeg <= TWILIGHT_SUN_DEG.to) return 'twilight';
  if (cloudPct === null) return 'day';
  if (cloudPct >= OVERCAST_PCT) return 'overcast';
  return cloudPct <= SUNNY_PCT ? 'sunny' : 'day';
}

function moodOf(tempC: number | null, [coolC, warmC]: Span): Scene['mood'] {
  if (tempC === null) return null;
  if (tempC < coolC) return 'cold';
  if (tempC > warmC + HOT_BY_C) return 'hot';
  return tempC >= Math.max(LIVELY_FROM_C, (coolC + warmC) / 2) ? 'lively' : 'mild';
}

function windOf(windMs: number | null): Scene['wind'] {
  if (windMs === null) return null;
  if (windMs >= STRONG_MS) return 'strong';
  if (windMs >= FRESH_MS) return 'fresh';
  return windMs < CALM_MS ? 'calm' : 'breeze';
}

export function readScene(guide: FishGuide, situation: Situation): Scene {
  const { water, iceLikely } = situation;
  const light = lightOf(situation);
  const mood = moodOf(situation.waterTempC, guide.mildWaterC);
  const isBlind = light === 'night' || situation.clarity === 'murky';
  return {
    ...situation,
    // Fish keep their winter haunts for as long as the ice lasts, and feel no wind under it.
    season: iceLikely ? 'winter' : situation.season,
    wind: iceLikely ? null : windOf(situation.windMs),
    tide: MODE_OF_WATER[water] === 'marine' ? situation.tide : 'unknown',
    feeds: guide.feeds,
    light,
    // No fish chases what it cannot see.
    mood: mood === 'lively' && isBlind ? 'mild' : mood,
  };
}

export const isWindy = ({ wind }: Scene) => wind === 'fresh' || wind === 'strong';

/**
 * A tide table gives heights, and the stream may run hardest at high or low water. So wherever
 * there is a tide, advice allows for current at every stage of it.
 */
export const isTidal = ({ tide }: Scene) => tide !== 'unknown';
