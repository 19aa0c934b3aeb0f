import { randomBytes, randomUUID } from 'node:crypto';

export const aPdf = (bytes = 1000) =>
  Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(32)], bytes);

/** Uploads under a new key. */
export async function upload(angler, file = aPdf(), key = randomUUID()) {
  return { key, ...(await angler.call('PUT', `/media/${key}`, file)) };
}
