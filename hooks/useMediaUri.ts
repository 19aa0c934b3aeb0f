import { useQuery } from '@tanstack/react-query';

import { loadMediaUri } from '@/services/mediaFiles';
import { isSignedIn } from '@/services/phone';
import { SECOND_MS } from '@/utils/time';

import { usePhone } from './usePhone';

/** A record can arrive before the phone that made it has uploaded its file. */
const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/**
 * Returns the local URI of a media file, downloading it on first use: `undefined` while loading,
 * `null` while it is unavailable.
 */
export function useMediaUri(mediaKey: string | null): string | null | undefined {
  const phone = usePhone();
  const canDownload = isSignedIn(phone) && mediaKey !== null;
  const { data: uri, isFetched } = useQuery({
    queryKey: ['mediaUri', mediaKey, canDownload],
    queryFn: () => (mediaKey ? loadMediaUri(phone, mediaKey) : null),
    networkMode: 'always',
    retry: false,
    refetchOnReconnect: true,
    refetchInterval: ({ state }) => canDownload && !state.data && RETRY_INTERVAL_MS,
  });
  return isFetched ? (uri ?? null) : undefined;
}
