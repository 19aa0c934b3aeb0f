import type { TFunction } from 'i18next';

import type { Proportion } from '@/domain/statistics/fisherExactTest';

export function formatOutcomes(t: TFunction, { successCount, trialCount }: Proportion): string {
  return trialCount === 0
    ? t('insights.verification.noTrips')
    : t('insights.verification.result', { count: trialCount, successes: successCount });
}
