import type { Region } from 'react-native-maps';

import type { Bounds } from '@/types/map';

export function convertToRegion({ west, south, east, north }: Bounds): Region {
  const longitude = (west + east) / 2;
  return {
    latitude: (south + north) / 2,
    longitude: longitude > 180 ? longitude - 360 : longitude,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function convertToBounds(region: Region): Bounds {
  // Android reports a negative `longitudeDelta` across the antimeridian.
  const widthDegrees = region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0);
  return {
    west: region.longitude - widthDegrees / 2,
    south: Math.max(region.latitude - region.latitudeDelta / 2, -90),
    east: region.longitude + widthDegrees / 2,
    north: Math.min(region.latitude + region.latitudeDelta / 2, 90),
  };
}
