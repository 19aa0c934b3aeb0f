import { useWindowDimensions } from 'react-native';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.35;

/** Whether the system's text size is so large that columns of text must stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
}
