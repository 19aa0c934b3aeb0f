import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PICTURES } from '@/assets/guide/fish';
import { Plate } from '@/components/guide/Plate';
import { LanguageRow, UnitsRow } from '@/components/settings/SettingRows';
import { Button } from '@/components/ui/Button';
import { Logo } from '@/components/ui/Logo';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

import { ExistingAccountButton } from './ExistingAccountButton';

export function Welcome() {
  const { t } = useTranslation();
  const startButton = (
    <Button label={t('onboarding.welcome.start')} onPress={() => router.push('/onboarding/mode')} />
  );
  return (
    <Screen tab title={t('common.appName')} action={<Logo size={44} />} footer={startButton}>
      <View style={styles.introduction}>
        <Plate large picture={PICTURES.perch} style={styles.plate} />
        <Text variant="display">{t('onboarding.welcome.headline')}</Text>
        <Text tone="soft">{t('onboarding.welcome.message')}</Text>
      </View>
      <Panel>
        <LanguageRow />
        <UnitsRow />
      </Panel>
      <Text variant="small" tone="soft" align="center">
        {t('onboarding.welcome.noGuarantee')}
      </Text>
      <ExistingAccountButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center', gap: 10, paddingBottom: 16 },
  plate: { marginBottom: 14, paddingVertical: 20 },
});
