import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Loading } from '@/components/ui/Loading';
import { Text } from '@/components/ui/Text';
import { GAP, GUTTER, RADIUS } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useDeviceDate } from '@/hooks/useDeviceDate';
import type { PagedLog } from '@/hooks/useLogbook';
import { themedStyles } from '@/hooks/useTheme';
import type { LocalDate } from '@/types/measures';
import { sum } from '@/utils/maths';

type ListEntry<Item> =
  | { type: 'heading'; date: LocalDate; fishCount: number }
  | { type: 'row'; item: Item; isFirst: boolean; isLast: boolean };

interface DayListProps<Item> {
  log: PagedLog<Item>;
  header: ReactNode;
  emptyState: ReactElement;
  /** If given, each day's heading shows its total. */
  countFish?: (item: Item) => number;
  renderRow: (item: Item) => ReactElement;
}

/** A virtualized, paged list with a heading and a panel for each day. */
export function DayList<Item extends { id: string }>({
  log,
  header,
  emptyState,
  countFish,
  renderRow,
}: DayListProps<Item>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const today = useDeviceDate();
  const entries = log.days?.flatMap(({ date, items }): ListEntry<Item>[] => [
    { type: 'heading', date, fishCount: countFish ? sum(items.map(countFish)) : 0 },
    ...items.map((item, index) => ({
      type: 'row' as const,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ]);

  function renderEntry({ item: entry }: { item: ListEntry<Item> }) {
    if (entry.type === 'row') {
      return (
        <View
          style={[styles.row, entry.isFirst && styles.firstRow, entry.isLast && styles.lastRow]}
        >
          {renderRow(entry.item)}
        </View>
      );
    }
    const isThisYear = entry.date.slice(0, 4) === today.slice(0, 4);
    return (
      <View style={styles.heading}>
        <Text variant="label" tone="soft" role="heading" aria-level={2}>
          {format.day(entry.date, today, isThisYear ? 'medium' : 'full')}
        </Text>
        {entry.fishCount > 0 && (
          <Text variant="caption" tone="soft">
            {t('logbook.fishCount', { count: entry.fishCount })}
          </Text>
        )}
      </View>
    );
  }

  if (entries?.length === 0 && !header) {
    return <ScrollView contentContainerStyle={styles.content}>{emptyState}</ScrollView>;
  }
  return (
    <FlashList
      data={entries ?? []}
      renderItem={renderEntry}
      keyExtractor={(entry) => (entry.type === 'row' ? entry.item.id : entry.date)}
      getItemType={(entry) => entry.type}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={entries ? emptyState : <Loading />}
      onEndReached={log.loadNextPage}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  content: { paddingHorizontal: GUTTER, paddingBottom: 28 },
  header: { gap: GAP },
  heading: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: GAP,
    paddingHorizontal: 2,
    paddingTop: 18,
    paddingBottom: 8,
  },
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.hairline,
    backgroundColor: palette.panel,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  lastRow: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
}));
