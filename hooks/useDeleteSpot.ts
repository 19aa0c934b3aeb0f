import { useTranslation } from 'react-i18next';

import { deleteSpot } from '@/services/deleteSpot';
import type { Spot } from '@/types/records';

import { useAction } from './useAction';
import { useUndoToast } from './useUndoToast';

/** Deletes a spot and offers to undo it. */
export function useDeleteSpot(onDeleted: () => void) {
  const { t } = useTranslation();
  const showUndoToast = useUndoToast();
  return useAction(async (phone, spot: Spot) => {
    const restoreSpot = await deleteSpot(phone, spot);
    onDeleted();
    showUndoToast(t('spotForm.deleted', { name: spot.name }), restoreSpot);
  });
}
