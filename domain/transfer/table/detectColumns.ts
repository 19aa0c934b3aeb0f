import type { ColumnField } from '@/types/transfer';

import { readCellText } from '../cells/cellText';
import type { SpeciesMatcher } from '../cells/createSpeciesMatcher';
import { isDate } from '../cells/parseDate';
import { parseFishCount } from '../cells/parseQuantity';
import { parseTally } from '../cells/parseTally';
import { parseTime } from '../cells/parseTime';
import { findRecordType, findWater, ID_HEADINGS } from '../vocabulary';
import type { Table } from './findTable';
import { parseHeading } from './parseHeading';

export interface Column {
  index: number;
  /** `''` if the column has none. */
  heading: string;
  field: ColumnField;
  /** The first non-empty cells. */
  samples: string[];
}

const SAMPLE_COUNT = 40;
const FISH_FIELDS: ColumnField[] = [
  'species',
  'scientificName',
  'speciesCount',
  'tally',
  'length',
  'weight',
  'count',
];
const NAME_HEADING = /^(name|namn|naam|nom|navn|title|waypoint)$/i;

export function hasField(columns: readonly Column[], ...fields: ColumnField[]): boolean {
  return columns.some(({ field }) => fields.includes(field));
}

export function hasDates(columns: readonly Column[]): boolean {
  const hasDateParts = hasField(columns, 'day') && hasField(columns, 'month');
  return hasField(columns, 'date', 'utcTime') || hasDateParts;
}

/** Whether the rows are waypoints: positions, with nothing about fish or sessions. */
export function isSpotList(columns: readonly Column[]): boolean {
  return hasField(columns, 'position', 'latitude') && !hasField(columns, ...FISH_FIELDS, 'endTime');
}

function listSamples({ rows }: Table, columnIndex: number): string[] {
  const samples: string[] = [];
  for (const { cells } of rows) {
    const text = readCellText(cells[columnIndex]);
    if (text !== '') samples.push(text);
    if (samples.length === SAMPLE_COUNT) break;
  }
  return samples;
}

function isMostly({ samples }: Column, predicate: (text: string) => unknown): boolean {
  return samples.length > 0 && samples.filter(predicate).length >= samples.length / 2;
}

function isRowNumberColumn({ samples }: Column): boolean {
  const steps = samples.slice(1).map((text, index) => Number(text) - Number(samples[index]));
  return steps.length >= 4 && steps.filter((step) => step === 1).length >= 0.9 * steps.length;
}

const isCount = (text: string) => parseFishCount(text) !== null;
const isTally = (text: string) => /\d/.test(text) && parseTally(text, 'dmy') !== null;

/** Corrects the field that a heading suggests where the cells below it say otherwise. */
function checkFieldAgainstSamples(column: Column, matcher: SpeciesMatcher): ColumnField {
  const { field, heading, samples } = column;
  const holdsCounts = isMostly(column, isCount);
  if (field === 'count' && isRowNumberColumn(column)) return 'ignore';
  if (field === 'species' && holdsCounts) return isRowNumberColumn(column) ? 'ignore' : 'count';
  if (field === 'species' && isMostly(column, isTally)) return 'tally';
  if (field === 'detail' && holdsCounts && matcher.findSpeciesId(heading)) return 'speciesCount';
  if (field === 'recordType' && !isMostly(column, findRecordType)) return 'detail';
  if (field === 'water' && samples.length > 0 && !isMostly(column, findWater)) return 'detail';
  if (field === 'day' && !holdsCounts) return 'detail';
  return field;
}

/** Assigns each essential field that no heading names to the first column whose cells fit it. */
function assignFieldsByContent(columns: Column[], matcher: SpeciesMatcher): void {
  function assignField(field: ColumnField, predicate: (text: string) => unknown) {
    const column = columns.find(
      (candidate) => candidate.field === 'detail' && isMostly(candidate, predicate),
    );
    if (column && !hasField(columns, field)) column.field = field;
  }

  const startColumn = columns.find(
    (column) => ['startTime', 'time'].includes(column.field) && isMostly(column, isDate),
  );
  if (!hasDates(columns) && startColumn) startColumn.field = 'date';
  if (!hasDates(columns)) assignField('date', isDate);
  if (!hasField(columns, 'scientificName', 'tally', 'speciesCount')) {
    assignField('species', matcher.findSpeciesId);
  }
  // Under an unknown heading, a time may be the sunrise and a weight that of the lure.
  if (columns.every(({ heading }) => heading === '')) {
    assignField('species', (text) => !/\d/.test(text));
    assignField('time', (text) => text.includes(':') && parseTime(text) !== null);
    assignField('length', (text) => /^[\d.,½ ]+(cm|in|")$/i.test(text));
    assignField('weight', (text) => /^[\d., ]+(kg|g|lbs?|oz)\b/i.test(text));
  }
}

/** Decides what each column holds, from its heading and its cells. */
export function detectColumns(table: Table, matcher: SpeciesMatcher): Column[] {
  const columnCount =
    table.headings.length || table.rows.reduce((max, { cells }) => Math.max(max, cells.length), 0);
  const isExported = table.headings.includes(ID_HEADINGS.recordId);
  const columns = Array.from({ length: columnCount }, (_, index): Column => {
    const heading = table.headings[index] ?? '';
    const field = heading === '#' ? 'count' : (parseHeading(heading).field ?? 'detail');
    const column = { index, heading, field, samples: listSamples(table, index) };
    return isExported ? column : { ...column, field: checkFieldAgainstSamples(column, matcher) };
  });
  assignFieldsByContent(columns, matcher);

  const nameColumn = columns.find(({ heading }) => NAME_HEADING.test(heading));
  if (nameColumn && isSpotList(columns)) nameColumn.field = 'spot';
  return columns;
}
