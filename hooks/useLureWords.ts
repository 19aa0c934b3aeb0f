import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { LURES } from '@/data/guide/lures';
import type { Lure } from '@/types/lure';
import type { BoxLure, LureUse } from '@/types/records';
import { dotted } from '@/utils/dotted';

import { useFormat } from './useFormat';

/** The short descriptions of lures that lists and cards share. */
export function useLureWords() {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(() => {
    const formatDepth = ({ depthM }: Lure) =>
      depthM[1] === 0 ? t('lures.surface') : format.measure('depthM', depthM);
    return {
      /** The angler's own name for a lure, or else its stock type's. */
      name: ({ name, stockId }: Pick<LureUse, 'name' | 'stockId'>) =>
        name ?? (stockId ? format.name(LURES[stockId]) : ''),
      /** The custom name, and the stock type's names and aliases in every language. */
      listSearchNames: ({ name, stockId }: Pick<LureUse, 'name' | 'stockId'>) => [
        ...(name === null ? [] : [name]),
        ...(stockId ? [...Object.values(LURES[stockId].names), ...LURES[stockId].aliases] : []),
      ],
      formatDepth,
      formatDepthAndPace: (lure: Lure) => dotted(formatDepth(lure), t(`lures.pace.${lure.pace}`)),
      /** What tells one lure in the box from another of its name. */
      details: ({ name, stockId, colour, lengthCm, weightG }: BoxLure) =>
        dotted(
          name !== null && stockId !== null && format.name(LURES[stockId]),
          colour,
          lengthCm !== null && format.measure('lengthCm', lengthCm),
          weightG !== null && format.measure('tackleG', weightG),
        ),
    };
  }, [t, format]);
}
