// The layout of a backup, which is an uncompressed tar archive. See docs/import-export.md.
import { z } from 'zod';

import type { RecordKind } from '@/types/records';

import { syncRecordSchema } from '../api/sync';

export const BACKUP_FORMAT = 'evenrise-backup';
/** Raise it when an older release could no longer restore a backup correctly. */
export const BACKUP_VERSION = 1;
/** The first entry. Its name identifies the file as a backup. */
export const MANIFEST_NAME = `${BACKUP_FORMAT}.json`;

export const manifestSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
  createdAt: z.int().min(0).max(Date.UTC(2200, 0)),
});
export type BackupManifest = z.infer<typeof manifestSchema>;

const { id, updatedAt, editId } = syncRecordSchema.shape;
export const recordPageSchema = z.array(z.object({ id, updatedAt, editId, fields: z.unknown() }));

export function getRecordPageName(kind: RecordKind, pageNumber: number): string {
  return `records/${kind}/${pageNumber}.json`;
}

/** Returns the record kind in the name of a record page, which this release may not know. */
export function parseRecordPageName(entryName: string): string | null {
  return /^records\/(\w+)\/\d+\.json$/.exec(entryName)?.[1] ?? null;
}

/** The app stores only JPEG photos and PDF documents. The extension is for people who unpack it. */
export function getMediaEntryName(mediaKey: string, isDocument: boolean): string {
  return `media/${mediaKey}.${isDocument ? 'pdf' : 'jpg'}`;
}

export function parseMediaEntryName(entryName: string): string | null {
  return /^media\/([\da-f-]{36})\.\w+$/.exec(entryName)?.[1] ?? null;
}
