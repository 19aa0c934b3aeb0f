import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';

export function AppIdentity() {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Logo size={88} />
      <Text variant="wordmark">{t('common.appName')}</Text>
      <Text variant="small" tone="soft" selectable>
        {t('account.about.version', { version: Constants.expoConfig?.version })}
      </Text>
      <Text variant="small" tone="soft" align="center">
        {t('onboarding.welcome.noGuarantee')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 4, paddingBottom: 12 },
});
