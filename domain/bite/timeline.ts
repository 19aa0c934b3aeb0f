import type { Band, BiteModel } from '@/types/bite';
import type { Instant, LocalDate } from '@/types/measures';
import { addDays } from '@/utils/localTime';
import { mean } from '@/utils/maths';
import { DAY_MS } from '@/utils/time';

import { bandOf, scoreAt } from './score';
import { FORECAST_DAYS, startOfStep, STEP_MS, type Site, type SiteDay } from './site';
import {
  bestHour,
  findWindows,
  STEPS_AN_HOUR,
  WINDOW_SCORE,
  type ScorePoint,
  type Spell,
} from './windows';

const BEST_HOURS_OF_A_DAY = 6;

export interface BiteDay extends SiteDay {
  /** The mean of the day's best six hours, which need not be in a row. */
  score: number;
  band: Band;
  /** 96 of them, or 92 or 100 when the clocks change. */
  points: ScorePoint[];
  /** Every window that touches the day, whole. One that spans midnight is in both days. */
  windows: Spell[];
}

export interface Timeline {
  points: ScorePoint[];
  windows: Spell[];
  days: BiteDay[];
}

export type NextWindow =
  | { state: 'on-now' | 'upcoming'; window: Spell }
  /** `bestHour` is `null` only when the timeline has run out. */
  | { state: 'none'; bestHour: Spell | null };

/** The steps from the one that holds `start` to the last that begins before `end`. */
export function scoreCurve(site: Site, model: BiteModel, start: Instant, end: Instant) {
  const points: ScorePoint[] = [];
  for (let at = startOfStep(start); at < end; at += STEP_MS) {
    points.push({ at, score: scoreAt(site, model, at) });
  }
  return points;
}

/** Follows a window past the timeline's edge, for at most a day: polar twilight can last weeks. */
function overhang(site: Site, model: BiteModel, edge: ScorePoint | undefined, stepMs: number) {
  const points: ScorePoint[] = [];
  let last = edge;
  while (last && last.score >= WINDOW_SCORE && points.length < DAY_MS / STEP_MS) {
    last = { at: last.at + stepMs, score: scoreAt(site, model, last.at + stepMs) };
    points.push(last);
  }
  return points;
}

function dayScoreOf(points: readonly ScorePoint[]): number {
  const rising = new Uint8Array(points.map((point) => point.score)).sort();
  return Math.round(mean([...rising.subarray(-BEST_HOURS_OF_A_DAY * STEPS_AN_HOUR)]));
}

/** Scores whole local days in 15-minute steps. */
export function scoreTimeline(
  site: Site,
  model: BiteModel,
  dayCount = FORECAST_DAYS,
  firstDate: LocalDate = site.today,
): Timeline {
  const scored = Array.from({ length: dayCount }, (_, index) => {
    const day = site.dayOn(addDays(firstDate, index));
    return { day, points: scoreCurve(site, model, day.start, day.end) };
  });
  const all = new Array<ScorePoint>().concat(...scored.map(({ points }) => points));
  const before = overhang(site, model, all[0], -STEP_MS).reverse();
  const windows = findWindows(before.concat(all, overhang(site, model, all.at(-1), STEP_MS)));

  const days = scored.map(({ day, points }) => {
    const score = dayScoreOf(points);
    const touching = windows.filter(({ start, end }) => start < day.end && end > day.start);
    return { ...day, score, band: bandOf(score), points, windows: touching };
  });
  return { points: all, windows, days };
}

export function nextWindow(
  { points, windows }: Pick<Timeline, 'points' | 'windows'>,
  now: Instant,
): NextWindow {
  const window = windows.find(({ end }) => end > now);
  if (window) return { state: window.start <= now ? 'on-now' : 'upcoming', window };
  const from = startOfStep(now);
  return { state: 'none', bestHour: bestHour(points.filter(({ at }) => at >= from)) };
}
