import type { TFunction } from 'i18next';

import { formatLureSize } from '@/components/lures/formatLureSize';
import { formatBaitAmount } from '@/components/rigs/formatTackle';
import type { Format } from '@/hooks/useFormat';
import type { Offering } from '@/types/tackle';

export function formatOfferingSize(offering: Offering, t: TFunction, format: Format): string {
  return offering.kind === 'lure'
    ? formatLureSize(offering, t, format)
    : formatBaitAmount(offering, t, format);
}
