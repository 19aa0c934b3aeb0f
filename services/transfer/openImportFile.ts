import { readAllRecords } from '@/db/recordPages';
import type { ImportContext, ImportDefaults } from '@/domain/transfer/ImportContext';
import { NO_CHOICES, previewImport, type ImportPreview } from '@/domain/transfer/previewImport';
import type { ExternalFile } from '@/types/files';
import type { ImportChoices, ImportSource } from '@/types/transfer';
import { scaleProgress, type ReportProgress } from '@/utils/progress';
import type { ReadRange } from '@/utils/tar';

import type { Phone } from '../phone';
import { CATALOG } from './catalog';
import { isBackup, openBackup, type Backup } from './openBackup';
import { parseImportFile } from './parseImportFile';
import { previewRestore, type RestoreSummary } from './restoreBackup';

export interface OpenedLog {
  type: 'log';
  fileName: string;
  source: ImportSource;
  context: ImportContext;
  choices: ImportChoices;
  preview: ImportPreview;
}

export interface OpenedBackup {
  type: 'backup';
  fileName: string;
  backup: Backup;
  summary: RestoreSummary;
}

/** Reads a file and previews what importing it would do. Rejects with `FileRefusedError`. */
export async function openImportFile(
  phone: Pick<Phone, 'db' | 'files'>,
  file: Pick<ExternalFile, 'uri' | 'name'>,
  defaults: ImportDefaults,
  reportProgress: ReportProgress,
): Promise<OpenedLog | OpenedBackup> {
  const { db, files } = phone;
  const readRange: ReadRange = (offset, length) => files.readRange(file.uri, offset, length);
  const reportStep = (start: number, end: number) => scaleProgress(reportProgress, start, end);

  if (await isBackup(readRange)) {
    const backup = await openBackup(readRange, reportStep(0, 0));
    const summary = await previewRestore(phone, backup, reportProgress);
    return { type: 'backup', fileName: file.name, backup, summary };
  }

  const source = await parseImportFile(readRange, reportStep(0, 0.2));
  const existing = {
    spots: await readAllRecords(db, 'spots', reportStep(0.2, 0.21)),
    lures: await readAllRecords(db, 'lures', reportStep(0.21, 0.22)),
    trips: await readAllRecords(db, 'trips', reportStep(0.22, 0.24)),
    catches: await readAllRecords(db, 'catches', reportStep(0.24, 0.3)),
  };
  const context = { ...defaults, catalog: CATALOG, existing };
  const preview = await previewImport(source, NO_CHOICES, context, reportStep(0.3, 1));
  return { type: 'log', fileName: file.name, source, context, choices: NO_CHOICES, preview };
}

/** Previews an opened file again with other `choices`. */
export async function applyChoices(
  log: OpenedLog,
  choices: ImportChoices,
  reportProgress: ReportProgress,
): Promise<OpenedLog> {
  return {
    ...log,
    choices,
    preview: await previewImport(log.source, choices, log.context, reportProgress),
  };
}
