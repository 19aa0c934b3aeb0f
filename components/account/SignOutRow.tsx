import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { signOut } from '@/hooks/accountActions';
import { useAction } from '@/hooks/useAction';
import { requestSync } from '@/hooks/useSyncStatus';

import { LogExportRow } from './ExportRows';

function SignOutSheet({ unsyncedCount, onClose }: { unsyncedCount: number; onClose(): void }) {
  const { t } = useTranslation();
  const [keepUnsynced, setKeepUnsynced] = useState(true);
  const signOutAction = useAction(signOut);
  const isDiscarding = unsyncedCount > 0 && !keepUnsynced;
  const confirmButton = (
    <Button
      variant={isDiscarding ? 'danger' : 'filled'}
      label={t(isDiscarding ? 'account.signOut.confirmDiscard' : 'account.signOut.title')}
      busy={signOutAction.isBusy}
      onPress={() => signOutAction.run({ keepUnsynced })}
    />
  );
  return (
    <Sheet title={t('account.signOut.question')} footer={confirmButton} onClose={onClose}>
      {unsyncedCount === 0 ? (
        <Text>{t('account.signOut.synced')}</Text>
      ) : (
        <>
          <Notice kind="caution">{t('account.signOut.unsynced', { count: unsyncedCount })}</Notice>
          <Panel>
            <ChoiceRow
              title={t('account.signOut.keep')}
              detail={t('account.signOut.keepDetail')}
              chosen={keepUnsynced}
              onPress={() => setKeepUnsynced(true)}
            />
            <ChoiceRow
              title={t('account.signOut.discard')}
              detail={t('account.signOut.discardDetail')}
              chosen={!keepUnsynced}
              onPress={() => setKeepUnsynced(false)}
            />
          </Panel>
          <Panel>
            <LogExportRow onNavigate={onClose} />
          </Panel>
        </>
      )}
    </Sheet>
  );
}

/** Opening the sheet starts a last sync, and `unsyncedCount` falls while that runs. */
export function SignOutRow({ unsyncedCount }: { unsyncedCount: number }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);

  function openSheet(): void {
    requestSync();
    setOpen(true);
  }
  return (
    <>
      <Row icon="logout" title={t('account.signOut.title')} onPress={openSheet} />
      {isOpen && <SignOutSheet unsyncedCount={unsyncedCount} onClose={() => setOpen(false)} />}
    </>
  );
}
