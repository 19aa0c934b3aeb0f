import { createHash, randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import path from 'node:path';

import { fileTypeFromBlob } from 'file-type';

import { API_LIMITS, MB } from '@/domain/api/limits';
import { MEDIA_TYPES, type StoredMedia } from '@/domain/api/media';

import { withAccountLocked } from '../accounts/accounts';
import type { Context } from '../context';
import { ApiError } from '../http/ApiError';
import { accountDir, incomingDir, mediaPath } from './folder';

function checkSize(bytes: number): void {
  if (bytes <= API_LIMITS.mediaBytes) return;
  throw new ApiError('too-large', `A file may be at most ${API_LIMITS.mediaBytes / MB} MB.`);
}

/** Streams the body to a file and says what it was. */
async function receive(body: IncomingMessage, file: string) {
  checkSize(Number(body.headers['content-length'] ?? 0));
  const digest = createHash('sha256');
  let bytes = 0;

  async function* measured() {
    // Destroying the request would also cut off the refusal on its way back.
    const chunks: AsyncIterable<Buffer> = body.iterator({ destroyOnReturn: false });
    for await (const chunk of chunks) {
      bytes += chunk.length;
      checkSize(bytes);
      digest.update(chunk);
      yield chunk;
    }
  }
  try {
    await writeFile(file, measured(), { flush: true });
  } catch (error) {
    if (body.errored) throw new ApiError('bad-request', 'The upload broke off.');
    body.resume();
    throw error;
  }

  const found = await fileTypeFromBlob(await openAsBlob(file));
  const type = MEDIA_TYPES.find((allowed) => allowed === found?.mime);
  if (!type) throw new ApiError('unsupported-type', 'Send a JPEG, PNG, WebP, HEIC or PDF file.');
  return { type, bytes, sha256: digest.digest('base64url') };
}

/** Sending the same bytes again succeeds, so that a phone can retry after a lost reply. */
export async function storeUpload(
  { db, clock, mediaDir, mediaQuotaBytes }: Context,
  { accountId, key }: { accountId: string; key: string },
  body: IncomingMessage,
): Promise<StoredMedia> {
  const incoming = path.join(incomingDir(mediaDir), randomUUID());
  try {
    const { type, bytes, sha256 } = await receive(body, incoming);
    await withAccountLocked(db, accountId, async (transaction) => {
      const owned = transaction.selectFrom('media').where('account_id', '=', accountId);
      const earlier = await owned.select('sha256').where('key', '=', key).executeTakeFirst();
      if (earlier && earlier.sha256 !== sha256) {
        throw new ApiError('media-key-taken', 'That key holds another file. Use a new key.');
      }
      const { usedBytes } = await owned
        .select(({ fn }) => fn.sum<number | null>('bytes').as('usedBytes'))
        .executeTakeFirstOrThrow();
      if (!earlier && (usedBytes ?? 0) + bytes > mediaQuotaBytes) {
        throw new ApiError(
          'media-quota-full',
          `An account holds ${mediaQuotaBytes / MB} MB of files.`,
        );
      }

      const stamp = { stored_at: clock.now() };
      await transaction
        .insertInto('media')
        .values({ account_id: accountId, key, type, bytes, sha256, ...stamp })
        .onConflict((conflict) => conflict.columns(['account_id', 'key']).doUpdateSet(stamp))
        .execute();
      await mkdir(accountDir(mediaDir, accountId), { recursive: true, mode: 0o700 });
      await rename(incoming, mediaPath(mediaDir, accountId, key));
    });
    return { key, type, bytes };
  } finally {
    await rm(incoming, { force: true });
  }
}
