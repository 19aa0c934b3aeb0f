import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/hooks/useAccount';

interface SignInOfferProps {
  /** What an account adds on this screen. Defaults to live weather and tide. */
  message?: string;
}

/** Explains why `phone.api` is null and offers the remedy. Renders nothing for a signed-in user. */
export function SignInOffer({ message }: SignInOfferProps) {
  const { t } = useTranslation();
  const { status, canSignIn } = useAccount();
  const signInAction = { label: t('account.signIn.title'), onPress: () => router.push('/sign-in') };

  if (!canSignIn) return <Notice icon="cloud-off-outline">{t('account.noServer.message')}</Notice>;
  switch (status) {
    case 'signed-in':
      return null;
    case 'local-only':
      return (
        <Notice icon="account-outline" action={signInAction}>
          {message ?? t('account.offer.weather')}
        </Notice>
      );
    case 'expired':
      return (
        <Notice kind="caution" action={signInAction}>
          {t('account.offer.expired')}
        </Notice>
      );
    case 'deleted':
      return (
        <Notice
          kind="caution"
          action={{ label: t('profile.settings'), onPress: () => router.push('/settings') }}
        >
          {t('account.offer.deleted')}
        </Notice>
      );
  }
}
