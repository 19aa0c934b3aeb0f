import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { GAP } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface LogRowProps {
  thumbnail: ReactNode;
  title: string;
  /** Shown beside the title, or below it if both do not fit. */
  result: ReactNode;
  detail: string;
  badge?: ReactNode;
  onPress: () => void;
  onPressIn?: () => void;
}

export function LogRow({
  thumbnail,
  title,
  result,
  detail,
  badge,
  onPress,
  onPressIn,
}: LogRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <Tappable onPress={onPress} onPressIn={onPressIn} style={styles.row}>
      {!isLargeText && thumbnail}
      <View style={styles.content}>
        <View style={styles.line}>
          <Text variant="strong">{title}</Text>
          {result}
        </View>
        <Text variant="small" tone="soft">
          {detail}
        </Text>
        {badge && <View style={styles.badges}>{badge}</View>}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: GAP, paddingRight: 12 },
  content: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, paddingTop: 2 },
});
