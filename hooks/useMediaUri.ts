import { useQuery } from '@tanstack/react-query';

import { getMediaPath } from '@/services/mediaFiles';

import { usePhone } from './usePhone';

/** Returns the local URI of a media file: `undefined` while loading, `null` if it is unavailable. */
export function useMediaUri(mediaKey: string | null): string | null | undefined {
  const phone = usePhone();
  const { data, isError } = useQuery({
    queryKey: ['mediaUri', mediaKey],
    queryFn: () => (mediaKey ? phone.files.findUri(getMediaPath(phone, mediaKey)) : null),
    networkMode: 'always',
    retry: false,
  });
  return isError ? null : data;
}
