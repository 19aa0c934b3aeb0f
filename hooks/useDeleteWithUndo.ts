import { useTranslation } from 'react-i18next';

import { writeRecords, type Change } from '@/db/writeRecords';

import { useAction } from './useAction';
import { showToast } from './useToast';

/** `run` takes the change that would restore the record, which the toast's Undo applies. */
export function useDeleteWithUndo(message: string, onDeleted: () => void) {
  const { t } = useTranslation();
  const restore = useAction(({ db }, change: Change) => writeRecords(db, [change]));
  return useAction(
    async ({ db }, restoringChange: Extract<Change, { kind: 'licences' | 'plans' }>) => {
      const { kind, id } = restoringChange;
      await writeRecords(db, [{ kind, id, remove: true }]);
      onDeleted();
      showToast({
        message,
        action: { label: t('common.undo'), onPress: () => void restore.run(restoringChange) },
      });
    },
  );
}
