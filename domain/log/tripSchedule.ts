import { countDaysBetween } from '@/utils/dateRange';
import { addDays } from '@/utils/localTime';

import type { TripTimes } from './tripRules';
import { toInstant, toWallTime, type WallTime } from './wallTime';

/** A trip's times as entered. `end` is `null` for a trip that has not ended. */
export interface TripSchedule {
  start: WallTime;
  end: WallTime | null;
}

export function createSchedule({ start, end }: TripTimes, timeZone: string): TripSchedule {
  return {
    start: toWallTime(start, timeZone),
    end: end === null ? null : toWallTime(end, timeZone),
  };
}

/** Moves the end's date by as many days as the start's date moved. */
export function setScheduleStart({ start, end }: TripSchedule, newStart: WallTime): TripSchedule {
  const dayOffset = countDaysBetween(start.date, newStart.date);
  return { start: newStart, end: end && { ...end, date: addDays(end.date, dayOffset) } };
}

/** An end that is earlier on the same date as the start falls on the next day. */
export function resolveEndDate(start: WallTime, end: WallTime): WallTime {
  return end.date === start.date && end.time < start.time
    ? { ...end, date: addDays(end.date, 1) }
    : end;
}

/** Reads the schedule in `timeZone`. A time that still shows as in `original` keeps its exact instant. */
export function resolveSchedule(
  { start, end }: TripSchedule,
  timeZone: string,
  original: TripTimes,
): TripTimes {
  function resolveInstant({ date, time }: WallTime, originalInstant: number): number {
    const shown = toWallTime(originalInstant, timeZone);
    return shown.date === date && shown.time === time
      ? originalInstant
      : toInstant({ date, time, timeZone });
  }
  return {
    start: resolveInstant(start, original.start),
    end: end && resolveInstant(resolveEndDate(start, end), original.end ?? original.start),
  };
}
