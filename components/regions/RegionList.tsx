import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { GUTTER, PANEL_PADDING } from '@/constants/theme';
import { REGIONS } from '@/data/regions';
import { useFormat } from '@/hooks/useFormat';
import { useNearestRegion } from '@/hooks/useNearestRegion';
import type { Region, RegionId } from '@/types/region';
import { MODE_OF_WATER } from '@/types/water';
import { dotted } from '@/utils/dotted';
import { nameSearch } from '@/utils/nameSearch';

const ALL_REGIONS: Region[] = Object.values(REGIONS);
const MODE_ICONS = { freshwater: 'water-outline', marine: 'waves' } as const;

interface RegionListProps {
  selectedId: RegionId | null;
  onSelect: (regionId: RegionId) => void;
}

/** Every region, searchable by name or country, with the angler's own country first. */
export function RegionList({ selectedId, onSelect }: RegionListProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const searchRegions = useMemo(
    () =>
      nameSearch(ALL_REGIONS, ({ names, jurisdictionId }) => [
        ...Object.values(names),
        t(`planning.jurisdiction.${jurisdictionId}.name`),
      ]),
    [t],
  );
  const localJurisdictionId = useNearestRegion()?.jurisdictionId;
  const isLocal = (region: Region) => region.jurisdictionId === localJurisdictionId;
  const regions =
    query.trim() === ''
      ? [...ALL_REGIONS.filter(isLocal), ...ALL_REGIONS.filter((region) => !isLocal(region))]
      : searchRegions(query);

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('planning.regions.search')} value={query} onChange={setQuery} />
      </View>
      <FlashList
        data={regions}
        keyExtractor={({ id }) => id}
        renderItem={({ item: region }) => (
          <ChoiceRow
            icon={MODE_ICONS[MODE_OF_WATER[region.water]]}
            title={format.name(region)}
            detail={dotted(
              t(`planning.jurisdiction.${region.jurisdictionId}.name`),
              t(`common.water.${region.water}`),
            )}
            chosen={region.id === selectedId}
            onPress={() => onSelect(region.id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('planning.regions.noMatch.title')}
            message={t('planning.regions.noMatch.message')}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: 6 },
  list: { paddingHorizontal: GUTTER - PANEL_PADDING, paddingBottom: GUTTER },
});
