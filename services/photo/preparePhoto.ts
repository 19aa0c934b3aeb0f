import type { UprightPhoto } from '@/types/photoAnalysis';
import type { Photos } from '@/types/photos';

const WORKING_ENCODING = { maxEdgePx: 2560, quality: 0.95 };

/** Converts an image of any size, rotation and format that the platform decodes. Rejects others. */
export function preparePhoto(
  { photos }: { photos: Pick<Photos, 'encodeJpeg'> },
  uri: string,
): Promise<UprightPhoto> {
  return photos.encodeJpeg(uri, WORKING_ENCODING);
}
