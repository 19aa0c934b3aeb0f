import type { LocalDate } from '@/types/measures';
import type { PlanFields } from '@/types/records';
import { countDaysBetween } from '@/utils/dateRange';

type PlanDates = Pick<PlanFields, 'startDate' | 'endDate'>;

export function getPlanStatus({ startDate, endDate }: PlanDates, today: LocalDate) {
  if (today < startDate) return 'upcoming';
  return today > endDate ? 'past' : 'current';
}

/** Returns current and upcoming plans, soonest first, and then past plans, latest first. */
export function sortPlans<Plan extends PlanDates>(plans: readonly Plan[], today: LocalDate) {
  const chronological = [...plans].sort((a, b) => countDaysBetween(b.startDate, a.startDate));
  const isPast = (plan: Plan) => getPlanStatus(plan, today) === 'past';
  return [
    ...chronological.filter((plan) => !isPast(plan)),
    ...chronological.filter(isPast).reverse(),
  ];
}
