import { useTranslation } from 'react-i18next';

import { AppIdentity } from '@/components/about/AppIdentity';
import { CreditsPanel } from '@/components/about/CreditsPanel';
import { PrivacyPanel } from '@/components/about/PrivacyPanel';
import { Screen } from '@/components/ui/Screen';

export default function AboutRoute() {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.about.title')}>
      <AppIdentity />
      <PrivacyPanel />
      <CreditsPanel />
    </Screen>
  );
}
