import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AccountPanel } from '@/components/account/AccountPanel';
import { AppearancePanel } from '@/components/settings/AppearancePanel';
import { NotificationsPanel } from '@/components/settings/NotificationsPanel';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';

export default function SettingsRoute() {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.settings')}>
      <AppearancePanel />
      <NotificationsPanel />
      <AccountPanel />
      <Panel>
        <Row
          icon="information-outline"
          title={t('account.about.title')}
          detail={t('account.about.detail')}
          onPress={() => router.push('/about')}
        />
      </Panel>
    </Screen>
  );
}
