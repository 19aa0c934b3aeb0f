import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { GuideBrowser } from '@/components/guide/browse/GuideBrowser';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TextLink } from '@/components/ui/TextLink';

export default function GuideRoute() {
  const { t } = useTranslation();
  return (
    <Screen
      tab
      scroll={false}
      title={t('common.tabs.guide')}
      badge={
        <TextLink
          label={t('guide.glossary.title')}
          onPress={() => router.push('/guide/glossary')}
        />
      }
      action={
        <IconButton
          icon="image-search-outline"
          tone="accent"
          label={t('photo.identify.title')}
          onPress={() => router.push('/photo/identify')}
        />
      }
    >
      <GuideBrowser />
    </Screen>
  );
}
