import { skipToken, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { preparePhoto } from '@/services/photo/preparePhoto';
import type { CatchFormPatch } from '@/store/catchFormStore';
import type { PickedPhoto } from '@/types/photos';

import { LOCAL_QUERY_OPTIONS } from './localQueryOptions';
import { fillCatchForm } from './useCatchFormPatch';
import { useMediaUri } from './useMediaUri';
import { usePhone } from './usePhone';
import { useSharedFile } from './useSharedFile';

export type PhotoInput = ReturnType<typeof usePhotoInput>;

/** The photo of a photo screen: the one picked on it, or else the shared or stored one of its route. */
export function usePhotoInput() {
  const phone = usePhone();
  const { photoKey = null } = useLocalSearchParams<{ photoKey?: string }>();
  const storedUri = useMediaUri(photoKey);
  const sharedFile = useSharedFile();
  const [source, setSource] = useState<PickedPhoto | 'route' | null>('route');

  const isFromRoute = source === 'route';
  const storedKey = isFromRoute ? photoKey : null;
  const newPhoto = isFromRoute ? sharedFile && { uri: sharedFile.uri, exif: null } : source;
  const uri = storedKey ? storedUri : newPhoto?.uri;
  const prepared = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['uprightPhoto', uri],
    queryFn: uri ? () => preparePhoto(phone, uri) : skipToken,
    gcTime: 0,
  });

  return {
    photo: prepared.data,
    /** The media key of the photo, if it came from the catch form. */
    storedKey,
    isLoading: prepared.isLoading || (storedKey !== null && storedUri === undefined),
    isUnreadable: prepared.isError,
    pickPhoto: (photo: PickedPhoto) => setSource(photo),
    clearPhoto: () => setSource(null),
    sendToCatchForm: (patch: CatchFormPatch) =>
      fillCatchForm({ ...patch, photo: newPhoto ?? undefined }),
  };
}
