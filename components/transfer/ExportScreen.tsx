import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { GAP } from '@/constants/theme';
import { useExport, useRecordCounts } from '@/hooks/useExport';

import { CountCells } from './CountCells';
import { TaskProgressBar } from './TaskProgressBar';

export function ExportScreen() {
  const { t } = useTranslation();
  const counts = useRecordCounts();
  const { progress, missingFileCount, exportBackup, exportCsv } = useExport();
  const title = t('transfer.export.title');

  if (!counts) {
    return (
      <Screen title={title}>
        <Loading />
      </Screen>
    );
  }
  if (Object.values(counts).every((count) => count === 0)) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="file-export-outline"
          title={t('transfer.export.emptyTitle')}
          message={t('transfer.export.emptyMessage')}
        >
          <Button
            variant="outlined"
            label={t('transfer.import.title')}
            onPress={() => router.push('/import')}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={title} footer={progress && <TaskProgressBar {...progress} />}>
      <Panel label={t('transfer.export.yours')}>
        <CountCells counts={counts} />
      </Panel>
      <Panel label={t('transfer.export.backup')}>
        <PanelBody style={styles.body}>
          <Text>{t('transfer.export.backupDetail')}</Text>
          {missingFileCount > 0 && (
            <Notice kind="error">
              {t('transfer.export.missingFiles', { count: missingFileCount })}
            </Notice>
          )}
          <Button
            icon="archive-outline"
            label={t('transfer.export.saveBackup')}
            disabled={progress !== null}
            onPress={exportBackup}
          />
        </PanelBody>
      </Panel>
      <Panel label={t('transfer.export.csv')}>
        <PanelBody style={styles.body}>
          <Text>{t('transfer.export.csvDetail')}</Text>
          <Text variant="small" tone="soft">
            {t('transfer.export.csvOmissions')}
          </Text>
          <Button
            variant="outlined"
            icon="table"
            label={t('transfer.export.saveCsv')}
            disabled={progress !== null}
            onPress={exportCsv}
          />
        </PanelBody>
      </Panel>
      <Notice icon="lock-outline">{t('transfer.export.privacy')}</Notice>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { gap: GAP } });
