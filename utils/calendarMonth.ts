import type { LocalDate } from '@/types/measures';

import { getWeekStart, listDates } from './dateRange';
import { addDays } from './localTime';

/** Six weeks hold any month, and a constant count keeps a calendar's height constant. */
const GRID_DAY_COUNT = 42;

/** Returns the first day of the month that is `monthOffset` months after that of `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  const day = new Date(date);
  const start = Date.UTC(day.getUTCFullYear(), day.getUTCMonth() + monthOffset);
  return new Date(start).toISOString().slice(0, 10);
}

/** Returns six whole weeks that cover the month. `firstWeekday` is 0 for Sunday. */
export function listCalendarDays(monthStart: LocalDate, firstWeekday: number): LocalDate[] {
  const gridStart = getWeekStart(monthStart, firstWeekday);
  return listDates(gridStart, addDays(gridStart, GRID_DAY_COUNT - 1));
}
