import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GUTTER, TOUCH } from '@/constants/theme';

/** One line of chips that scrolls horizontally, from screen edge to screen edge. */
export function ChipStrip({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative margins cancel the screen's gutter and the padding of the chips' touch targets.
  strip: { flexGrow: 0, marginHorizontal: -GUTTER, marginVertical: -4 },
  chips: { minHeight: TOUCH, alignItems: 'center', gap: 8, paddingHorizontal: GUTTER },
});
