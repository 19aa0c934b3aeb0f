import { isEmptyRow } from '@/domain/transfer/cells/cellText';
import { FileRefusedError } from '@/domain/transfer/FileRefusedError';
import { IMPORT_LIMITS } from '@/domain/transfer/limits';
import type { ImportSource, Sheet } from '@/types/transfer';
import { scaleProgress, type ReportProgress } from '@/utils/progress';
import type { ReadRange } from '@/utils/tar';

const CHUNK_BYTES = 64 * 1024;
const ZIP_SIGNATURE = 'PK\x03\x04';
/** An XLS or password-protected workbook, a PDF, a JPEG and a PNG. */
const UNSUPPORTED_SIGNATURES = ['\xd0\xcf\x11\xe0', '%PDF', '\xff\xd8\xff', '\x89PNG'];

/** The phone's `TextDecoder` has UTF-8 only. Any other encoding is refused, never garbled. */
async function decodeUtf8(bytes: Uint8Array, reportProgress: ReportProgress): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    await reportProgress(offset / bytes.length);
    const end = offset + CHUNK_BYTES;
    try {
      text += decoder.decode(bytes.subarray(offset, end), { stream: end < bytes.length });
    } catch {
      throw new FileRefusedError('encoding');
    }
  }
  return text;
}

function createTableSource(sheets: Sheet[]): ImportSource {
  for (const cells of sheets.flatMap(({ rows }) => rows)) {
    // A spreadsheet can pad each row with thousands of empty cells.
    if (!isEmptyRow(cells.splice(IMPORT_LIMITS.columnCount)))
      throw new FileRefusedError('too-many-columns');
  }
  return { format: 'table', sheets: sheets.filter(({ rows }) => !rows.every(isEmptyRow)) };
}

/** Reads a CSV, XLSX or GPX file, told apart by content. Rejects with `FileRefusedError`. */
export async function parseImportFile(
  readRange: ReadRange,
  reportProgress: ReportProgress,
): Promise<ImportSource> {
  const bytesPastLimit = await readRange(IMPORT_LIMITS.fileBytes, 1);
  if (bytesPastLimit.length > 0) throw new FileRefusedError('too-large');

  const bytes = await readRange(0, IMPORT_LIMITS.fileBytes);
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  if (signature === ZIP_SIGNATURE) {
    const { parseWorkbook } = await import('./xlsx/parseWorkbook');
    return createTableSource(await parseWorkbook(bytes, reportProgress));
  }
  if (UNSUPPORTED_SIGNATURES.some((start) => signature.startsWith(start))) {
    throw new FileRefusedError('unsupported');
  }

  const text = await decodeUtf8(bytes, scaleProgress(reportProgress, 0, 0.4));
  const reportParseProgress = scaleProgress(reportProgress, 0.4, 1);
  if (!/\S/.test(text)) throw new FileRefusedError('empty');
  if (/^\s*</.test(text)) {
    if (!/<(?:\w+:)?gpx\b/.test(text)) throw new FileRefusedError('unsupported');
    const { parseGpx } = await import('./parseGpx');
    return parseGpx(text, reportParseProgress);
  }
  const { parseCsv } = await import('./parseCsv');
  return createTableSource([{ name: null, rows: await parseCsv(text, reportParseProgress) }]);
}
