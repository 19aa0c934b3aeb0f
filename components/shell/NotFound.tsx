import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function NotFound() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.notFound.title')}>
      <EmptyState
        icon="waves"
        title={t('common.notFound.heading')}
        message={t('common.notFound.message')}
      >
        <Button label={t('common.notFound.home')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
