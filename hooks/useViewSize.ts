import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { PixelSize } from '@/types/photos';

/** Returns a view's last non-empty size, `null` until layout, and the `onLayout` handler for it. */
export function useViewSize(): [PixelSize | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<PixelSize | null>(null);
  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }
  return [size, handleLayout];
}
