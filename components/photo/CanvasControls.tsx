import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GAP, GUTTER } from '@/constants/theme';

interface CanvasControlsProps {
  /** Reserves room, so that the photo does not shift under the finger as the content changes. */
  minHeight?: number;
  children: ReactNode;
}

/** The area under a `PhotoCanvas`. It scrolls when large text leaves it too little room. */
export function CanvasControls({ minHeight, children }: CanvasControlsProps) {
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      style={styles.controls}
      contentContainerStyle={[styles.content, { minHeight }]}
    >
      {children}
    </ScrollView>
  );
}

export function ControlRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  controls: { flexGrow: 0, flexShrink: 1 },
  content: { gap: 6, paddingHorizontal: GUTTER, paddingVertical: GAP },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 6,
  },
});
