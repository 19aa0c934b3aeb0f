import { StyleSheet, View } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import type { PdfViewerProps } from '@/types/pdf';

/** Uses the system's own renderer, PDFKit on iOS and PdfRenderer on Android, so it works offline. */
export function PdfViewer({ uri, title, onError }: PdfViewerProps) {
  return (
    <View aria-label={title} style={styles.container}>
      <PdfRendererView source={uri} distanceBetweenPages={8} onError={onError} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
