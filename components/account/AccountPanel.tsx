import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { useAccount } from '@/hooks/useAccount';
import { useSyncBacklog } from '@/hooks/useSyncStatus';

import { RemoveDeletedAccountRow, WipeDeviceRow } from './EraseRows';
import { AccountExportRow, LogExportRow } from './ExportRows';
import { IdentityRow } from './IdentityRow';
import { RefusedItemsRow } from './RefusedItemsRow';
import { SignOutRow } from './SignOutRow';
import { SyncStatusRow } from './SyncStatusRow';

/** The account group of Settings. */
export function AccountPanel() {
  const { t } = useTranslation();
  const { status } = useAccount();
  const backlog = useSyncBacklog();
  const hasAccount = status === 'signed-in' || status === 'expired';
  return (
    <Panel label={t('account.title')}>
      <IdentityRow />
      {hasAccount && backlog && <SyncStatusRow backlog={backlog} />}
      {hasAccount && backlog && backlog.refusedItems.length > 0 && (
        <RefusedItemsRow items={backlog.refusedItems} />
      )}
      <LogExportRow />
      {status === 'signed-in' && <AccountExportRow />}
      {hasAccount && <SignOutRow unsyncedCount={backlog?.unsyncedCount ?? 0} />}
      {status === 'signed-in' && (
        <Row
          icon="account-remove-outline"
          tone="error"
          title={t('account.deletion.title')}
          onPress={() => router.push('/delete-account')}
        />
      )}
      {status === 'deleted' && <RemoveDeletedAccountRow />}
      {status === 'local-only' && <WipeDeviceRow />}
    </Panel>
  );
}
