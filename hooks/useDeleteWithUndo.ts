import { writeRecords, type Change } from '@/db/writeRecords';

import { useAction } from './useAction';
import { useUndoToast } from './useUndoToast';

/** `run` applies `deleteChange`, and shows `message` with an Undo that applies `undoChange`. */
export function useDeleteWithUndo(message: string, onDeleted: () => void) {
  const showUndoToast = useUndoToast();
  return useAction(async ({ db }, deleteChange: Change, undoChange: Change) => {
    await writeRecords(db, [deleteChange]);
    onDeleted();
    showUndoToast(message, () => writeRecords(db, [undoChange]));
  });
}
