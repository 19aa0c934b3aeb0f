import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { goBack, Screen } from '@/components/ui/Screen';
import type { CodeSent } from '@/domain/api/account';
import { deleteAccountOnServer, sendDeletionCode, signOut } from '@/hooks/accountActions';
import { useAccount } from '@/hooks/useAccount';
import { useAccountRequest } from '@/hooks/useAccountRequest';
import { useSetting } from '@/hooks/useSettings';
import { showToast } from '@/hooks/useToast';

import { CodeStep } from './CodeStep';
import { AccountExportRow, LogExportRow } from './ExportRows';
import { SignInOffer } from './SignInOffer';
import { StepHeading } from './StepHeading';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { account, status } = useAccount();
  const isPro = useSetting('isPro');
  const [sentCode, setSentCode] = useState<CodeSent | null>(null);
  const codeRequest = useAccountRequest(async (phone) =>
    setSentCode(await sendDeletionCode(phone)),
  );
  const title = t('account.deletion.title');

  if (!account || status !== 'signed-in') {
    return (
      <Screen title={title}>
        <SignInOffer message={t('account.deletion.signInFirst')} />
      </Screen>
    );
  }
  const { address } = account;
  if (sentCode) {
    return (
      <CodeStep
        isDestructive
        title={title}
        address={address}
        initialCode={sentCode}
        submitLabel={t('account.deletion.confirm')}
        sendCode={sendDeletionCode}
        submitCode={async (phone, answer) => {
          await deleteAccountOnServer(phone, answer);
          goBack();
          await signOut(phone, { keepUnsynced: false });
          showToast({ message: t('account.deletion.done') });
        }}
        onBack={() => setSentCode(null)}
      />
    );
  }

  const sendButton = (
    <Button
      variant="danger"
      label={t('account.deletion.sendCode')}
      busy={codeRequest.isBusy}
      onPress={() => codeRequest.run()}
    />
  );
  return (
    <Screen title={title} footer={sendButton}>
      <StepHeading
        icon="account-remove-outline"
        title={t('account.deletion.heading')}
        message={t('account.deletion.message', { address })}
      />
      {codeRequest.errorMessage !== undefined && (
        <Notice kind="error">{codeRequest.errorMessage}</Notice>
      )}
      {isPro && <Notice kind="caution">{t('account.deletion.subscription')}</Notice>}
      <Panel label={t('account.deletion.exportFirst')}>
        <LogExportRow />
        <AccountExportRow />
      </Panel>
    </Screen>
  );
}
