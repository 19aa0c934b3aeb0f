import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { GuideBrowser } from '@/components/guide/browse/GuideBrowser';
import { Screen } from '@/components/ui/Screen';
import { TextLink } from '@/components/ui/TextLink';

export default function GuideRoute() {
  const { t } = useTranslation();
  return (
    <Screen
      tab
      scroll={false}
      title={t('common.tabs.guide')}
      action={
        <TextLink
          label={t('guide.glossary.title')}
          onPress={() => router.push('/guide/glossary')}
        />
      }
    >
      <GuideBrowser />
    </Screen>
  );
}
