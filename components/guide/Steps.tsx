import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { GAP, PANEL_PADDING } from '@/constants/theme';

import { Prose } from './Prose';

/** A panel of numbered steps. */
export function Steps({ label, steps }: { label: string; steps: readonly string[] }) {
  return (
    <Panel label={label}>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <Text variant="strong" tone="accent" style={styles.number}>
            {index + 1}
          </Text>
          <Prose>{step}</Prose>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: GAP, paddingHorizontal: PANEL_PADDING, paddingVertical: 10 },
  number: { flexShrink: 0, minWidth: 12, lineHeight: 22 },
});
