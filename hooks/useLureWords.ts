import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { LURES } from '@/data/guide/lures';
import type { Lure } from '@/types/lure';
import type { BoxLure, LureUse } from '@/types/records';

import { useFormat } from './useFormat';

/** The short descriptions of lures that lists and cards share. */
export function useLureWords() {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(
    () => ({
      /** The angler's own name for a lure, or else its stock type's. */
      name: ({ name, stockId }: Pick<LureUse, 'name' | 'stockId'>) =>
        name ?? (stockId ? format.name(LURES[stockId]) : ''),
      depth: ({ depthM }: Lure) =>
        depthM[1] === 0 ? t('lures.surface') : format.measure('depthM', depthM),
      /** What tells one lure in the box from another of its name. */
      details: ({ name, stockId, colour, lengthCm, weightG }: BoxLure) =>
        [
          name !== null && stockId !== null && format.name(LURES[stockId]),
          colour,
          lengthCm !== null && format.measure('lengthCm', lengthCm),
          weightG !== null && format.measure('tackleG', weightG),
        ]
          .filter(Boolean)
          .join(' · '),
    }),
    [t, format],
  );
}
