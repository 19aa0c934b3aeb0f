import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

export function RankingUpgrade() {
  const { t } = useTranslation();
  return (
    <Notice
      icon="podium"
      action={{ label: t('spots.ranking.seePro'), onPress: () => router.push('/pro') }}
    >
      {t('spots.ranking.upgrade')}
    </Notice>
  );
}
