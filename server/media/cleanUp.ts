import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';

import { API_LIMITS } from '@/domain/api/limits';
import { DAY_MS } from '@/utils/time';

import { withAccountLocked } from '../accounts/accounts';
import type { Context } from '../context';
import { accountDir, incomingDir, mediaPath, nullIfGone } from './folder';

/** An account stays in the queue until its folder is gone, so a failure is tried again. */
export async function purgeDeletedAccounts({ db, log, mediaDir }: Context): Promise<void> {
  for (const { account_id: id } of await db.selectFrom('media_purges').selectAll().execute()) {
    try {
      await rm(accountDir(mediaDir, id), { recursive: true, force: true });
      await db.deleteFrom('media_purges').where('account_id', '=', id).execute();
    } catch (err) {
      log.error({ err }, 'The files of a deleted account could not be removed yet');
    }
  }
}

/**
 * Removes the files that every record which named them let go of long enough ago. A file that no
 * record has named yet is kept: its record may still be on its way.
 */
export async function removeReleasedFiles({ db, clock, mediaDir }: Context): Promise<void> {
  const cutOff = clock.now() - API_LIMITS.mediaRetentionMs;
  const accounts = await db
    .selectFrom('media_holds')
    .select('account_id as id')
    .distinct()
    .where('released_at', '<=', cutOff)
    .execute();

  for (const { id } of accounts) {
    await withAccountLocked(db, id, async (transaction) => {
      const released = transaction
        .selectFrom('media_holds')
        .select('key')
        .where('account_id', '=', id)
        .groupBy('key')
        .having(sql<boolean>`every(released_at is not null and released_at <= ${cutOff})`);
      const removed = await transaction
        .deleteFrom('media')
        .where('account_id', '=', id)
        .where('stored_at', '<=', cutOff)
        .where('key', 'in', released)
        .returning('key')
        .execute();
      const uploadedLate = transaction
        .selectFrom('media')
        .select('key')
        .where('account_id', '=', id)
        .where('stored_at', '>', cutOff);
      await transaction
        .deleteFrom('media_holds')
        .where('account_id', '=', id)
        .where('released_at', '<=', cutOff)
        .where('key', 'not in', uploadedLate)
        .execute();
      for (const { key } of removed) await rm(mediaPath(mediaDir, id, key), { force: true });
    });
  }
}

/** Removes what a process that was killed during an upload left behind. */
export async function removeAbandonedUploads({ mediaDir }: Context): Promise<void> {
  for (const name of await readdir(incomingDir(mediaDir))) {
    const file = path.join(incomingDir(mediaDir), name);
    const stats = await stat(file).catch(nullIfGone);
    // The file system stamps files by the real time, whatever clock the server was given.
    if (stats && stats.mtimeMs < Date.now() - DAY_MS) await rm(file, { force: true });
  }
}
