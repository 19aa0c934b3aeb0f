import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  busy?: boolean;
  onConfirm: () => unknown;
  onClose: () => void;
}

/** Asks before something is lost. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  busy,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const buttons = (
    <ButtonRow>
      <Button variant="outlined" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
      <Button variant="danger" label={confirmLabel} busy={busy} onPress={onConfirm} />
    </ButtonRow>
  );
  return (
    <Sheet title={title} footer={buttons} onClose={onClose}>
      <Text>{message}</Text>
    </Sheet>
  );
}
