import { useWindowDimensions } from 'react-native';

const NARROW_BELOW_PX = 360;

export function useIsNarrow(): boolean {
  return useWindowDimensions().width < NARROW_BELOW_PX;
}
