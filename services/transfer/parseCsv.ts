import Papa from 'papaparse';

import { isEmptyRow } from '@/domain/transfer/cells/cellText';
import { FileRefusedError } from '@/domain/transfer/FileRefusedError';
import { IMPORT_LIMITS } from '@/domain/transfer/limits';
import type { ReportProgress } from '@/utils/progress';

/** In order of preference. A comma is last because it is also a decimal mark. */
const DELIMITERS = ['\t', ';', '; ', '|', ',', ', '];
const CHUNK_CHARS = 64 * 1024;

/**
 * Chooses the delimiter that gives the largest block of equally wide rows. The parser's own guess
 * averages the first ten rows, which title rows and decimal commas mislead.
 */
function chooseDelimiter(text: string): string {
  const sampleText = text.slice(0, CHUNK_CHARS);
  const scores = DELIMITERS.map((delimiter) => {
    const { data: rows } = Papa.parse<string[]>(sampleText, {
      delimiter,
      newline: '\n',
      preview: 100,
    });
    const scoresByWidth = new Map<number, number>();
    // A quote after a space is not unquoted, so there the space belongs to the delimiter.
    for (const { length } of rows.filter((cells) => !cells.some((cell) => cell.startsWith(' "')))) {
      scoresByWidth.set(length, (scoresByWidth.get(length) ?? 0) + length - 1);
    }
    return Math.max(0, ...scoresByWidth.values());
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** Returns every row, including empty ones, so that an index gives the row's number. */
export function parseCsv(fileText: string, reportProgress: ReportProgress): Promise<string[][]> {
  const text = fileText.replace(/\r\n?/g, '\n');
  const rows: string[][] = [];
  let filledRowCount = 0;

  async function addChunk({ data, errors, meta }: Papa.ParseResult<string[]>) {
    // An error beyond `data` concerns a row that the next chunk completes.
    const errorIndex = errors.find(
      ({ type, row = 0 }) => type === 'Quotes' && row < data.length,
    )?.row;
    if (errorIndex !== undefined)
      throw new FileRefusedError('unclosed-quote', rows.length + errorIndex + 1);
    for (const cells of data) {
      rows.push(cells);
      if (!isEmptyRow(cells)) filledRowCount++;
    }
    if (filledRowCount > IMPORT_LIMITS.rowCount + IMPORT_LIMITS.headerRowCount) {
      throw new FileRefusedError('too-many-rows');
    }
    await reportProgress(meta.cursor / text.length);
  }

  return new Promise((resolve, reject) => {
    // The type declarations omit `chunk` for string input, which the parser supports.
    const chunkOptions = {
      chunkSize: CHUNK_CHARS,
      chunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        addChunk(result)
          .then(() => parser.resume())
          .catch(reject);
      },
    };
    Papa.parse<string[]>(text, {
      ...chunkOptions,
      delimiter: chooseDelimiter(text),
      newline: '\n',
      complete: () => resolve(rows),
    });
  });
}
