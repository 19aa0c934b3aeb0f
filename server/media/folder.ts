// Every part of a path here is a UUID that the server made or checked.
import { access, constants, mkdir } from 'node:fs/promises';
import path from 'node:path';

/** Where uploads wait until they are whole. It shares a file system with their final place. */
export const incomingDir = (mediaDir: string) => path.join(mediaDir, 'incoming');

export const accountDir = (mediaDir: string, accountId: string) => path.join(mediaDir, accountId);

export const mediaPath = (mediaDir: string, accountId: string, key: string) =>
  path.join(accountDir(mediaDir, accountId), key);

/** Makes the folder if need be, for this user's eyes only, and fails if it cannot be written. */
export async function prepareMediaDir(mediaDir: string): Promise<void> {
  await mkdir(incomingDir(mediaDir), { recursive: true, mode: 0o700 });
  await access(mediaDir, constants.W_OK);
}

/** For `catch`: a file that is gone gives `null`, and any other failure stands. */
export function nullIfGone(error: unknown): null {
  if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return null;
  throw error;
}
