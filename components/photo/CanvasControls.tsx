import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GAP, GUTTER } from '@/constants/theme';

interface CanvasControlsProps {
  /** A fixed height keeps the photo from shifting under the finger when the content changes. */
  height?: number;
  children: ReactNode;
}

/** The area under a `PhotoCanvas`. It scrolls when large text leaves it too little room. */
export function CanvasControls({ height, children }: CanvasControlsProps) {
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      style={[styles.controls, { height }]}
      contentContainerStyle={styles.content}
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
