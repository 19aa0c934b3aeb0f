import { useQuery } from '@tanstack/react-query';

import type { OfflineArea } from '@/domain/map/offlineArea';
import { listOfflineAreas } from '@/services/map/offlineAreas';

import { LOCAL_QUERY_OPTIONS } from './localQueryOptions';
import { usePhone } from './usePhone';

export const OFFLINE_AREAS_QUERY_KEY = ['offline-areas'];

export function useOfflineAreas(): OfflineArea[] {
  const phone = usePhone();
  const { data: areas = [] } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: OFFLINE_AREAS_QUERY_KEY,
    queryFn: () => listOfflineAreas(phone),
  });
  return areas;
}
