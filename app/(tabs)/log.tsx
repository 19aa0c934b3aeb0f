import { router, useLocalSearchParams } from 'expo-router';
import { Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InsightsView } from '@/components/insights/InsightsView';
import { CatchList } from '@/components/logbook/CatchList';
import { LogMenu } from '@/components/logbook/LogMenu';
import { TripList } from '@/components/logbook/TripList';
import { CatchMap } from '@/components/map/CatchMap';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { GAP, GUTTER } from '@/constants/theme';
import { keysOf } from '@/utils/keysOf';

/** Each view fills the space below the segments, and supplies its own scrolling and gutter. */
const VIEWS = {
  trips: TripList,
  catches: CatchList,
  map: CatchMap,
  insights: InsightsView,
};

export default function LogRoute() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ view?: string }>();
  const view = keysOf(VIEWS).find((name) => name === params.view) ?? 'catches';
  const SelectedView = VIEWS[view];
  return (
    <Screen tab scroll={false} title={t('common.tabs.log')} badge={<LogMenu />}>
      <View style={styles.segments}>
        <Segments
          label={t('logbook.views')}
          options={keysOf(VIEWS)}
          labelOf={(name) => t(`logbook.view.${name}`)}
          value={view}
          onChange={(name) => router.setParams({ view: name })}
        />
      </View>
      <Suspense fallback={<Loading />}>
        <SelectedView />
      </Suspense>
    </Screen>
  );
}

const styles = StyleSheet.create({ segments: { paddingHorizontal: GUTTER, paddingBottom: GAP } });
