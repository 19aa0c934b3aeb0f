import { useMemo, useState } from 'react';

import { isNearInTime, type CatchContext } from '@/domain/log/catchDraft';
import { createPositionPlace, NO_PLACE } from '@/domain/log/catchPlace';
import type { PhotoMetadata } from '@/domain/log/photoMetadata';
import { readPhotoMetadata } from '@/services/log/readPhotoMetadata';
import { savePhoto } from '@/services/mediaFiles';
import type { PickedPhoto } from '@/types/photos';

import type { CatchFormApi } from './useCatchForm';
import { usePhone } from './usePhone';
import { useSpots } from './useSpots';

const AS_EDIT = { shouldDirty: true };

/** Attaches a photo to the form, and offers its time and position unless it matches the catch's time. */
export function useCatchPhoto(
  { getValues, setValue }: CatchFormApi,
  context: CatchContext,
  isLive: boolean,
) {
  const phone = usePhone();
  const spots = useSpots();
  const [offer, setOffer] = useState<PhotoMetadata | null>(null);

  return useMemo(() => {
    async function attachPhoto(photo: PickedPhoto): Promise<void> {
      const metadata = await readPhotoMetadata(phone.files, photo, context.timeZone);
      setValue('photoKey', await savePhoto(phone, photo.uri), AS_EDIT);
      const matchesCatchTime = metadata.takenAt !== null && isNearInTime(metadata.takenAt, context);
      // An older photo may be from anywhere, so the default place no longer applies.
      const isDefaultPlaceInvalid = isLive && !matchesCatchTime && !getValues('place');
      if (isDefaultPlaceInvalid) setValue('place', NO_PLACE, AS_EDIT);
      setOffer(matchesCatchTime && !metadata.position ? null : metadata);
    }

    function acceptOffer(): void {
      if (offer?.takenAt) setValue('wallTime', offer.takenAt, AS_EDIT);
      if (offer?.position) {
        setValue('place', createPositionPlace(offer.position, spots ?? []), AS_EDIT);
      }
      setOffer(null);
    }

    function removePhoto(): void {
      setValue('photoKey', null, AS_EDIT);
      setOffer(null);
    }

    return { offer, attachPhoto, acceptOffer, removePhoto };
  }, [phone, spots, offer, context, isLive, getValues, setValue]);
}

export type CatchPhotoApi = ReturnType<typeof useCatchPhoto>;
