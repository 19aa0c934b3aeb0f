import { skipToken, useQuery } from '@tanstack/react-query';

import { findJurisdiction } from '@/services/findJurisdiction';
import type { JurisdictionId } from '@/types/jurisdiction';
import type { Position } from '@/types/measures';

import { LOCAL_QUERY_OPTIONS } from './localQueryOptions';

/** Returns `undefined` while loading, and `null` if `position` is `null` or in no jurisdiction. */
export function useJurisdiction(
  position: Position | null | undefined,
): JurisdictionId | null | undefined {
  const { data, isError } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['jurisdiction', position?.lat, position?.lon],
    queryFn: position ? () => findJurisdiction(position) : skipToken,
  });
  return position === null || isError ? null : data;
}
