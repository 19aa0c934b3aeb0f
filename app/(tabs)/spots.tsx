import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpotComparison } from '@/components/spots/SpotComparison';
import { SpotRanking } from '@/components/spots/SpotRanking';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { GUTTER } from '@/constants/theme';
import { useSpots } from '@/hooks/useSpots';

const VIEWS = ['today', 'compare'] as const;

const addSpot = () => router.push('/spot/new');

export default function SpotsRoute() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ view?: string }>();
  const view = VIEWS.find((name) => name === params.view) ?? 'today';
  const spots = useSpots();

  if (spots?.length === 0) {
    return (
      <Screen tab title={t('common.tabs.spots')}>
        <EmptyState
          icon="map-marker-plus-outline"
          title={t('spots.empty.title')}
          message={t('spots.empty.message')}
        >
          <Button icon="plus" label={t('spots.add')} onPress={addSpot} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      tab
      scroll={false}
      title={t('common.tabs.spots')}
      action={<IconButton filled icon="plus" label={t('spots.add')} onPress={addSpot} />}
    >
      <View style={styles.segments}>
        <Segments
          label={t('spots.views.label')}
          options={VIEWS}
          labelOf={(name) => t(`spots.views.${name}`)}
          value={view}
          onChange={(name) => router.setParams({ view: name })}
        />
      </View>
      {!spots && <Loading />}
      {spots && view === 'today' && <SpotRanking spots={spots} />}
      {spots && view === 'compare' && <SpotComparison spots={spots} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ segments: { paddingHorizontal: GUTTER } });
