import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useAccount } from '@/hooks/useAccount';

import { finishOnboarding } from './finishOnboarding';

/** Opens sign-in, and skips onboarding once signed in, since the account has its mode and spots. */
export function ExistingAccountButton() {
  const { t } = useTranslation();
  const { status, canSignIn } = useAccount();
  useFocusEffect(
    useCallback(() => {
      if (status === 'signed-in') finishOnboarding();
    }, [status]),
  );
  if (!canSignIn) return null;
  return (
    <Button
      variant="quiet"
      label={t('onboarding.welcome.hasAccount')}
      onPress={() => router.push('/sign-in')}
    />
  );
}
