import { skipToken, useQuery } from '@tanstack/react-query';

import { tideStationsReplySchema } from '@/domain/api/forecast';
import type { Position } from '@/types/measures';
import { roundTo } from '@/utils/maths';

import { usePhone } from './usePhone';

/** The usable stations near `position`, nearest first. Makes no request without a sign-in. */
export function useTideStations({ lat, lon }: Position) {
  const { api } = usePhone();
  // Rounding to about 100 m saves a request for each further digit that is typed.
  const body = { lat: roundTo(lat, 3), lon: roundTo(lon, 3) };
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['tide-stations', body],
    queryFn: api
      ? ({ signal }) =>
          api.request({
            method: 'POST',
            path: '/tide-stations/near',
            body,
            reply: tideStationsReplySchema,
            signal,
          })
      : skipToken,
    staleTime: Infinity,
    networkMode: 'always',
    retry: false,
  });
  return {
    stations: data?.stations,
    isLoading: isFetching,
    hasFailed: isError && !isFetching,
    retry: refetch,
  };
}
