// Reads the fields of a row that need neither the guide nor the user's records.
import type { Position } from '@/types/measures';
import type { CatchFields } from '@/types/records';

import { readCellText } from '../cells/cellText';
import { isMissingFix, parseCombinedPosition, parsePosition } from '../cells/parsePosition';
import { parseQuantity, type QuantityField } from '../cells/parseQuantity';
import { findBoolean, findFate } from '../vocabulary';
import type { RowReader } from './RowReader';

/** Logs write zero for a fish that was not measured. */
const ZERO_MEASURE = /^0[^1-9]*$/;
/** Under a heading such as "lb.oz", 12.08 is 12 lb 8 oz. */
const POUNDS_DOT_OUNCES_HEADING = /lbs?\W*oz/i;

export function readQuantity(row: RowReader, field: QuantityField): number | null {
  if (field !== 'depth' && ZERO_MEASURE.test(row.getText(field))) return null;
  return row.parseField(field, (text, column) => {
    const unit = row.layout.unitsByColumnIndex.get(column.index);
    if (unit === 'lb' && POUNDS_DOT_OUNCES_HEADING.test(column.heading)) {
      return parseQuantity(text.replace(/^(\d+)\.(\d+)$/, '$1-$2'), field, unit);
    }
    return unit ? parseQuantity(row.getCell(column), field, unit) : null;
  });
}

/** Adds up separate columns for pounds and ounces. */
export function readWeightKg(row: RowReader): number | null {
  const findWeightColumn = (unit: string) =>
    row
      .listColumns('weight')
      .find(({ index }) => row.layout.unitsByColumnIndex.get(index) === unit);
  const ouncesColumn = findWeightColumn('oz');
  const poundsColumn = ouncesColumn && findWeightColumn('lb');
  if (!ouncesColumn || !poundsColumn) return readQuantity(row, 'weight');

  const text = `${row.getColumnText(poundsColumn) || 0} lb ${row.getColumnText(ouncesColumn) || 0} oz`;
  if (ZERO_MEASURE.test(text)) return null;
  const weightKg = parseQuantity(text, 'weight', 'lb');
  if (weightKg === null) {
    row.markInvalid(poundsColumn);
    row.addDetail(ouncesColumn);
  }
  return weightKg;
}

export function readPosition(row: RowReader): Position | null {
  const position =
    parsePosition(row.getText('latitude'), row.getText('longitude')) ??
    row.parseField('position', parseCombinedPosition);
  if (position) return isMissingFix(position) ? null : position;
  for (const column of [row.findColumn('latitude'), row.findColumn('longitude')]) {
    if (column) row.markInvalid(column);
  }
  return null;
}

type Fate = NonNullable<CatchFields['fate']>;

function parseFate(text: string, fateIfYes: Fate, fateIfNo: Fate): Fate | null {
  const answer = findBoolean(text);
  if (answer === null) return findFate(text);
  return answer === 'yes' ? fateIfYes : fateIfNo;
}

export function readFate(row: RowReader): Fate | null {
  return (
    row.lookUpField('fate', findFate) ??
    row.lookUpField('kept', (text) => parseFate(text, 'kept', 'released')) ??
    row.lookUpField('released', (text) => parseFate(text, 'released', 'kept'))
  );
}

/** The notes columns, then the details. Call it after every other field has been read. */
export function readNotes(row: RowReader): string {
  const notes = row.listColumns('notes').flatMap((column) => {
    const text = row.getLiteralText(column);
    if (row.recordId) return text || [];
    return readCellText(text) === '' ? [] : text.replaceAll('\0', '').trim();
  });
  for (const column of row.listColumns('detail')) row.addDetail(column);
  return [...notes, ...row.details].join('\n');
}
