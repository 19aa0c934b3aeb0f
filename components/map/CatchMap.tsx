import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { DateAndSpeciesFilters } from '@/components/logbook/DateAndSpeciesFilters';
import { ChipRow } from '@/components/ui/Chip';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { GAP, GUTTER } from '@/constants/theme';
import { useCatchMap, type MapFilter } from '@/hooks/useCatchMap';

import { CatchMapView } from './CatchMapView';

/** The Map view of the Log tab. */
export function CatchMap() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<MapFilter>({ period: null, speciesId: null });
  const data = useCatchMap(filter);
  if (!data) return <Loading />;

  const isFiltered = filter.period !== null || filter.speciesId !== null;
  const filters = (
    <ChipRow>
      <DateAndSpeciesFilters kind="catches" filter={filter} onChange={setFilter} />
    </ChipRow>
  );
  return (
    // It scrolls only when large text leaves the map less than its minimum height.
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <CatchMapView data={data} filters={filters} />
      {data.pins.length === 0 && data.unplacedCount === 0 && (
        <Notice icon="fish">
          {t(isFiltered ? 'map.catches.noneMatch' : 'map.catches.noneYet')}
        </Notice>
      )}
      {data.unplacedCount > 0 && (
        <Notice icon="map-marker-off-outline">
          {t('map.catches.noPlace', { count: data.unplacedCount })}
        </Notice>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GAP, paddingHorizontal: GUTTER, paddingBottom: 20 },
});
