import type { z } from 'zod';

import { MB } from '@/domain/api/limits';
import {
  BACKUP_VERSION,
  MANIFEST_NAME,
  manifestSchema,
  parseMediaEntryName,
  parseRecordPageName,
  recordPageSchema,
} from '@/domain/transfer/backupFormat';
import { FileRefusedError } from '@/domain/transfer/FileRefusedError';
import type { Instant } from '@/types/measures';
import type { ReportProgress } from '@/utils/progress';
import { readNextTarEntry, type ReadRange, type TarEntry } from '@/utils/tar';

/** Above any entry that the app writes: a page of 250 trips with full drift tracks. */
const MAX_ENTRY_BYTES = 400 * MB;

/** The index of a backup. Its content is read on demand, one entry at a time. */
export interface Backup {
  createdAt: Instant;
  /** `kind` may be one that only a later release knows. */
  pages: { kind: string; readRecords(): Promise<z.infer<typeof recordPageSchema>> }[];
  mediaReaders: Map<string, () => Promise<Uint8Array<ArrayBuffer>>>;
}

/** A tar archive starts with the name of its first entry. */
export async function isBackup(readRange: ReadRange): Promise<boolean> {
  const expectedStart = `${MANIFEST_NAME}\0`;
  return String.fromCharCode(...(await readRange(0, expectedStart.length))) === expectedStart;
}

async function listEntries(readRange: ReadRange, reportProgress: ReportProgress) {
  const entries: TarEntry[] = [];
  for (;;) {
    await reportProgress(0);
    const entry = await readNextTarEntry(readRange, entries.at(-1));
    if (entry === 'end') return entries;
    if (entry === 'damaged' || entry.size > MAX_ENTRY_BYTES) throw new FileRefusedError('damaged');
    entries.push(entry);
  }
}

/** Indexes a backup and checks that it is whole. Rejects with `FileRefusedError`. */
export async function openBackup(
  readRange: ReadRange,
  reportProgress: ReportProgress,
): Promise<Backup> {
  async function readJson<Value>({ offset, size }: TarEntry, schema: z.ZodType<Value>) {
    const bytes = await readRange(offset, size);
    try {
      return schema.parse(JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)));
    } catch {
      throw new FileRefusedError('damaged');
    }
  }

  const [manifestEntry, ...entries] = await listEntries(readRange, reportProgress);
  if (!manifestEntry) throw new FileRefusedError('damaged');
  const { version, createdAt } = await readJson(manifestEntry, manifestSchema);
  if (version > BACKUP_VERSION) throw new FileRefusedError('newer-backup');

  const backup: Backup = { createdAt, pages: [], mediaReaders: new Map() };
  for (const entry of entries) {
    const kind = parseRecordPageName(entry.name);
    const mediaKey = parseMediaEntryName(entry.name);
    if (kind) backup.pages.push({ kind, readRecords: () => readJson(entry, recordPageSchema) });
    if (mediaKey) backup.mediaReaders.set(mediaKey, () => readRange(entry.offset, entry.size));
  }
  return backup;
}
