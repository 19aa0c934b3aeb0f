import { StyleSheet, View } from 'react-native';

import { Prose } from '@/components/guide/Prose';
import { PanelBody } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useGuideText } from '@/hooks/useGuideText';
import type { RetrieveId } from '@/types/guideIds';

/** The legend for a diagram's step numbers. `isCompact` omits the details. */
export function RetrieveSteps({ id, isCompact = false }: { id: RetrieveId; isCompact?: boolean }) {
  const { steps } = useGuideText('retrieve')[id];
  return (
    <PanelBody style={isCompact && styles.compact}>
      {steps.map(({ title, detail }, index) => (
        <View key={title} style={styles.step}>
          <Text variant={isCompact ? 'smallStrong' : 'strong'} tone="accent" style={styles.number}>
            {index + 1}
          </Text>
          {isCompact ? (
            <Text variant="small">{title}</Text>
          ) : (
            <View style={styles.stepText}>
              <Text variant="strong">{title}</Text>
              <Prose>{detail}</Prose>
            </View>
          )}
        </View>
      ))}
    </PanelBody>
  );
}

const styles = StyleSheet.create({
  compact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 16,
    rowGap: 4,
    paddingVertical: 11,
  },
  step: { flexDirection: 'row', gap: 7, maxWidth: '100%' },
  number: { flexShrink: 0, minWidth: 10 },
  stepText: { flex: 1 },
});
