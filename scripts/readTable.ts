import { readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

export type Row = Partial<Record<string, string>>;

/** The rows of a CSV file by the lower-case names in its first line. */
export function readTable(...pathParts: string[]): Row[] {
  return Papa.parse<Row>(readFileSync(path.join(...pathParts), 'utf8'), {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (name) => name.trim().toLowerCase(),
    transform: (cell) => cell.trim(),
  }).data;
}

/** `null` for a blank, or a mark such as a buoy's "MM", which must not be read as zero. */
export function numberIn(cell: string | undefined): number | null {
  const value = cell ? Number(cell.replace(',', '.')) : NaN;
  return Number.isFinite(value) ? value : null;
}
