import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { PANEL_PADDING } from '@/constants/theme';
import { LIMITS } from '@/domain/records/limits';
import { useChecklist } from '@/hooks/useChecklist';
import type { ChecklistEntry, Plan } from '@/types/records';

import { ChecklistEntrySheet } from './ChecklistEntrySheet';

export function Checklist({ plan: { id: planId, checklist } }: { plan: Plan }) {
  const { t } = useTranslation();
  const { applyChange } = useChecklist(planId);
  const [editedEntry, setEditedEntry] = useState<ChecklistEntry | null>(null);
  const progress = { done: checklist.filter(({ done }) => done).length, total: checklist.length };

  return (
    <>
      {/* Above the list, where the keyboard cannot cover it. */}
      <NewItemField planId={planId} />
      <Panel
        label={t('planning.view.checklist')}
        action={t('planning.checklist.progress', progress)}
      >
        {checklist.map((entry) => (
          <View key={entry.id} style={styles.row}>
            <Tappable
              role="checkbox"
              aria-checked={entry.done}
              onPress={() => applyChange({ type: 'toggle', id: entry.id })}
              style={styles.checkbox}
            >
              <Icon
                name={entry.done ? 'checkbox-marked' : 'checkbox-blank-outline'}
                tone={entry.done ? 'accent' : 'soft'}
              />
              <Text tone={entry.done ? 'soft' : 'text'}>{entry.item}</Text>
            </Tappable>
            <IconButton
              icon="pencil-outline"
              size={18}
              tone="soft"
              label={t('planning.checklist.editItem', { item: entry.item })}
              onPress={() => setEditedEntry(entry)}
            />
          </View>
        ))}
        {checklist.length === 0 && (
          <PanelBody>
            <Text tone="soft">{t('planning.checklist.empty')}</Text>
          </PanelBody>
        )}
      </Panel>
      {editedEntry && (
        <ChecklistEntrySheet
          entry={editedEntry}
          onChange={applyChange}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </>
  );
}

function NewItemField({ planId }: { planId: string }) {
  const { t } = useTranslation();
  const { addItems } = useChecklist(planId);
  const [text, setText] = useState('');
  const item = text.trim();

  function addItem() {
    // Text typed while the item was being saved is kept.
    if (item !== '') addItems([item], () => setText((current) => current.replace(text, '')));
  }
  return (
    <TextField
      bare
      label={t('planning.checklist.newItem')}
      placeholder={t('planning.checklist.newItem')}
      value={text}
      maxLength={LIMITS.checklistItemChars}
      submitBehavior="submit"
      onChangeText={setText}
      onSubmitEditing={addItem}
      suffix={
        <IconButton
          icon="plus"
          tone="accent"
          label={t('planning.checklist.add')}
          disabled={item === ''}
          onPress={addItem}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: PANEL_PADDING,
    paddingVertical: 13,
  },
});
