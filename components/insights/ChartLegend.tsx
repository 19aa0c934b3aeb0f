import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';

export function ChartLegend({
  items,
}: {
  items: { label: string; swatch: StyleProp<ViewStyle> }[];
}) {
  return (
    <View aria-hidden style={styles.legend}>
      {items.map(({ label, swatch }) => (
        <View key={label} style={styles.item}>
          <View style={swatch} />
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 4 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
});
