import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CatchDetail } from '@/components/catches/CatchDetail';
import { LoadingScreen } from '@/components/logbook/LoadingScreen';
import { NotFound } from '@/components/shell/NotFound';
import { useCatch } from '@/hooks/useCatch';

export default function CatchRoute() {
  const { t } = useTranslation();
  const stored = useCatch(useLocalSearchParams<{ id: string }>().id);
  if (stored === undefined) return <LoadingScreen title={t('logbook.detail.title')} />;
  return stored ? <CatchDetail {...stored} /> : <NotFound />;
}
