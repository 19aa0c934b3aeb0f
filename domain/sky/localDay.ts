import type { Instant, LocalDate, Position } from '@/types/measures';
import { addDays, offsetMinutes, startOfDay } from '@/utils/localTime';

export interface ZonedPosition extends Position {
  timeZone: string;
}

/**
 * Asks suncalc about one local day. It knows only days of 24 hours at one offset, so a day on
 * which the clocks change is asked for at both, and times outside the real day are dropped.
 */
export function readLocalDay<Times extends { alwaysUp?: boolean }>(
  date: LocalDate,
  timeZone: string,
  ask: (day: Date, offsetMinutes: number) => Times,
) {
  const start = startOfDay(date, timeZone);
  const end = startOfDay(addDays(date, 1), timeZone);
  const offsets = new Set([offsetMinutes(start, timeZone), offsetMinutes(end - 1, timeZone)]);
  const answers = [...offsets].map((offset) => ask(new Date((start + end) / 2), offset));

  function timeOf(event: (times: Times) => Date | null | undefined): Instant | null {
    const times = answers.flatMap((answer) => event(answer)?.getTime() ?? []);
    return times.find((at) => at >= start && at < end) ?? null;
  }
  const side: 'up' | 'down' = answers.some((answer) => answer.alwaysUp) ? 'up' : 'down';
  return { timeOf, side };
}
