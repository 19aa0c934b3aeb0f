import type { Instant } from '@/types/measures';
import { HOUR_MS } from '@/utils/time';

import { BAND_FROM } from './score';
import { STEP_MS } from './site';

export const WINDOW_SCORE = BAND_FROM.good;
export const STEPS_AN_HOUR = HOUR_MS / STEP_MS;

/** The score of the quarter-hour that starts at `at`. */
export interface ScorePoint {
  at: Instant;
  score: number;
}

/** A stretch of time, up to but not including `end`. */
export interface Spell {
  start: Instant;
  end: Instant;
  peak: ScorePoint;
}

function spellOf(points: readonly ScorePoint[]): Spell | null {
  const best = points.reduce((most, point) => Math.max(most, point.score), 0);
  const tops = points.filter((point) => point.score === best);
  const [first] = points;
  const peak = tops[Math.floor((tops.length - 1) / 2)];
  return first && peak ? { start: first.at, end: first.at + points.length * STEP_MS, peak } : null;
}

/** Each unbroken spell of an hour or more at the window score or above. */
export function findWindows(points: readonly ScorePoint[]): Spell[] {
  const runs: ScorePoint[][] = [];
  let run: ScorePoint[] | null = null;
  for (const point of points) {
    if (point.score < WINDOW_SCORE) run = null;
    else if (run) run.push(point);
    else runs.push((run = [point]));
  }
  return runs
    .filter(({ length }) => length >= STEPS_AN_HOUR)
    .flatMap((each) => spellOf(each) ?? []);
}

/** The earliest of the hours with the highest mean, or `null` with less than an hour of points. */
export function bestHour(points: readonly ScorePoint[]): Spell | null {
  const best = { total: -1, end: 0 };
  let total = 0;
  points.forEach((point, index) => {
    total += point.score - (points[index - STEPS_AN_HOUR]?.score ?? 0);
    if (index + 1 >= STEPS_AN_HOUR && total > best.total) {
      best.total = total;
      best.end = index + 1;
    }
  });
  return spellOf(points.slice(Math.max(0, best.end - STEPS_AN_HOUR), best.end));
}
