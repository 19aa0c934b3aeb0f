import type { Phone } from './phone';

const PHOTO_ENCODING = { maxEdgePx: 2560, quality: 0.85 };

/** Each owner has a media directory, named after their database. */
export function getMediaDirectory(databaseName: string): string {
  return `media/${databaseName}`;
}

export function getMediaPath({ db }: Pick<Phone, 'db'>, mediaKey: string): string {
  return `${getMediaDirectory(db.name)}/${mediaKey}`;
}

/** Stores `bytes` unchanged. Returns a new key for a record's `photoKey` or `fileKey`. */
export async function saveMedia(phone: Phone, bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const mediaKey = phone.newId();
  await phone.files.writeBytes(getMediaPath(phone, mediaKey), bytes);
  return mediaKey;
}

/** Stores the image at `uri` as a re-encoded JPEG, which drops its EXIF position. */
export async function savePhoto(phone: Phone, uri: string): Promise<string> {
  const jpeg = await phone.photos.encodeJpeg(uri, PHOTO_ENCODING);
  return saveMedia(phone, await phone.files.readBytes(jpeg.uri));
}
