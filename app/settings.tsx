import { useTranslation } from 'react-i18next';

import { AppearancePanel } from '@/components/settings/AppearancePanel';
import { Screen } from '@/components/ui/Screen';

export default function SettingsRoute() {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.settings')}>
      <AppearancePanel />
    </Screen>
  );
}
