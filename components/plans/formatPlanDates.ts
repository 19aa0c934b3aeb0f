import type { Format } from '@/hooks/useFormat';
import type { LocalDate } from '@/types/measures';
import type { Plan } from '@/types/records';

/** Includes the year unless the trip ends in the year of `today`. */
export function formatPlanDates(format: Format, { startDate, endDate }: Plan, today: LocalDate) {
  const isThisYear = endDate.slice(0, 4) === today.slice(0, 4);
  const end = format.date(endDate, isThisYear ? 'short' : 'withYear');
  return startDate === endDate ? end : `${format.date(startDate, 'short')} – ${end}`;
}
