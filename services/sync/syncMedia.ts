import {
  getUploadJobId,
  UPLOAD_REFUSALS,
  uploadJobsTable,
  type UploadJob,
} from '@/db/sync/localTables';
import { listActiveUploads, listDocumentKeys } from '@/db/sync/mediaBookkeeping';

import { hasErrorCode } from '../api/ApiRequestError';
import { loadMediaUri, uploadMedia } from '../mediaFiles';
import type { SignedInPhone } from '../phone';
import { serializePerDatabase } from './serializePerDatabase';

async function runUploadJob(phone: SignedInPhone, job: UploadJob): Promise<void> {
  try {
    await uploadMedia(phone, job.mediaKey);
    await uploadJobsTable.remove(phone.db, getUploadJobId(job));
  } catch (error) {
    if (!hasErrorCode(error, ...UPLOAD_REFUSALS)) throw error;
    await uploadJobsTable.write(phone.db, getUploadJobId(job), { ...job, refusal: error.code });
  }
}

/** Downloads missing documents, then uploads queued files. The next call resumes after a failure. */
export const syncMedia = serializePerDatabase(async (phone: SignedInPhone) => {
  try {
    for (const mediaKey of await listDocumentKeys(phone.db)) await loadMediaUri(phone, mediaKey);
  } finally {
    // A download that keeps failing must not block uploads.
    for (const { job } of await listActiveUploads(phone.db)) {
      if (!job.refusal) await runUploadJob(phone, job);
    }
  }
});
