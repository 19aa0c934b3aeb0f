import { parsePhotoMetadata, type PhotoMetadata } from '@/domain/log/photoMetadata';
import type { FileStore } from '@/types/files';
import type { PickedPhoto } from '@/types/photos';

async function decodeExifTags(bytes: Uint8Array): Promise<Record<string, unknown>> {
  const { default: ExifReader } = await import('exifreader');
  const { exif, gps } = ExifReader.load(bytes, { expanded: true, excludeTags: { xmp: true } });
  return {
    DateTimeOriginal: exif?.DateTimeOriginal?.description,
    OffsetTimeOriginal: exif?.OffsetTimeOriginal?.description,
    GPSLatitude: gps?.Latitude,
    GPSLongitude: gps?.Longitude,
  };
}

/** Uses the picker's tags, or decodes the file if it has none, as with a photo shared from another app. */
export async function readPhotoMetadata(
  files: Pick<FileStore, 'readBytes'>,
  { uri, exif }: PickedPhoto,
  defaultTimeZone: string,
): Promise<PhotoMetadata> {
  // The decoder throws for an image without metadata.
  const tags = exif ?? (await decodeExifTags(await files.readBytes(uri)).catch(() => ({})));
  return parsePhotoMetadata(tags, defaultTimeZone);
}
