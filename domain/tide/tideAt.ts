import type { Tide, TideTurn } from '@/types/forecast';
import type { Instant } from '@/types/measures';
import type { TideState } from '@/types/water';
import { mean } from '@/utils/maths';
import { MINUTE_MS } from '@/utils/time';

import { readingAt } from '../weather/series';

/** High and low water are named for this long on either side of the turn. */
const AT_TURN_MS = 30 * MINUTE_MS;
/** This many times the station's mean rate is full movement, which a neap tide barely reaches. */
const FULL_MOVEMENT = 1.2;

/** Height only. The current can run hard at high or low water, so nothing here means slack. */
export interface TideReading {
  state: Exclude<TideState, 'unknown'>;
  /** Above the station's datum. */
  levelM: number;
  nextTurn: TideTurn | null;
}

const stepIndexOf = (tide: Tide, at: Instant) => (at - tide.start) / (tide.stepMinutes * MINUTE_MS);

/** The level's change per step, around one of its readings. */
function changeAt(levelsM: readonly number[], index: number): number {
  const before = Math.max(0, index - 1);
  const after = Math.min(levelsM.length - 1, index + 1);
  return ((levelsM[after] ?? 0) - (levelsM[before] ?? 0)) / Math.max(1, after - before);
}

/** `null` outside the prediction: a tide is never carried on by guesswork. */
export function tideAt(tide: Tide, at: Instant): TideReading | null {
  const index = stepIndexOf(tide, at);
  const levelM = readingAt(tide.levelsM, index);
  if (levelM === null) return null;
  const turn = tide.turns.find((each) => Math.abs(each.at - at) <= AT_TURN_MS);
  const nextTurn = tide.turns.find((each) => each.at > at) ?? null;
  const rising = nextTurn
    ? nextTurn.type === 'high'
    : changeAt(tide.levelsM, Math.round(index)) > 0;
  return { state: turn?.type ?? (rising ? 'rising' : 'falling'), levelM, nextTurn };
}

/** Reads how fast the level moves for that station, from 0 at a turn to 1. */
export function tideMovement(tide: Tide): (at: Instant) => number | null {
  const speeds = tide.levelsM.map((_, index) => Math.abs(changeAt(tide.levelsM, index)));
  const fullSpeed = FULL_MOVEMENT * mean(speeds);
  return (at) => {
    const speed = readingAt(speeds, stepIndexOf(tide, at));
    return speed === null || speed === 0 ? speed : Math.min(1, speed / fullSpeed);
  };
}
