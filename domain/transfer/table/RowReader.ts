import type { Cell, ColumnField, DateOrder, MeasureUnit } from '@/types/transfer';

import { readCellText, unescapeFormula } from '../cells/cellText';
import type { Column } from './detectColumns';
import type { TableRow } from './findTable';

/** How to read the rows of one sheet. */
export interface TableLayout {
  sheetName: string | null;
  columnsByField: Partial<Record<ColumnField, Column[]>>;
  unitsByColumnIndex: Map<number, MeasureUnit>;
  dateOrder: DateOrder;
}

const UUID = /^[\da-f]{8}-[\da-f]{4}-[1-8][\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;
const NO_COLUMNS: Column[] = [];

/** Reads the cells of one row by field, and collects the text that has no place in a record. */
export class RowReader {
  /** Set for a row that this app exported. Its text is taken literally. */
  readonly recordId: string | null;
  /** "Heading: text" lines to add to the notes. */
  readonly details: string[] = [];
  /** The lines of `details` whose cell was invalid. */
  readonly invalidDetails: string[] = [];

  constructor(
    readonly layout: TableLayout,
    private readonly row: TableRow,
  ) {
    this.recordId = this.getId('recordId');
  }

  listColumns(field: ColumnField): Column[] {
    return this.layout.columnsByField[field] ?? NO_COLUMNS;
  }

  getCell({ index }: Column): Cell {
    return this.row.cells[index] ?? '';
  }

  /** The cell with its spacing and line breaks. */
  getLiteralText(column: Column): string {
    return unescapeFormula(String(this.getCell(column)));
  }

  getColumnText(column: Column): string {
    return this.recordId ? this.getLiteralText(column).trim() : readCellText(this.getCell(column));
  }

  /** The first column of `field` that has a value in this row. */
  findColumn(field: ColumnField): Column | undefined {
    return this.listColumns(field).find((column) => this.getColumnText(column) !== '');
  }

  getText(field: ColumnField): string {
    for (const column of this.listColumns(field)) {
      const text = this.getColumnText(column);
      if (text !== '') return text;
    }
    return '';
  }

  getId(field: 'recordId' | 'tripId' | 'spotId'): string | null {
    const text = this.getText(field);
    return text !== '' && UUID.test(text) ? text : null;
  }

  formatDetail(column: Column): string {
    const text = this.getColumnText(column);
    return column.heading === '' ? text : `${column.heading}: ${text}`;
  }

  addDetail(column: Column): void {
    if (this.getColumnText(column) !== '') this.details.push(this.formatDetail(column));
  }

  markInvalid(column: Column): void {
    this.addDetail(column);
    this.invalidDetails.push(this.formatDetail(column));
  }

  /** Returns `null` for an empty cell, and for one that `parse` rejects, which is marked invalid. */
  parseField<Value>(field: ColumnField, parse: (text: string, column: Column) => Value | null) {
    const column = this.findColumn(field);
    const value = column ? parse(this.getColumnText(column), column) : null;
    if (column && value === null) this.markInvalid(column);
    return value;
  }

  /** Like `parseField`, for free text: a cell that `find` does not know is only added to the notes. */
  lookUpField<Value>(field: ColumnField, find: (text: string) => Value | null) {
    const column = this.findColumn(field);
    const value = column ? find(this.getColumnText(column)) : null;
    if (column && value === null) this.addDetail(column);
    return value;
  }
}
