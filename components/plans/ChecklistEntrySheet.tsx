import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import type { ChecklistChange } from '@/domain/planning/applyChecklistChange';
import { LIMITS } from '@/domain/records/limits';
import type { ChecklistEntry } from '@/types/records';

interface ChecklistEntrySheetProps {
  entry: ChecklistEntry;
  onChange: (change: ChecklistChange, onSaved: () => void) => void;
  onClose: () => void;
}

export function ChecklistEntrySheet({ entry, onChange, onClose }: ChecklistEntrySheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(entry.item);
  const item = text.trim();
  const buttons = (
    <ButtonRow>
      <Button
        variant="danger"
        label={t('common.delete')}
        onPress={() => onChange({ type: 'remove', id: entry.id }, onClose)}
      />
      <Button
        label={t('common.save')}
        disabled={item === ''}
        onPress={() => onChange({ type: 'rename', id: entry.id, item }, onClose)}
      />
    </ButtonRow>
  );
  return (
    <Sheet title={t('planning.checklist.editTitle')} footer={buttons} onClose={onClose}>
      <TextField
        bare
        label={t('planning.checklist.item')}
        value={text}
        maxLength={LIMITS.checklistItemChars}
        onChangeText={setText}
      />
    </Sheet>
  );
}
