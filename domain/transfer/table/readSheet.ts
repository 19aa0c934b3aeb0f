import type { ImportChoices, ImportProblem, RowProblemCode, Sheet } from '@/types/transfer';
import { forEachWithProgress, scaleProgress, type ReportProgress } from '@/utils/progress';

import { LIMITS } from '../../records/limits';
import { isEmptyRow, readCellText } from '../cells/cellText';
import type { SpeciesMatcher } from '../cells/createSpeciesMatcher';
import { isDate } from '../cells/parseDate';
import type { ImportReport } from '../createImportReport';
import type { ImportContext } from '../ImportContext';
import type { Entry } from '../records/entries';
import { findRowMarker } from '../vocabulary';
import { chooseDateOrder } from './chooseDateOrder';
import { chooseUnits } from './chooseUnits';
import { createEntryReader, readSpotEntry } from './createEntryReader';
import { detectColumns, hasDates, isSpotList, type Column } from './detectColumns';
import { findTable, type Table, type TableRow } from './findTable';
import { getDateText } from './readTimes';
import { RowReader, type TableLayout } from './RowReader';

export interface MappedSheet {
  name: string | null;
  table: Table;
  columns: Column[];
}

/** Finds a sheet's table and the meaning of its columns, with the user's corrections applied. */
export function mapSheet(
  sheet: Sheet,
  corrections: ImportChoices['columns'],
  matcher: SpeciesMatcher,
): MappedSheet {
  const table = findTable(sheet);
  const columns = detectColumns(table, matcher).map((column) => {
    const correction = corrections.findLast(({ columnIndex }) => columnIndex === column.index);
    return correction ? { ...column, field: correction.field } : column;
  });
  return { name: sheet.name, table, columns };
}

/** Whether a row has no date, and is a dividing line or has a label such as "Summa 2025". */
function isTotalOrDivider({ cells }: TableRow, dateText: string): boolean {
  if (/^\d/.test(dateText) || isDate(dateText)) return false;
  if (!/[\p{L}\p{N}]/u.test(cells.join(''))) return true;
  return cells.some(
    (cell) => findRowMarker(readCellText(cell).replace(/[:(\d].*/, '')) === 'total',
  );
}

export async function readSheet(
  { name: sheetName, table, columns }: MappedSheet,
  context: ImportContext,
  matcher: SpeciesMatcher,
  report: ImportReport,
  reportProgress: ReportProgress,
): Promise<Entry[]> {
  function addProblem(code: ImportProblem['code'], rowNumber: number | null, text = '') {
    report.problems.push({ code, sheetName, rowNumber, text });
  }
  if (!hasDates(columns) && !isSpotList(columns)) {
    addProblem('no-table', null);
    return [];
  }

  const layout: TableLayout = {
    sheetName,
    columnsByField: {},
    unitsByColumnIndex: chooseUnits(table.rows, columns, context, matcher, report),
    dateOrder: 'dmy',
  };
  for (const column of columns) (layout.columnsByField[column.field] ??= []).push(column);
  // Of several place columns, the one with the fewest names is the water, and names the spot.
  layout.columnsByField.spot?.sort((a, b) => new Set(a.samples).size - new Set(b.samples).size);
  layout.dateOrder = await chooseDateOrder(
    table.rows,
    (tableRow) => getDateText(new RowReader(layout, tableRow)),
    context,
    report,
    scaleProgress(reportProgress, 0, 0.1),
  );

  const readEntry = isSpotList(columns)
    ? readSpotEntry
    : createEntryReader(context, matcher, report);
  const entries: Entry[] = [];
  await forEachWithProgress(table.rows, scaleProgress(reportProgress, 0.1, 1), (tableRow) => {
    const { rowNumber, cells } = tableRow;
    const row = new RowReader(layout, tableRow);
    const dateText = getDateText(row);
    if (!row.recordId && isTotalOrDivider(tableRow, dateText)) return;

    // An unquoted separator shifts every later value into the wrong column.
    const hasExtraCells = !isEmptyRow(cells.slice(columns.length));
    const entry: Entry | RowProblemCode = hasExtraCells ? 'extra-cells' : readEntry(row);
    if (typeof entry === 'string') {
      addProblem(entry, rowNumber, dateText);
      return;
    }
    entries.push(entry);
    for (const detail of row.invalidDetails) addProblem('invalid-value', rowNumber, detail);
    if (entry.type !== 'spot' && entry.notes.length > LIMITS.notesChars)
      addProblem('long-notes', rowNumber);
  });
  return entries;
}
