import type { Forage } from '@/types/forage';
import type { LocalDate, Month } from '@/types/measures';

export type Availability = 'peak' | 'present' | 'scarce';

export interface CalendarDay {
  date: LocalDate;
  guideMonth: Month;
}

/** Consecutive days with one availability. `to` is inclusive. */
export interface AvailabilityPeriod {
  availability: Availability;
  from: LocalDate;
  to: LocalDate;
}

function getMonthAvailability({ months, peakMonths }: Forage, guideMonth: Month): Availability {
  if (peakMonths.includes(guideMonth)) return 'peak';
  return months.includes(guideMonth) ? 'present' : 'scarce';
}

/** Water colder than `forage.activeFromC` lowers the month's availability by one level. */
export function getAvailability(
  forage: Forage,
  guideMonth: Month,
  waterTempC: number | null,
): Availability {
  const availability = getMonthAvailability(forage, guideMonth);
  const isTooCold =
    waterTempC !== null && forage.activeFromC !== null && waterTempC < forage.activeFromC;
  if (!isTooCold) return availability;
  return availability === 'peak' ? 'present' : 'scarce';
}

/** Splits the consecutive `days` into periods. */
export function listAvailabilityPeriods(
  forage: Forage,
  days: readonly CalendarDay[],
): AvailabilityPeriod[] {
  const periods: AvailabilityPeriod[] = [];
  for (const { date, guideMonth } of days) {
    const availability = getMonthAvailability(forage, guideMonth);
    const lastPeriod = periods.at(-1);
    if (lastPeriod?.availability === availability) lastPeriod.to = date;
    else periods.push({ availability, from: date, to: date });
  }
  return periods;
}
