import type { LocalDate, Month, Season } from '@/types/measures';

const MONTHS: readonly Month[] = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** The month to look up in the guide, whose months are northern: January in Sydney is July. */
export function northernMonthOf(date: LocalDate, lat: number): Month {
  const month = MONTHS[(new Date(date).getUTCMonth() + (lat < 0 ? 6 : 0)) % 12];
  if (month === undefined) throw new RangeError('Not a date');
  return month;
}

/** By whole months: northern spring is March to May. */
export function seasonOf(date: LocalDate, lat: number): Season {
  const month = northernMonthOf(date, lat);
  if (month <= 2 || month === 12) return 'winter';
  if (month <= 5) return 'spring';
  return month <= 8 ? 'summer' : 'autumn';
}
