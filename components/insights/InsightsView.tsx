import { router } from 'expo-router';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { PICTURES } from '@/assets/guide/fish';
import { Plate } from '@/components/guide/Plate';
import { NoMatches } from '@/components/logbook/LogFilters';
import { SessionButton } from '@/components/session/SessionButton';
import { WhenIdle } from '@/components/shell/WhenIdle';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { Text } from '@/components/ui/Text';
import { GAP, GUTTER } from '@/constants/theme';
import { EMPTY_FILTER, isFilterActive } from '@/domain/log/logFilter';
import { useInsights, type FilterSelection, type Insights } from '@/hooks/useInsights';

import { AnalysisFilters } from './AnalysisFilters';
import { DepthPanel } from './DepthPanel';
import { DialPanel } from './DialPanel';
import { LeadFindingPanel, OtherFindingsPanel } from './FindingPanels';
import { LuckyLurePanel } from './LuckyLurePanel';
import { ModelPanel } from './ModelPanel';

export function InsightsView() {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<FilterSelection>(EMPTY_FILTER);
  const { result: insights, isUpdating } = useInsights(selection);
  if (!insights) return <Loading />;

  const isLogEmpty =
    insights.isEmpty && !isUpdating && !isFilterActive({ ...EMPTY_FILTER, ...selection });
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      {isLogEmpty ? (
        <EmptyState
          icon="chart-line"
          illustration={<Plate large picture={PICTURES.zander} />}
          title={t('insights.empty.title')}
          message={t('insights.empty.message')}
        >
          <SessionButton />
          <Button
            variant="outlined"
            icon="plus"
            label={t('insights.empty.addTrip')}
            onPress={() => router.push('/trip/new')}
          />
        </EmptyState>
      ) : (
        <>
          <AnalysisFilters
            kind="catches"
            selection={selection}
            isUpdating={isUpdating}
            onChange={setSelection}
          />
          {insights.isEmpty ? (
            <NoMatches onClear={() => setSelection(EMPTY_FILTER)} />
          ) : (
            <InsightPanels insights={insights} />
          )}
          {selection.speciesId && (
            <Text variant="small" tone="soft">
              {t('insights.findings.speciesTrips')}
            </Text>
          )}
        </>
      )}
    </ScrollView>
  );
}

const InsightPanels = memo(function InsightPanels({ insights }: { insights: Insights }) {
  return (
    <>
      <LeadFindingPanel insights={insights} />
      {insights.hasCatches && <DialPanel readings={insights.readings} />}
      <WhenIdle>
        <DepthPanel speciesId={insights.featuredSpeciesId} profiles={insights.depthProfiles} />
        <LuckyLurePanel result={insights.luckyLure} />
        <OtherFindingsPanel insights={insights} />
        <ModelPanel insights={insights} />
      </WhenIdle>
    </>
  );
});

const styles = StyleSheet.create({
  content: { gap: GAP, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 28 },
});
