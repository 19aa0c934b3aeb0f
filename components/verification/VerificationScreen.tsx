import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AnalysisFilters } from '@/components/insights/AnalysisFilters';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { EMPTY_FILTER } from '@/domain/log/logFilter';
import { useVerification, type FilterSelection } from '@/hooks/useInsights';

import { BandResultsPanel } from './BandResultsPanel';
import { LatestTripsPanel } from './LatestTripsPanel';
import { VerdictPanel } from './VerdictPanel';

export function VerificationScreen() {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<FilterSelection>(EMPTY_FILTER);
  const { result: verification, isUpdating } = useVerification(selection);
  return (
    <Screen title={t('insights.verification.title')}>
      <AnalysisFilters
        kind="trips"
        selection={selection}
        isUpdating={isUpdating}
        onChange={setSelection}
      />
      {verification ? (
        <>
          <VerdictPanel verification={verification} />
          <BandResultsPanel byBand={verification.byBand} />
          {verification.latestTrips.length > 0 && (
            <LatestTripsPanel trips={verification.latestTrips} />
          )}
          <Text variant="small" tone="soft">
            {t('insights.verification.note')}
            {verification.unscoredTripCount > 0 &&
              ` ${t('insights.verification.unscored', { count: verification.unscoredTripCount })}`}
          </Text>
        </>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
