import { REGIONS } from '@/data/regions';
import { selectDefaultRegion } from '@/domain/planning/regions';
import type { Region } from '@/types/region';
import { MODE_OF_WATER } from '@/types/water';

import { getDeviceTimeZone } from './deviceCalendar';
import { useSetting } from './useSettings';
import { useChosenSpot } from './useSpots';

/** Returns the region of the current mode nearest to the chosen spot, or `null` while reading. */
export function useNearestRegion(): Region | null {
  const mode = useSetting('mode');
  const spot = useChosenSpot();
  if (spot === undefined) return null;
  const regions = Object.values(REGIONS).filter(({ water }) => MODE_OF_WATER[water] === mode);
  return selectDefaultRegion(regions, spot, getDeviceTimeZone());
}
