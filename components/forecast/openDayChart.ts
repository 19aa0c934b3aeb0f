import { router } from 'expo-router';

import type { FishId } from '@/types/guideIds';
import type { LocalDate } from '@/types/measures';
import type { PlanDestination } from '@/types/records';

export function openDayChart(destination: PlanDestination, speciesId: FishId, date: LocalDate) {
  router.push({ pathname: '/day/[date]', params: { date, speciesId, ...destination } });
}
