import { getLocales } from 'expo-localization';

import type { CameraTarget } from '@/hooks/useMapCamera';

const NORTH_SEA: CameraTarget = { center: { lat: 55.5, lon: 7 }, zoom: 3.5 };
const NORTH_AMERICA: CameraTarget = { center: { lat: 42, lon: -95 }, zoom: 2.5 };

/** Where a map opens when the user has no position to show. */
export function getDefaultCameraTarget(): CameraTarget {
  const { regionCode } = getLocales()[0];
  return regionCode === 'US' || regionCode === 'CA' ? NORTH_AMERICA : NORTH_SEA;
}
