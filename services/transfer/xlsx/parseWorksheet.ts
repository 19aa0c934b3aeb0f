import { FileRefusedError } from '@/domain/transfer/FileRefusedError';
import { IMPORT_LIMITS } from '@/domain/transfer/limits';
import type { Cell } from '@/types/transfer';

import { formatSerialDate } from './dateCells';
import type { ParseXmlEntry } from './openWorkbookArchive';

/** The format's own limit. */
const MAX_ROW_NUMBER = 1_048_576;

export interface WorkbookContext {
  parseEntry: ParseXmlEntry;
  sharedStrings: string[];
  isDateStyle: boolean[];
  isEpoch1904: boolean;
  /** Called for each row that has a value. It may throw to stop the parser. */
  onFilledRow(): void;
}

/** Collects the text of `t` and `v` elements, except that of a phonetic annotation. */
function createTextCollector() {
  let text = '';
  let isInText = false;
  let isPhonetic = false;
  return {
    onOpenTag(name: string): void {
      if (name === 'rPh') isPhonetic = true;
      isInText = !isPhonetic && (name === 't' || name === 'v');
    },
    onCloseTag(name: string): void {
      if (name === 'rPh') isPhonetic = false;
      isInText = false;
    },
    onText(part: string): void {
      if (isInText) text += part;
    },
    /** Returns the text since the last call. `_x000D_` is the format's escape for U+000D. */
    takeText(): string {
      const unescapedText = text.replace(/_x([\dA-Fa-f]{4})_/g, (_match, code: string) =>
        String.fromCharCode(parseInt(code, 16)),
      );
      text = '';
      return unescapedText.trim();
    },
  };
}

export async function parseSharedStrings(parseEntry: ParseXmlEntry, entryName: string) {
  const strings: string[] = [];
  const collector = createTextCollector();
  await parseEntry(entryName, {
    ...collector,
    onCloseTag(name) {
      collector.onCloseTag(name);
      if (name === 'si') strings.push(collector.takeText());
    },
  });
  return strings;
}

/** Returns 0 for the reference `A7`, and 27 for `AB7`. */
function parseColumnIndex(reference: string): number {
  let columnNumber = 0;
  for (const letter of reference.replace(/\d+$/, '')) {
    columnNumber = columnNumber * 26 + parseInt(letter, 36) - 9;
  }
  if (!(columnNumber > 0)) throw new FileRefusedError('damaged');
  return columnNumber - 1;
}

function convertCell(text: string, type: string, styleIndex: number, context: WorkbookContext) {
  // Type `e` is a formula error, such as #DIV/0!.
  if (text === '' || type === 'e') return '';
  if (type === 'b') return String(text === '1');
  if (type === 'd') return text.replace(/(?:T00:00:00)?(?:\.\d+)?Z?$/, '');
  if (type === 's') {
    const sharedString = context.sharedStrings[Number(text)];
    if (sharedString === undefined) throw new FileRefusedError('damaged');
    return sharedString;
  }
  const number = Number(text);
  if (type !== 'n' || Number.isNaN(number)) return text;
  return context.isDateStyle[styleIndex] ? formatSerialDate(number, context.isEpoch1904) : number;
}

/** Returns every row up to the last filled one, so that an index gives the row's number. */
export async function parseWorksheet(entryName: string, context: WorkbookContext) {
  const rows: Cell[][] = [];
  const collector = createTextCollector();
  let cells: Cell[] = [];
  let rowNumber = 0;
  let columnIndex = -1;
  let columnCount = 0;
  let type = 'n';
  let styleIndex = 0;

  function addCell(): void {
    const cell = convertCell(collector.takeText(), type, styleIndex, context);
    if (cell === '') return;
    if (columnIndex >= IMPORT_LIMITS.columnCount) throw new FileRefusedError('too-many-columns');
    while (cells.length < columnIndex) cells.push('');
    cells[columnIndex] = cell;
    columnCount = Math.max(columnCount, cells.length);
  }

  function addRow(): void {
    if (cells.length === 0) return;
    const isInOrder = rowNumber > rows.length && rowNumber <= MAX_ROW_NUMBER;
    if (!isInOrder) throw new FileRefusedError('damaged');
    context.onFilledRow();
    while (rows.length < rowNumber - 1) rows.push([]);
    rows.push(cells);
  }

  await context.parseEntry(entryName, {
    onOpenTag(name, getAttribute) {
      collector.onOpenTag(name);
      if (name === 'row') {
        rowNumber = Number(getAttribute('r') ?? rowNumber + 1);
        columnIndex = -1;
        cells = [];
      } else if (name === 'c') {
        const reference = getAttribute('r');
        columnIndex = reference ? parseColumnIndex(reference) : columnIndex + 1;
        type = getAttribute('t') ?? 'n';
        styleIndex = Number(getAttribute('s') ?? 0);
      }
    },
    onCloseTag(name) {
      collector.onCloseTag(name);
      if (name === 'c') addCell();
      else if (name === 'row') addRow();
    },
    onText: collector.onText,
  });
  // The file omits empty cells, and a last column without a heading is still part of the table.
  for (const row of rows.filter(({ length }) => length > 0)) {
    while (row.length < columnCount) row.push('');
  }
  return rows;
}
