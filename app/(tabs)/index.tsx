import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';

export default function HomeRoute() {
  const { t } = useTranslation();
  return <Screen tab title={t('common.appName')} />;
}
