import { useQuery } from '@tanstack/react-query';

import type { OfflineArea } from '@/domain/map/offlineArea';
import { listOfflineAreas } from '@/services/map/offlineAreas';

import { FILE_QUERY_OPTIONS } from './useOverviewTiles';
import { usePhone } from './usePhone';

export const OFFLINE_AREAS_QUERY_KEY = ['offline-areas'];

export function useOfflineAreas(): OfflineArea[] {
  const phone = usePhone();
  const { data: areas = [] } = useQuery({
    ...FILE_QUERY_OPTIONS,
    queryKey: OFFLINE_AREAS_QUERY_KEY,
    queryFn: () => listOfflineAreas(phone),
  });
  return areas;
}
