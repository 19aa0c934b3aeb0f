import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { ImportFlow } from '@/hooks/useImport';
import type { ImportHistoryEntry } from '@/types/transfer';

export function UndoImportButton({ flow, entry }: { flow: ImportFlow; entry: ImportHistoryEntry }) {
  const { t } = useTranslation();
  const [isConfirming, setConfirming] = useState(false);
  return (
    <>
      <Button
        variant="quiet"
        icon="undo"
        label={t('transfer.import.undo')}
        disabled={flow.progress !== null}
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('transfer.import.undoTitle')}
          message={t('transfer.import.undoMessage', { file: entry.fileName })}
          confirmLabel={t('common.undo')}
          onConfirm={() => {
            setConfirming(false);
            return flow.undoImport(entry);
          }}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
