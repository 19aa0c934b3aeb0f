import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Spaces form fields wider than panels, so that a hint stays apart from the next field's label. */
export function FieldStack({ children }: { children: ReactNode }) {
  return <View style={styles.stack}>{children}</View>;
}

const styles = StyleSheet.create({ stack: { gap: 16 } });
