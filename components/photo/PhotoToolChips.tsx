import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';

/** Opens photo ID and photo measure from the catch form, on its photo if `photoKey` is set. */
export function PhotoToolChips({ photoKey }: { photoKey: string | null }) {
  const { t } = useTranslation();
  const params = photoKey ? { photoKey } : {};
  return (
    <>
      <Chip
        icon="image-search-outline"
        label={t('photo.identify.open')}
        onPress={() => router.push({ pathname: '/photo/identify', params })}
      />
      <Chip
        icon="ruler"
        label={t('photo.measure.open')}
        onPress={() => router.push({ pathname: '/photo/measure', params })}
      />
    </>
  );
}
