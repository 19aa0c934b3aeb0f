import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { goBack, Screen } from '@/components/ui/Screen';
import type { CodeSent } from '@/domain/api/account';
import { sendSignInCode, signInWithCode } from '@/hooks/accountActions';
import { useAccount } from '@/hooks/useAccount';
import { showToast } from '@/hooks/useToast';

import { AddressStep, type SignInValues } from './AddressStep';
import { CodeStep } from './CodeStep';

export function SignInScreen() {
  const { t } = useTranslation();
  const { account, status, canSignIn } = useAccount();
  const accountAddress = account?.address ?? '';
  const [values, setValues] = useState<SignInValues>({
    channel: account && !accountAddress.includes('@') ? 'sms' : 'email',
    address: accountAddress,
    adoptGuestData: status === 'local-only',
  });
  const [sentCode, setSentCode] = useState<CodeSent | null>(null);

  // This screen remounts if the sign-in changes the owner, so the status closes it, not the tap.
  useFocusEffect(
    useCallback(() => {
      if (status !== 'signed-in') return;
      goBack();
      showToast({ message: t('account.signIn.done', { address: accountAddress }) });
    }, [status, accountAddress, t]),
  );

  if (!canSignIn) {
    return (
      <Screen title={t('account.signIn.title')}>
        <EmptyState
          icon="cloud-off-outline"
          title={t('account.noServer.title')}
          message={t('account.noServer.message')}
        />
      </Screen>
    );
  }
  if (status === 'signed-in') return <Screen title={t('account.signIn.title')} />;
  if (!sentCode) {
    return (
      <AddressStep
        defaultValues={values}
        onCodeSent={(submittedValues, code) => {
          setValues(submittedValues);
          setSentCode(code);
        }}
      />
    );
  }

  const { adoptGuestData, ...recipient } = values;
  return (
    <CodeStep
      title={t('account.signIn.title')}
      address={recipient.address}
      initialCode={sentCode}
      submitLabel={t('account.signIn.title')}
      sendCode={(phone) => sendSignInCode(phone, recipient)}
      submitCode={(phone, answer) => signInWithCode(phone, { ...answer, adoptGuestData })}
      onBack={() => setSentCode(null)}
    />
  );
}
