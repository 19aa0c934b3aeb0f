import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';

/** Rendered as a subtitle, because long titles such as "Schuifdobbermontage" need the full width. */
export function EffortLine({ effort, note }: { effort: string; note?: string }) {
  return (
    <View style={styles.line}>
      <Tag label={effort} />
      {note !== undefined && (
        <Text variant="small" tone="soft">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingVertical: 3,
  },
});
