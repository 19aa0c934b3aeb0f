import type { TFunction } from 'i18next';

import { formatRange } from '@/components/rigs/formatTackle';
import type { Format } from '@/hooks/useFormat';
import type { LureOffering } from '@/types/tackle';
import { dotted } from '@/utils/dotted';

/** Returns `null` for a lure that is not sold by hook size. */
export function formatHookSizes({ hookSizes }: LureOffering, t: TFunction): string | null {
  return hookSizes ? t('tackle.hook.fly', { sizes: formatRange(hookSizes) }) : null;
}

/** Formats the retail size of `offering`, such as "14–18 cm · 7–15 g head". */
export function formatLureSize(offering: LureOffering, t: TFunction, format: Format): string {
  const { lengthCm, weightG, jigHeadG } = offering;
  const weight = jigHeadG
    ? t('lures.size.head', { weight: format.measure('tackleG', jigHeadG) })
    : weightG && format.measure('tackleG', weightG);
  return dotted(format.measure('tackleCm', lengthCm), weight, formatHookSizes(offering, t));
}
