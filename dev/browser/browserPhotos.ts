import { photos } from '@/native/photos';
import type { Photos } from '@/types/photos';

let isGranted = true;

export function setPhotoPermission(permission: 'granted' | 'denied'): void {
  isGranted = permission === 'granted';
}

/** Adds a simulated permission, since a browser's file input never denies one. */
export const browserPhotos: Photos = {
  ...photos,
  pickPhoto: async (source) => (isGranted ? photos.pickPhoto(source) : { failure: 'denied' }),
};
