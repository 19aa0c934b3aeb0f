import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PICTURES } from '@/assets/guide/fish';
import { Plate } from '@/components/guide/Plate';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { GUTTER, PANEL_PADDING } from '@/constants/theme';
import { SPECIES } from '@/data/species';
import { groupByNearness } from '@/domain/bite/groupByNearness';
import type { Place } from '@/domain/water/waterTemperature';
import { useFormat } from '@/hooks/useFormat';
import { useSetting } from '@/hooks/useSettings';
import type { FishId } from '@/types/guideIds';
import type { Species } from '@/types/species';
import { nameSearch } from '@/utils/nameSearch';

const ALL = Object.values(SPECIES);
const search = nameSearch(ALL, (fish) => [
  ...Object.values(fish.names),
  ...fish.scientificNames,
  ...fish.aliases,
]);

interface SpeciesListProps {
  /** Fish that have a forecast here come first. */
  place?: Place | null;
  chosen: readonly FishId[];
  role?: 'radio' | 'checkbox';
  onChoose: (id: FishId) => void;
  /** Shown under the matches for what was typed. */
  otherwise?: (typed: string) => ReactElement;
}

/** Every fish, searchable, for a tall sheet or a screen of its own. */
export function SpeciesList({ place, chosen, role, onChoose, otherwise }: SpeciesListProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const mode = useSetting('mode');
  const [query, setQuery] = useState('');
  const typed = query.trim();
  const grouped = useMemo(
    () => groupByNearness(ALL, place ?? mode).flatMap(({ group, species }) => [group, ...species]),
    [place, mode],
  );

  const row = (fish: Species) => (
    <ChoiceRow
      role={role}
      leading={<Plate picture={PICTURES[fish.id]} width={92} />}
      title={format.name(fish)}
      detail={fish.scientificNames[0]}
      chosen={chosen.includes(fish.id)}
      onPress={() => onChoose(fish.id)}
    />
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('species.search')} value={query} onChange={setQuery} />
      </View>
      <FlashList
        data={typed === '' ? grouped : search(typed)}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Text variant="label" tone="soft" style={styles.group}>
              {t(`species.group.${item}`)}
            </Text>
          ) : (
            row(item)
          )
        }
        ListEmptyComponent={
          otherwise ? null : (
            <EmptyState
              icon="magnify"
              title={t('species.noMatch.title')}
              message={t('species.noMatch.message')}
            />
          )
        }
        ListFooterComponent={typed === '' ? null : otherwise?.(typed)}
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
  group: { paddingHorizontal: PANEL_PADDING, paddingTop: 14, paddingBottom: 4 },
});
