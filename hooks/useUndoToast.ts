import { useTranslation } from 'react-i18next';

import { useAction } from './useAction';
import { showToast } from './useToast';

type UndoChange = () => Promise<void>;

/** Returns a function that shows `message` in a toast whose Undo button runs `undoChange`. */
export function useUndoToast(): (message: string, undoChange: UndoChange) => void {
  const { t } = useTranslation();
  const undo = useAction((_phone, undoChange: UndoChange) => undoChange());
  return (message, undoChange) =>
    showToast({
      message,
      action: { label: t('common.undo'), onPress: () => void undo.run(undoChange) },
    });
}
