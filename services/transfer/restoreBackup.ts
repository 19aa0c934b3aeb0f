import { readVersions } from '@/db/recordPages';
import { writeRecords, type Change } from '@/db/writeRecords';
import { RECORD_SCHEMAS } from '@/domain/records/schemas';
import { isNewer } from '@/domain/sync/isNewer';
import { mediaKeysOf } from '@/domain/sync/mediaKeysOf';
import { isRecordKind } from '@/domain/sync/recordKinds';
import type { RecordKind } from '@/types/records';
import { scaleProgress, type ReportProgress } from '@/utils/progress';

import { getMediaPath } from '../mediaFiles';
import type { Phone } from '../phone';
import type { Backup } from './openBackup';

type Storage = Pick<Phone, 'db' | 'files'>;

export interface RestoreSummary {
  /** Records that are new to this phone, or newer than its own. */
  restoredCounts: Partial<Record<RecordKind, number>>;
  /** Records of which the phone has the same or a newer version. */
  currentCount: number;
  /** Records that were deleted after the backup was made. */
  deletedCount: number;
  /** Records that this release cannot read. */
  unreadableCount: number;
  /** Photos and documents that the phone lacks. */
  fileCount: number;
}

export interface RestoreOptions {
  /** Also brings back the records that were deleted after the backup was made. */
  includeDeleted: boolean;
}

/** Compares one page of the backup with the database, and adds the outcome to `summary`. */
async function planPage(
  storage: Storage,
  backup: Backup,
  { kind, readRecords }: Backup['pages'][number],
  { includeDeleted }: RestoreOptions,
  summary: RestoreSummary,
) {
  const records = await readRecords();
  if (!isRecordKind(kind)) {
    summary.unreadableCount += records.length;
    return { changes: [], missingMediaKeys: [] };
  }

  const savedVersions = await readVersions(
    storage.db,
    kind,
    records.map(({ id }) => id),
  );
  const changesById = new Map<string, Change>();
  const mediaKeys: string[] = [];
  for (const { id, fields, ...version } of records) {
    const saved = savedVersions.get(id);
    const isSuperseded = saved !== undefined && !isNewer(version, saved);
    if (isSuperseded && saved.deletedAt === null) {
      summary.currentCount++;
      mediaKeys.push(...mediaKeysOf(saved.fields));
    } else if (!RECORD_SCHEMAS[kind].safeParse(fields).success) {
      summary.unreadableCount++;
    } else if (isSuperseded && !includeDeleted) {
      summary.deletedCount++;
    } else {
      // A record that comes back from deletion gets a new version, to win over its tombstone.
      changesById.set(id, {
        kind,
        id,
        put: fields,
        version: isSuperseded ? undefined : version,
      } as Change);
      mediaKeys.push(...mediaKeysOf(fields));
    }
  }

  const missingMediaKeys: string[] = [];
  for (const mediaKey of new Set(mediaKeys.filter((key) => backup.mediaReaders.has(key)))) {
    if (!(await storage.files.findUri(getMediaPath(storage, mediaKey))))
      missingMediaKeys.push(mediaKey);
  }
  summary.restoredCounts[kind] = (summary.restoredCounts[kind] ?? 0) + changesById.size;
  summary.fileCount += missingMediaKeys.length;
  return { changes: [...changesById.values()], missingMediaKeys };
}

function createEmptySummary(): RestoreSummary {
  return { restoredCounts: {}, currentCount: 0, deletedCount: 0, unreadableCount: 0, fileCount: 0 };
}

/** Counts what `restoreBackup` would do without `includeDeleted`. It writes nothing. */
export async function previewRestore(
  storage: Storage,
  backup: Backup,
  reportProgress: ReportProgress,
): Promise<RestoreSummary> {
  const summary = createEmptySummary();
  for (const [pageIndex, page] of backup.pages.entries()) {
    await reportProgress(pageIndex / backup.pages.length);
    await planPage(storage, backup, page, { includeDeleted: false }, summary);
  }
  return summary;
}

/** Merges a backup by record id: the newest version wins, and nothing is deleted. It can be rerun. */
export async function restoreBackup(
  storage: Storage,
  backup: Backup,
  options: RestoreOptions,
  reportProgress: ReportProgress,
): Promise<RestoreSummary> {
  const summary = createEmptySummary();
  const pageCount = backup.pages.length;
  for (const [pageIndex, page] of backup.pages.entries()) {
    const reportPageProgress = scaleProgress(
      reportProgress,
      pageIndex / pageCount,
      (pageIndex + 1) / pageCount,
    );
    const { changes, missingMediaKeys } = await planPage(storage, backup, page, options, summary);
    // Files first, because saving a record queues the upload of its file.
    for (const [fileIndex, mediaKey] of missingMediaKeys.entries()) {
      const bytes = await backup.mediaReaders.get(mediaKey)?.();
      if (bytes) await storage.files.writeBytes(getMediaPath(storage, mediaKey), bytes);
      await reportPageProgress(fileIndex / missingMediaKeys.length);
    }
    await writeRecords(storage.db, changes);
    await reportPageProgress(1);
  }
  return summary;
}
