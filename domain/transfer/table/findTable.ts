import type { Cell, Sheet } from '@/types/transfer';
import { foldText } from '@/utils/foldText';

import { unitNamed } from '../../units/parseMeasure';
import { isEmptyRow, readCellText } from '../cells/cellText';
import { isDate } from '../cells/parseDate';
import { IMPORT_LIMITS } from '../limits';
import { parseHeading } from './parseHeading';

export interface TableRow {
  /** 1-based, as a spreadsheet shows it. */
  rowNumber: number;
  cells: Cell[];
}

export interface Table {
  /** Empty if the table has no header row. */
  headings: string[];
  /** The non-empty rows below the header. */
  rows: TableRow[];
}

const listTexts = ({ cells }: TableRow) => cells.map(readCellText).filter(Boolean);
const hasDigit = (text: string) => /\d/.test(text);

function countKnownHeadings(row: TableRow): number {
  const texts = listTexts(row);
  if (texts.some(isDate)) return 0;
  return new Set(texts.flatMap((text) => parseHeading(text).field ?? [])).size;
}

function isUnitsRow(row: TableRow): boolean {
  const texts = listTexts(row);
  if (texts.length === 0 || texts.some(hasDigit)) return false;
  return (
    texts.some((text) => unitNamed(foldText(text))) ||
    texts.every((text) => /^[([].*[)\]]$/.test(text))
  );
}

/** Returns the index of the header row, if there is one, and of the first row below it. */
function locateHeader(topRows: TableRow[]): { headerIndex: number | null; dataIndex: number } {
  const knownCounts = topRows.map(countKnownHeadings);
  const bestCount = Math.max(0, ...knownCounts);
  const bestIndex = knownCounts.indexOf(bestCount);
  if (bestCount >= 2) return { headerIndex: bestIndex, dataIndex: bestIndex + 1 };

  // With unknown headings or none, the data starts at the first row that has a date and more.
  const rowTexts = topRows.map(listTexts);
  const firstDatedIndex = rowTexts.findIndex((texts) => texts.length > 1 && texts.some(isDate));
  const dataIndex = firstDatedIndex >= 0 ? firstDatedIndex : 1;
  const textsAbove = rowTexts[dataIndex - 1] ?? [];
  if (textsAbove.length > 1 && !textsAbove.some(hasDigit)) {
    return { headerIndex: dataIndex - 1, dataIndex };
  }
  return { headerIndex: null, dataIndex: Math.max(0, firstDatedIndex) };
}

/** Finds the table in a sheet, below any title rows. A row of units is joined to the headings. */
export function findTable(sheet: Sheet): Table {
  const rows = sheet.rows
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }) => !isEmptyRow(cells));
  const { headerIndex, dataIndex } = locateHeader(rows.slice(0, IMPORT_LIMITS.headerRowCount));
  const headerRow = headerIndex === null ? undefined : rows[headerIndex];
  if (!headerRow) return { headings: [], rows: rows.slice(dataIndex) };

  const nextRow = rows[dataIndex];
  const unitsRow = nextRow && isUnitsRow(nextRow) ? nextRow : null;
  const isRepeatedHeader = ({ cells }: TableRow) =>
    headerRow.cells.every((cell, index) => cell === cells[index]);
  return {
    headings: headerRow.cells.map((cell, index) =>
      `${readCellText(cell)} ${readCellText(unitsRow?.cells[index])}`.trim(),
    ),
    rows: rows.slice(dataIndex).filter((row) => row !== unitsRow && !isRepeatedHeader(row)),
  };
}
