import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { useAccount } from '@/hooks/useAccount';

/** Shows who is signed in, and opens sign-in where that is possible and needed. */
export function IdentityRow({ avatar }: { avatar?: ReactNode }) {
  const { t } = useTranslation();
  const { account, status, canSignIn } = useAccount();
  if (!canSignIn) {
    return (
      <Row
        icon="cloud-off-outline"
        leading={avatar}
        title={t('account.noServer.title')}
        detail={t('account.noServer.message')}
      />
    );
  }
  const needsSignIn = status === 'local-only' || status === 'expired';
  return (
    <Row
      icon={needsSignIn ? 'login' : 'account-outline'}
      leading={avatar}
      title={account?.address ?? t('account.signIn.title')}
      detail={t(`account.status.${status}`)}
      onPress={needsSignIn ? () => router.push('/sign-in') : undefined}
    />
  );
}
