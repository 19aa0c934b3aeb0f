import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Notice } from '@/components/ui/Notice';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { getDeviceTimeZone } from '@/hooks/deviceCalendar';
import { useFormat } from '@/hooks/useFormat';
import type { ImportFlow, OpenedBackup } from '@/hooks/useImport';

import { CountCells } from './CountCells';
import { PreviewScreen } from './PreviewScreen';

export function BackupPreview({ flow, opened }: { flow: ImportFlow; opened: OpenedBackup }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [includeDeleted, setIncludeDeleted] = useState(false);
  const { restoredCounts, fileCount, currentCount, deletedCount, unreadableCount } = opened.summary;
  const counts = { ...restoredCounts, files: fileCount };
  const hasNewerData = Object.values(counts).some((count) => count > 0);
  const date = format.dateAt(opened.backup.createdAt, getDeviceTimeZone(), 'withYear');

  const restoreButton = (
    <Button
      label={t('transfer.restore.confirm')}
      disabled={!hasNewerData && !includeDeleted}
      onPress={() => flow.restoreBackup(opened, { includeDeleted })}
    />
  );
  return (
    <PreviewScreen flow={flow} fileName={opened.fileName} mainButton={restoreButton}>
      <Panel
        label={t('transfer.restore.toRestore')}
        action={t('transfer.restore.madeOn', { date })}
      >
        <CountCells counts={counts} />
        <PanelBody>
          <Text>{t(hasNewerData ? 'transfer.restore.merge' : 'transfer.restore.nothingNew')}</Text>
          {currentCount > 0 && (
            <Text variant="small" tone="soft">
              {t('transfer.restore.current', { count: currentCount })}
            </Text>
          )}
        </PanelBody>
      </Panel>
      {deletedCount > 0 && (
        <Panel>
          <ChoiceRow
            role="switch"
            title={t('transfer.restore.includeDeleted')}
            detail={t('transfer.restore.deleted', { count: deletedCount })}
            chosen={includeDeleted}
            onPress={() => setIncludeDeleted(!includeDeleted)}
          />
        </Panel>
      )}
      {unreadableCount > 0 && (
        <Notice kind="caution">
          {t('transfer.restore.unreadable', { count: unreadableCount })}
        </Notice>
      )}
    </PreviewScreen>
  );
}
