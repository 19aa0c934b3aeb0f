import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { GAP } from '@/constants/theme';

interface LabelledMeterProps extends ComponentProps<typeof Meter> {
  label: ReactNode;
  value?: string;
}

export function LabelledMeter({ label, value, ...meter }: LabelledMeterProps) {
  return (
    <View accessible style={styles.block}>
      <View style={styles.labels}>
        {typeof label === 'string' ? <Text variant="smallStrong">{label}</Text> : label}
        {value !== undefined && (
          <Text variant="small" tone="soft">
            {value}
          </Text>
        )}
      </View>
      <Meter {...meter} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 4 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
});
