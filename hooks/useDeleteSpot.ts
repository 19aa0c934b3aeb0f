import { useTranslation } from 'react-i18next';

import { deleteSpot } from '@/services/deleteSpot';
import type { Spot } from '@/types/records';

import { useAction } from './useAction';
import { showToast } from './useToast';

/** Deletes a spot and offers to undo it. */
export function useDeleteSpot(onDeleted: () => void) {
  const { t } = useTranslation();
  const undo = useAction((_phone, restoreSpot: () => Promise<void>) => restoreSpot());
  return useAction(async (phone, spot: Spot) => {
    const restoreSpot = await deleteSpot(phone, spot);
    onDeleted();
    showToast({
      message: t('spotForm.deleted', { name: spot.name }),
      action: { label: t('common.undo'), onPress: () => void undo.run(restoreSpot) },
    });
  });
}
