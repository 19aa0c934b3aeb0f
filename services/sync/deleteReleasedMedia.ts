import { releasedMediaTable, uploadJobsTable } from '@/db/sync/localTables';
import { isMediaInDraft, isMediaReferenced } from '@/db/sync/mediaBookkeeping';
import { API_LIMITS } from '@/domain/api/limits';

import { getMediaPath } from '../mediaFiles';
import type { Phone } from '../phone';

/** Deletes only files that are listed in `releasedMediaTable`, never ones that look unreferenced. */
export async function deleteReleasedMedia({ db, clock, files }: Phone): Promise<void> {
  const uploadJobs = await uploadJobsTable.readAll(db);
  for (const [mediaKey, releasedAt] of await releasedMediaTable.readAll(db)) {
    if (clock.now() - releasedAt < API_LIMITS.mediaRetentionMs) continue;
    if (await isMediaInDraft(db, mediaKey)) continue;
    if (!(await isMediaReferenced(db, mediaKey))) {
      await files.deleteFile(getMediaPath({ db }, mediaKey));
      for (const [jobId, job] of uploadJobs) {
        if (job.mediaKey === mediaKey) await uploadJobsTable.remove(db, jobId);
      }
    }
    await releasedMediaTable.remove(db, mediaKey);
  }
}
