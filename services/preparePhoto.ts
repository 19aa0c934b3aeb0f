import type { UprightPhoto } from '@/types/photoAnalysis';
import type { Ports } from '@/types/ports';

const WORKING_ENCODING = { maxEdgePx: 2560, quality: 0.95 };

/** Converts an image of any size, rotation and format that the platform decodes. Rejects others. */
export function preparePhoto(
  { photos }: Pick<Ports, 'photos'>,
  uri: string,
): Promise<UprightPhoto> {
  return photos.encodeJpeg(uri, WORKING_ENCODING);
}
