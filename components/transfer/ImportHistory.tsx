import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Panel, PanelBody } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { getDeviceTimeZone } from '@/hooks/deviceCalendar';
import { useFormat } from '@/hooks/useFormat';
import { useImportHistory, type ImportFlow } from '@/hooks/useImport';
import type { ImportHistoryEntry } from '@/types/transfer';
import { dotted } from '@/utils/dotted';
import { keysOf } from '@/utils/keysOf';

import { UndoImportButton } from './UndoImportButton';

export function ImportHistory({ flow }: { flow: ImportFlow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const entries = useImportHistory() ?? [];
  if (entries.length === 0) return null;

  function formatEntry({ importedAt, counts, isComplete }: ImportHistoryEntry): string {
    const date = format.dateAt(importedAt, getDeviceTimeZone(), 'withYear');
    if (!isComplete) return dotted(date, t('transfer.import.interrupted'));
    const kinds = keysOf(counts).filter((kind) => counts[kind] > 0);
    return dotted(
      date,
      ...kinds.map((kind) => t(`transfer.count.${kind}`, { count: counts[kind] })),
    );
  }

  return (
    <Panel label={t('transfer.import.history')}>
      {entries.map((entry, index) => (
        <View key={entry.id}>
          <Row
            icon={entry.isComplete ? 'history' : 'alert-outline'}
            title={entry.fileName}
            detail={formatEntry(entry)}
          />
          {index === 0 && <UndoImportButton flow={flow} entry={entry} />}
        </View>
      ))}
      {entries.length > 1 && (
        <PanelBody>
          <Text variant="small" tone="soft">
            {t('transfer.import.undoOrder')}
          </Text>
        </PanelBody>
      )}
    </Panel>
  );
}
