import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePhone } from '@/hooks/usePhone';
import { themedStyles } from '@/hooks/useTheme';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { crashes } = usePhone();
  useEffect(() => crashes.record(error), [crashes, error]);
  return (
    <View style={styles.page}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.crashed.title')}
        message={t('common.crashed.message')}
      >
        <Button label={t('common.tryAgain')} onPress={retry} />
      </EmptyState>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: palette.page },
}));
