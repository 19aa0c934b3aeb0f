import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { getDeviceTimeZone } from '@/hooks/deviceCalendar';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';
import { requestSync, useSyncStatus, type SyncBacklog } from '@/hooks/useSyncStatus';

const ICONS = {
  synced: 'cloud-check-outline',
  pending: 'cloud-upload-outline',
  running: 'cloud-sync-outline',
  offline: 'cloud-off-outline',
  paused: 'cloud-off-outline',
  failed: 'cloud-alert-outline',
} as const;

function useDisplayedStatus({ unsyncedCount }: SyncBacklog): keyof typeof ICONS {
  const syncStatus = useSyncStatus();
  if (useAccount().status !== 'signed-in') return 'paused';
  if (syncStatus !== 'idle') return syncStatus;
  return unsyncedCount > 0 ? 'pending' : 'synced';
}

export function SyncStatusRow({ backlog }: { backlog: SyncBacklog }) {
  const { t } = useTranslation();
  const format = useFormat();
  const status = useDisplayedStatus(backlog);
  const { lastSyncAt, pendingRecordCount, pendingUploadCount } = backlog;
  const timeZone = getDeviceTimeZone();

  const detailLines = [
    lastSyncAt === null
      ? t('account.sync.never')
      : t('account.sync.last', {
          date: format.dateAt(lastSyncAt, timeZone, 'short'),
          time: format.time(lastSyncAt, timeZone),
        }),
  ];
  if (pendingRecordCount > 0)
    detailLines.push(t('account.sync.pendingRecords', { count: pendingRecordCount }));
  if (pendingUploadCount > 0)
    detailLines.push(t('account.sync.pendingFiles', { count: pendingUploadCount }));

  return (
    <Row
      icon={ICONS[status]}
      title={t(`account.sync.status.${status}`)}
      detail={detailLines.join('\n')}
      trailing={
        status !== 'paused' && (
          <IconButton
            icon="sync"
            tone="accent"
            label={t('account.sync.now')}
            onPress={requestSync}
          />
        )
      }
    />
  );
}
