import { unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';

import { FileRefusedError } from '@/domain/transfer/FileRefusedError';
import { IMPORT_LIMITS } from '@/domain/transfer/limits';
import type { Cell, Sheet } from '@/types/transfer';
import { SECOND_MS } from '@/utils/time';

const WORKBOOK_ENTRY = 'xl/workbook.xml';
/** A cell that holds only a time has a date near the workbook's epoch, which is 1900 or 1904. */
const LAST_EPOCH_YEAR = 1904;
const isSheetXml = (entryName: string) =>
  /^xl\/(?:worksheets\/|_rels\/)?[^/]+\.xml(?:\.rels)?$/.test(entryName);

/** Checks the archive's directory, without decompressing anything. */
function validateArchive(bytes: Uint8Array): void {
  let xmlBytes = 0;
  let isWorkbook = false;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (isSheetXml(name)) xmlBytes += originalSize;
      isWorkbook ||= name === WORKBOOK_ENTRY;
      return false;
    },
  });
  if (!isWorkbook) throw new FileRefusedError('unsupported');
  if (xmlBytes > IMPORT_LIMITS.workbookXmlBytes) throw new FileRefusedError('too-large');
}

function convertCell(value: unknown): Cell {
  if (typeof value === 'number') return value;
  if (!(value instanceof Date)) return String(value ?? '');
  // A serial number holds a time only approximately, so 18:40 can arrive as 18:39:59.999.
  const date = new Date(Math.round(value.getTime() / SECOND_MS) * SECOND_MS);
  if (Number.isNaN(date.getTime())) return '';
  const [dateText = '', timeText = ''] = date.toISOString().split(/[T.]/);
  if (date.getUTCFullYear() <= LAST_EPOCH_YEAR) return timeText;
  return timeText === '00:00:00' ? dateText : `${dateText} ${timeText}`;
}

export async function parseWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    validateArchive(bytes);
    // The reader inflates an entry over 512 kB in a Worker, which Hermes lacks. It copies stored ones.
    const entries = unzipSync(bytes, { filter: ({ name }) => isSheetXml(name) });
    const sheets = await readWorkbook(zipSync(entries, { level: 0 }));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map(convertCell)),
    }));
  } catch (error) {
    throw error instanceof FileRefusedError ? error : new FileRefusedError('damaged');
  }
}
