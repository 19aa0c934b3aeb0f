import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardRow, splitIntoRows, useColumnCount } from '@/components/lures/CardGrid';
import { Loading } from '@/components/ui/Loading';
import { Text } from '@/components/ui/Text';
import { GAP, GUTTER } from '@/constants/theme';
import { listRefs } from '@/data/guide/entries';
import { SPECIES } from '@/data/species';
import { groupByNearness } from '@/domain/bite/groupByNearness';
import { useSetting } from '@/hooks/useSettings';
import { useChosenSpot } from '@/hooks/useSpots';
import type { GuideRef } from '@/types/guideIds';

import { EntryCard } from './EntryCard';
import { EMPTY_FILTER, filterEntries, type GuideFilter } from './filterEntries';
import { GuideFilters, NoFilterMatches } from './GuideFilters';

interface EntryBrowserProps {
  kind: 'fish' | 'rig' | 'bait' | 'prey' | 'insect';
  filter: GuideFilter;
  onFilterChange: (filter: GuideFilter) => void;
}

interface Section {
  title?: string;
  entries: GuideRef[];
}

/** A full-screen grid of one kind of entry. Rigs are followed by the knots. */
export function EntryBrowser({ kind, filter, onFilterChange }: EntryBrowserProps) {
  const { t } = useTranslation();
  const columnCount = useColumnCount();
  const mode = useSetting('mode');
  const spot = useChosenSpot();
  if (spot === undefined) return <Loading />;

  function listSections(): Section[] {
    if (kind === 'fish') {
      return groupByNearness(Object.values(SPECIES), spot ?? mode).map(({ group, species }) => ({
        title: t(`species.group.${group}`),
        entries: species.map(({ id }) => ({ kind, id })),
      }));
    }
    if (kind !== 'rig') return [{ entries: listRefs(kind) }];
    return [
      { title: t('guide.kinds.rig'), entries: listRefs('rig') },
      { title: t('guide.kinds.knot'), entries: listRefs('knot') },
    ];
  }

  const rows = listSections().flatMap(({ title, entries }) =>
    splitIntoRows(filterEntries(entries, filter), columnCount).map(
      (rowEntries, rowIndex): Section => ({
        title: rowIndex === 0 ? title : undefined,
        entries: rowEntries,
      }),
    ),
  );

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={({ entries }) => entries.map(({ id }) => id).join()}
      ListHeaderComponent={
        <View style={styles.filters}>
          <GuideFilters value={filter} onChange={onFilterChange} />
        </View>
      }
      ListEmptyComponent={<NoFilterMatches onClear={() => onFilterChange(EMPTY_FILTER)} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

function renderRow({ item: { title, entries } }: { item: Section }) {
  return (
    <View style={styles.row}>
      {title !== undefined && (
        <Text variant="label" tone="soft" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
      )}
      <CardRow>
        {entries.map((entry) => (
          <EntryCard key={entry.id} entry={entry} />
        ))}
      </CardRow>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: 28 },
  filters: { paddingTop: 4, paddingBottom: GAP },
  row: { gap: GAP, paddingBottom: GAP },
  title: { paddingTop: 6 },
});
