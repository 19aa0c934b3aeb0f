import { countRecords, readRecordPages } from '@/db/recordPages';
import { mediaKeysOf } from '@/domain/sync/mediaKeysOf';
import { DOCUMENT_KINDS, RECORD_KINDS } from '@/domain/sync/recordKinds';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  getMediaEntryName,
  getRecordPageName,
  MANIFEST_NAME,
  type BackupManifest,
} from '@/domain/transfer/backupFormat';
import { sum } from '@/utils/maths';
import type { ReportProgress } from '@/utils/progress';
import { encodeTarEnd, encodeTarEntry } from '@/utils/tar';

import { ApiRequestError } from '../api/ApiRequestError';
import { loadMediaBytes } from '../mediaFiles';
import type { Phone } from '../phone';

/** Returns a function that loads a media file, or resolves to `null` if it is unavailable. */
function createMediaLoader(phone: Phone) {
  let { api } = phone;
  return async (mediaKey: string) => {
    try {
      return await loadMediaBytes({ ...phone, api }, mediaKey);
    } catch (error) {
      if (!(error instanceof ApiRequestError)) throw error;
      // Further downloads would each wait for the same failure.
      api = null;
      return null;
    }
  };
}

/**
 * Yields a backup of every live record and its files, one archive entry at a time. A file that is
 * only in the account is downloaded. `onMissingFile` is called for each file that is left out.
 */
export async function* encodeBackup(
  phone: Phone,
  reportProgress: ReportProgress,
  onMissingFile: () => void,
): AsyncGenerator<Uint8Array<ArrayBuffer>> {
  const { db } = phone;
  const createdAt = phone.clock.now();
  const loadMedia = createMediaLoader(phone);
  const encodeJson = (name: string, value: unknown) =>
    encodeTarEntry(name, new TextEncoder().encode(JSON.stringify(value)), createdAt);
  const totalCount = sum(await Promise.all(RECORD_KINDS.map((kind) => countRecords(db, kind))));
  const visitedMediaKeys = new Set<string>();
  let doneCount = 0;

  const manifest: BackupManifest = { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt };
  yield encodeJson(MANIFEST_NAME, manifest);
  for (const kind of RECORD_KINDS) {
    const isDocument = DOCUMENT_KINDS.some((documentKind) => documentKind === kind);
    let pageNumber = 0;
    for await (const page of readRecordPages(db, kind)) {
      yield encodeJson(getRecordPageName(kind, ++pageNumber), page);
      for (const { fields } of page) {
        for (const mediaKey of mediaKeysOf(fields).filter((key) => !visitedMediaKeys.has(key))) {
          visitedMediaKeys.add(mediaKey);
          const bytes = await loadMedia(mediaKey);
          if (bytes)
            yield encodeTarEntry(getMediaEntryName(mediaKey, isDocument), bytes, createdAt);
          else onMissingFile();
        }
        await reportProgress(++doneCount / totalCount);
      }
    }
  }
  yield encodeTarEnd();
}
