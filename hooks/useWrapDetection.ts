import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { useFormat } from './useFormat';

/**
 * Detects that a `flexWrap` row has wrapped. Pass `onItemLayout` to each item. `isWrapped` then
 * holds until the language, width or font scale changes, so the caller may widen the items.
 */
export function useWrapDetection() {
  const { width, fontScale } = useWindowDimensions();
  const layoutKey = `${useFormat().language} ${width} ${fontScale}`;
  const [wrappedLayoutKey, setWrappedLayoutKey] = useState<string>();

  function onItemLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.y > layout.height / 2) setWrappedLayoutKey(layoutKey);
  }

  return { isWrapped: wrappedLayoutKey === layoutKey, onItemLayout };
}
