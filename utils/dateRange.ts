import type { LocalDate } from '@/types/measures';

import { addDays } from './localTime';
import { DAY_MS } from './time';

/** Returns 0 for equal dates, and a negative count if `endDate` is the earlier one. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns every date from `startDate` to `endDate`, inclusive. */
export function listDates(startDate: LocalDate, endDate: LocalDate): LocalDate[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}

/** Returns the first day of the week that contains `date`. `firstWeekday` is 0 for Sunday. */
export function getWeekStart(date: LocalDate, firstWeekday: number): LocalDate {
  const dayIndex = (new Date(date).getUTCDay() - firstWeekday + 7) % 7;
  return addDays(date, -dayIndex);
}

/** Returns the whole weeks that contain `dates`. `firstWeekday` is 0 for Sunday. */
export function listWeeks(dates: readonly LocalDate[], firstWeekday: number): LocalDate[][] {
  const weekStarts = new Set(dates.map((date) => getWeekStart(date, firstWeekday)));
  return [...weekStarts].map((start) => listDates(start, addDays(start, 6)));
}
