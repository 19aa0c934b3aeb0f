import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePalette } from '@/hooks/useTheme';

export function Loading() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={usePalette().accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: 40 } });
