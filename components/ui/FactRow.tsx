import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP, PANEL_PADDING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface FactRowProps {
  label: string;
  value: ReactNode;
  note?: ReactNode;
  onPress?: () => unknown;
}

/** Small capitals beside a value, as in "ROD  2.4–2.7 m". Without room, the value moves below. */
export function FactRow({ label, value, note, onPress }: FactRowProps) {
  const isLargeText = useIsLargeText();
  const fact = (
    <View style={styles.fact}>
      <Text variant="label" tone="soft" style={styles.label}>
        {label}
      </Text>
      <View style={isLargeText ? styles.stackedValue : styles.value}>
        {typeof value === 'string' ? <Text>{value}</Text> : value}
        {typeof note === 'string' ? (
          <Text variant="small" tone="soft">
            {note}
          </Text>
        ) : (
          note
        )}
      </View>
    </View>
  );
  if (!onPress) return <View style={styles.row}>{fact}</View>;
  return (
    <Tappable onPress={onPress} style={styles.row}>
      {fact}
      <Icon name="chevron-right" size={20} tone="soft" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: PANEL_PADDING,
    paddingVertical: 10,
  },
  fact: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP },
  label: { minWidth: 84, paddingVertical: 3 },
  value: { flexGrow: 1, flexBasis: 180 },
  stackedValue: { width: '100%' },
});
