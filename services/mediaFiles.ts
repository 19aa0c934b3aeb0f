import { releasedMediaTable } from '@/db/sync/localTables';
import { storedMediaSchema } from '@/domain/api/media';
import { MINUTE_MS } from '@/utils/time';

import { BINARY_REPLY } from './api/apiClient';
import { hasErrorCode } from './api/ApiRequestError';
import { isSignedIn, type Phone, type SignedInPhone } from './phone';

const PHOTO_ENCODING = { maxEdgePx: 2560, quality: 0.85 };
/** Matches the server's request timeout, which allows the largest file on a slow connection. */
const TRANSFER_TIMEOUT_MS = 10 * MINUTE_MS;

/** Each owner has a media directory, named after their database. */
export function getMediaDirectory(databaseName: string): string {
  return `media/${databaseName}`;
}

export function getMediaPath({ db }: Pick<Phone, 'db'>, mediaKey: string): string {
  return `${getMediaDirectory(db.name)}/${mediaKey}`;
}

/**
 * Stores `bytes` unchanged, and returns a new key for a record's `photoKey` or `fileKey`. The file
 * expires unless a record or a draft names it.
 */
export async function saveMedia(phone: Phone, bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const mediaKey = phone.newId();
  await releasedMediaTable.write(phone.db, mediaKey, phone.clock.now());
  await phone.files.writeBytes(getMediaPath(phone, mediaKey), bytes);
  return mediaKey;
}

/** Stores the image at `uri` as a re-encoded JPEG, which drops its EXIF position. */
export async function savePhoto(phone: Phone, uri: string): Promise<string> {
  const jpeg = await phone.photos.encodeJpeg(uri, PHOTO_ENCODING);
  return saveMedia(phone, await phone.files.readBytes(jpeg.uri));
}

/** Does nothing if the file is not on this phone, as when its record was made on another one. */
export async function uploadMedia(phone: SignedInPhone, mediaKey: string): Promise<void> {
  const uri = await phone.files.findUri(getMediaPath(phone, mediaKey));
  if (!uri) return;
  await phone.api.request({
    method: 'PUT',
    path: `/media/${mediaKey}`,
    body: await phone.files.readBytes(uri),
    reply: storedMediaSchema,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
}

/** Does nothing if the server does not have the file yet. */
async function downloadMedia(phone: SignedInPhone, mediaKey: string): Promise<void> {
  try {
    const bytes = await phone.api.request({
      path: `/media/${mediaKey}`,
      reply: BINARY_REPLY,
      timeoutMs: TRANSFER_TIMEOUT_MS,
    });
    await phone.files.writeBytes(getMediaPath(phone, mediaKey), bytes);
  } catch (error) {
    if (!hasErrorCode(error, 'not-found')) throw error;
  }
}

/**
 * Returns the file's local URI, downloading it first if needed, or `null` if neither the phone nor
 * the account has it. Rejects with `ApiRequestError` if the download fails.
 */
export async function loadMediaUri(phone: Phone, mediaKey: string): Promise<string | null> {
  const path = getMediaPath(phone, mediaKey);
  const uri = await phone.files.findUri(path);
  if (uri || !isSignedIn(phone)) return uri;
  await downloadMedia(phone, mediaKey);
  return phone.files.findUri(path);
}

/** Like `loadMediaUri`, but returns the file's content. */
export async function loadMediaBytes(phone: Phone, mediaKey: string) {
  const uri = await loadMediaUri(phone, mediaKey);
  return uri === null ? null : phone.files.readBytes(uri);
}
