import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { Panel } from '@/components/ui/Panel';
import { useIsFirstSync } from '@/hooks/useIsFirstSync';
import { useSetting } from '@/hooks/useSettings';

export function NoSpot() {
  const { t } = useTranslation();
  const mode = useSetting('mode');
  const isFirstSync = useIsFirstSync();
  if (isFirstSync) return <Loading />;
  return (
    <Panel>
      <EmptyState
        icon="map-marker-outline"
        title={t(`forecast.noSpot.${mode}`)}
        message={t('forecast.noSpot.message')}
      >
        <Button
          icon="plus"
          label={t('forecast.noSpot.add')}
          onPress={() => router.push('/spot/new')}
        />
      </EmptyState>
    </Panel>
  );
}
