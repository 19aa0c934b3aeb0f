import type { TFunction } from 'i18next';

import type { Format } from '@/hooks/useFormat';
import type { ClosedSeason, MonthDay } from '@/types/jurisdiction';

/** Returns one sentence, worded as what is usual and never as current law. */
export function formatClosedSeason(
  t: TFunction,
  format: Format,
  { period, scope }: ClosedSeason,
): string {
  if (period === null) return t(`planning.rules.closedAllYear.${scope}`);
  // The year is not shown. A leap year accepts every MM-DD.
  const formatMonthDay = (monthDay: MonthDay) => format.date(`2000-${monthDay}`, 'short');
  return t(`planning.rules.closed.${scope}`, {
    start: formatMonthDay(period[0]),
    end: formatMonthDay(period[1]),
  });
}
