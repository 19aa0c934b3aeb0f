import type { Tide, TideTurn } from '@/types/forecast';
import type { Instant } from '@/types/measures';
import { roundTo } from '@/utils/maths';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/time';

import { tideLibraries } from './tideLibraries';

/** A straight line between such steps stays within a hundredth of the range. */
const STEP_MINUTES = 30;
/** Two turns of one type that are nearer than this belong to the same tide. */
const SAME_TIDE_MS = 8 * HOUR_MS;

/**
 * Where low water comes twice, as at Hoek van Holland, the hump between is no high water, and the
 * dip in Southampton's double high is no low water.
 */
function isRipple(turn: TideTurn, index: number, turns: TideTurn[]): boolean {
  const around = turns
    .slice(Math.max(0, index - 6), index + 7)
    .filter((other) => other !== turn && Math.abs(other.at - turn.at) < SAME_TIDE_MS);
  if (!around.some(({ type }) => type === turn.type)) return false;
  const levelsM = around.map(({ levelM }) => levelM);
  const middleM = (Math.min(...levelsM) + Math.max(...levelsM)) / 2;
  return turn.type === 'high' ? turn.levelM < middleM : turn.levelM > middleM;
}

/** Heights in metres above the station's datum, to the centimetre, and turns to the minute. */
export async function predictTide(
  stationId: string,
  start: Instant,
  end: Instant,
): Promise<Omit<Tide, 'station'>> {
  const { stationsById, predictorFor } = await tideLibraries();
  const station = stationsById.get(stationId);
  if (!station) throw new RangeError('Unknown tide station');
  const predictor = predictorFor({ ...station, disclaimers: station.disclaimers ?? '' });

  const { timeline } = predictor.getTimelinePrediction({
    start: new Date(start),
    end: new Date(end),
    timeFidelity: (STEP_MINUTES * MINUTE_MS) / SECOND_MS,
  });
  const { extremes } = predictor.getExtremesPrediction({
    start: new Date(start - 2 * SAME_TIDE_MS),
    end: new Date(end + 2 * SAME_TIDE_MS),
  });
  const turns = extremes
    .map(({ time, level, high }): TideTurn => ({
      at: Math.round(time.getTime() / MINUTE_MS) * MINUTE_MS,
      levelM: roundTo(level, 2),
      type: high ? 'high' : 'low',
    }))
    // A subordinate station shifts highs and lows by different times, which can swap two.
    .sort((a, b) => a.at - b.at)
    .filter(
      (turn, index, all) => turn.at >= start && turn.at <= end && !isRipple(turn, index, all),
    );

  return {
    start: timeline[0]?.time.getTime() ?? start,
    stepMinutes: STEP_MINUTES,
    levelsM: timeline.map(({ level }) => roundTo(level, 2)),
    turns,
  };
}
