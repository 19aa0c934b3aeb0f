import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

export function useColumnCount(): number {
  return useIsLargeText() ? 1 : 2;
}

export function splitIntoRows<Item>(items: readonly Item[], columnCount: number): Item[][] {
  const rowCount = Math.ceil(items.length / columnCount);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** One row of cards of equal width and height. A short row is padded with empty cells. */
export function CardRow({ children }: { children: ReactNode[] }) {
  return (
    <View style={styles.row}>
      {Array.from({ length: useColumnCount() }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {children[columnIndex]}
        </View>
      ))}
    </View>
  );
}

/** Renders all of its cards at once. A long list virtualises `CardRow`s instead. */
export function CardGrid({ children }: { children: ReactNode }) {
  return splitIntoRows(Children.toArray(children), useColumnCount()).map((cards, rowIndex) => (
    <CardRow key={rowIndex}>{cards}</CardRow>
  ));
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: GAP }, cell: { flex: 1 } });
