import Papa from 'papaparse';

import type { Db } from '@/db/openDb';
import { readAllRecords } from '@/db/recordPages';
import {
  createCsvRowBuilder,
  type CsvDialect,
  type CsvOptions,
} from '@/domain/transfer/createCsvRowBuilder';
import { scaleProgress, type ReportProgress } from '@/utils/progress';
import { splitIntoChunks } from '@/utils/splitIntoChunks';

import { CATALOG } from './catalog';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const ROWS_PER_CHUNK = 100;

/** The marks that Excel expects in a region. Switzerland pairs a decimal point with semicolons. */
export function getCsvDialect(
  decimalSeparator: string | null,
  regionCode: string | null,
): CsvDialect {
  if (decimalSeparator === ',') return { delimiter: ';', decimalMark: ',' };
  return { delimiter: regionCode === 'CH' || regionCode === 'LI' ? ';' : ',', decimalMark: '.' };
}

/** Yields one UTF-8 table of the catches, the ended trips and the spots, each oldest first. */
export async function* encodeCsv(
  db: Db,
  options: CsvOptions,
  reportProgress: ReportProgress,
): AsyncGenerator<Uint8Array<ArrayBuffer>> {
  const reportStep = (start: number, end: number) => scaleProgress(reportProgress, start, end);
  const spots = await readAllRecords(db, 'spots', reportStep(0, 0.01));
  const trips = await readAllRecords(db, 'trips', reportStep(0.01, 0.05));
  const catches = await readAllRecords(db, 'catches', reportStep(0.05, 0.3));
  const builder = createCsvRowBuilder(options, CATALOG, spots);
  const encoder = new TextEncoder();
  const formatRows = (rows: string[][]) =>
    `${Papa.unparse(rows, { delimiter: options.delimiter, quotes: needsQuotes })}\r\n`;

  async function* encodeRecords<Item>(
    records: Item[],
    buildRow: (record: Item) => string[],
    reportRowProgress: ReportProgress,
  ) {
    const chunks = splitIntoChunks(records, ROWS_PER_CHUNK);
    for (const [index, chunk] of chunks.entries()) {
      await reportRowProgress(index / chunks.length);
      yield encoder.encode(formatRows(chunk.map(buildRow)));
    }
  }

  catches.sort((a, b) => a.caughtAt - b.caughtAt);
  spots.sort((a, b) => a.createdAt - b.createdAt);
  const endedTrips = trips
    .filter(({ state }) => state === 'ended')
    .sort((a, b) => a.start - b.start);
  yield encoder.encode(BYTE_ORDER_MARK + formatRows([builder.buildHeaderRow()]));
  yield* encodeRecords(catches, builder.buildCatchRow, reportStep(0.3, 0.9));
  yield* encodeRecords(endedTrips, builder.buildTripRow, reportStep(0.9, 0.99));
  yield* encodeRecords(spots, builder.buildSpotRow, reportStep(0.99, 1));
}

/** Quotes text with either delimiter, so that "a;=1+1" is one cell whichever a spreadsheet uses. */
function needsQuotes(cell: string): boolean {
  return /[,;\t]/.test(cell) && !/^-?\d+,\d+$/.test(cell);
}
