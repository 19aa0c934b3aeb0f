import { useTranslation } from 'react-i18next';

import { writeRecords, type Change } from '@/db/writeRecords';

import { useAction } from './useAction';
import { showToast } from './useToast';

/** `run` applies `deleteChange`, and shows `message` with an Undo that applies `undoChange`. */
export function useDeleteWithUndo(message: string, onDeleted: () => void) {
  const { t } = useTranslation();
  const undo = useAction(({ db }, change: Change) => writeRecords(db, [change]));
  return useAction(async ({ db }, deleteChange: Change, undoChange: Change) => {
    await writeRecords(db, [deleteChange]);
    onDeleted();
    showToast({
      message,
      action: { label: t('common.undo'), onPress: () => void undo.run(undoChange) },
    });
  });
}
