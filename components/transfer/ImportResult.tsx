import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Panel } from '@/components/ui/Panel';
import type { ImportFlow, OpenedBackup } from '@/hooks/useImport';
import type { ImportHistoryEntry } from '@/types/transfer';

import { CountCells, type Counts } from './CountCells';
import { PreviewScreen } from './PreviewScreen';
import { UndoImportButton } from './UndoImportButton';

const hasOnlySpots = ({ catches, trips, spots }: Counts) => !catches && !trips && Boolean(spots);

function OpenRecordsButton({ counts }: { counts: Counts }) {
  const { t } = useTranslation();
  if (hasOnlySpots(counts)) {
    return (
      <Button label={t('transfer.import.openSpots')} onPress={() => router.dismissTo('/spots')} />
    );
  }
  const view = counts.trips ? 'trips' : 'catches';
  return (
    <Button
      label={t('transfer.import.openLog')}
      onPress={() => router.dismissTo({ pathname: '/log', params: { view } })}
    />
  );
}

export function ImportResult({ flow, entry }: { flow: ImportFlow; entry: ImportHistoryEntry }) {
  const { t } = useTranslation();
  const { counts, fileName } = entry;
  return (
    <PreviewScreen
      flow={flow}
      fileName={fileName}
      mainButton={<OpenRecordsButton counts={counts} />}
    >
      <EmptyState
        icon="check"
        title={t('transfer.import.doneTitle')}
        message={t(
          hasOnlySpots(counts) ? 'transfer.import.doneSpotsMessage' : 'transfer.import.doneMessage',
        )}
      />
      <Panel>
        <CountCells counts={counts} />
        <UndoImportButton flow={flow} entry={entry} />
      </Panel>
    </PreviewScreen>
  );
}

export function RestoreResult({
  flow,
  summary,
}: {
  flow: ImportFlow;
  summary: OpenedBackup['summary'];
}) {
  const { t } = useTranslation();
  const counts = { ...summary.restoredCounts, files: summary.fileCount };
  return (
    <PreviewScreen flow={flow} mainButton={<OpenRecordsButton counts={counts} />}>
      <EmptyState
        icon="check"
        title={t('transfer.restore.doneTitle')}
        message={t('transfer.restore.doneMessage')}
      />
      <Panel>
        <CountCells counts={counts} />
      </Panel>
    </PreviewScreen>
  );
}
