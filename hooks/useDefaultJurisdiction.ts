import { useLocalSearchParams } from 'expo-router';

import { JURISDICTION_IDS, type JurisdictionId } from '@/types/jurisdiction';

import { useJurisdiction } from './useJurisdiction';
import { useChosenSpot } from './useSpots';

/**
 * Returns the route's `jurisdictionId` parameter, or else the jurisdiction of the chosen spot:
 * `undefined` while loading, and `null` if there is none.
 */
export function useDefaultJurisdiction(): JurisdictionId | null | undefined {
  const params = useLocalSearchParams<{ jurisdictionId?: string }>();
  const routeJurisdictionId = JURISDICTION_IDS.find((id) => id === params.jurisdictionId);
  const spot = useChosenSpot();
  const spotJurisdictionId = useJurisdiction(routeJurisdictionId ? null : spot);
  return routeJurisdictionId ?? spotJurisdictionId;
}
