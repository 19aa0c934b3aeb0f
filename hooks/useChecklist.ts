import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ChecklistChange } from '@/domain/planning/applyChecklistChange';
import { LIMITS } from '@/domain/records/limits';
import { createChecklistEntries, updateChecklist } from '@/services/plans';

import { usePhone } from './usePhone';
import { showToast } from './useToast';

/** Edits a plan's checklist. Changes are queued, so that rapid taps are all applied. */
export function useChecklist(planId: string) {
  const { t } = useTranslation();
  const phone = usePhone();
  const { mutate } = useMutation({
    scope: { id: planId },
    mutationFn: (change: ChecklistChange) => updateChecklist(phone, planId, change),
    onSuccess(result) {
      if (result !== 'full') return;
      const message = t('planning.checklist.full', { limit: LIMITS.checklistEntries });
      showToast({ message, isError: true });
    },
    onError(error) {
      phone.crashes.record(error);
      showToast({ message: t('common.actionFailed'), isError: true });
    },
  });

  function applyChange(change: ChecklistChange, onSaved?: () => void) {
    mutate(change, { onSuccess: (result) => result === 'saved' && onSaved?.() });
  }
  function addItems(items: readonly string[], onSaved?: () => void) {
    applyChange({ type: 'add', entries: createChecklistEntries(phone, items) }, onSaved);
  }
  return { applyChange, addItems };
}
