import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GAP, GUTTER } from '@/constants/theme';

import { Loading } from './Loading';
import { Panel } from './Panel';

interface PanelListProps<Item> {
  /** `undefined` while loading. */
  items: readonly Item[] | undefined;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
}

/** A list with one panel for each item. It fills a `Screen` that has `scroll` turned off. */
export function PanelList<Item extends { id: string }>({
  items,
  renderItem,
  emptyState,
}: PanelListProps<Item>) {
  if (!items) return <Loading />;
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <Panel style={styles.panel}>{renderItem(item)}</Panel>}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER },
  panel: { marginBottom: GAP },
});
