import { useQueryClient } from '@tanstack/react-query';
import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePhone } from '@/hooks/usePhone';
import { themedStyles } from '@/hooks/useTheme';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { crashes } = usePhone();
  const queryClient = useQueryClient();
  useEffect(() => crashes.record(error), [crashes, error]);

  function retryScreen() {
    // A failed query would throw its cached error again, without repeating the read.
    queryClient.removeQueries({ predicate: ({ state }) => state.status === 'error' });
    return retry();
  }

  async function recoverAtHome() {
    await retryScreen();
    router.replace('/');
  }

  return (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.crashed.title')}
        message={t('common.crashed.message')}
      >
        <Button label={t('common.tryAgain')} onPress={retryScreen} />
        <Button label={t('common.notFound.home')} variant="outlined" onPress={recoverAtHome} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: {
    flexGrow: 1,
    paddingVertical: 48,
    justifyContent: 'center',
    backgroundColor: palette.page,
  },
}));
