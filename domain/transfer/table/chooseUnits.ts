import type { MeasureUnit } from '@/types/transfer';
import { mean } from '@/utils/maths';
import { readingsOfNumber } from '@/utils/readNumber';

import { convert } from '../../units/quantities';
import { readCellText } from '../cells/cellText';
import type { SpeciesMatcher } from '../cells/createSpeciesMatcher';
import { parseQuantity, QUANTITY_RULES, type QuantityField } from '../cells/parseQuantity';
import type { ImportReport } from '../createImportReport';
import type { ImportContext } from '../ImportContext';
import type { Column } from './detectColumns';
import type { TableRow } from './findTable';
import { listHeadingUnits } from './parseHeading';

const SAMPLE_ROW_COUNT = 100;
const UNKNOWN_SPECIES_LENGTH_CM = 40;
/** Fulton's condition factor of 1, in kilograms per cubic centimetre of length. */
const KG_PER_CUBIC_CM = 1e-5;
const IMPERIAL_UNITS: MeasureUnit[] = ['in', 'ft', 'lb', 'oz'];
/**
 * Added to the mean log error of a unit from the unexpected system. For weight it exceeds
 * ln(2.2), because the size of a fish alone cannot tell pounds from kilograms.
 */
const OTHER_SYSTEM_PENALTY = { length: 0.3, weight: 0.85, depth: 1 };
const NUMBER_WITHOUT_UNIT = /^[\d.,¼-¾⅛-⅞/ :-]+$|^[\d.,]+e[-+]?\d+$|^\d+['’]\d{3}$/i;

/**
 * Returns the unit of each length, weight and depth column, by column index. Where neither heading
 * nor cell names one it asks, and suggests the unit that gives the most plausible fish.
 */
export function chooseUnits(
  rows: TableRow[],
  columns: Column[],
  context: ImportContext,
  matcher: SpeciesMatcher,
  report: ImportReport,
): Map<number, MeasureUnit> {
  const unitsByIndex = new Map<number, MeasureUnit>();
  const speciesColumn = columns.find(({ field }) => field === 'species');
  const lengthColumn = columns.find(({ field }) => field === 'length');
  let isImperial = context.units === 'imperial';

  function estimateLengthCm({ cells }: TableRow): number {
    const unit = lengthColumn && unitsByIndex.get(lengthColumn.index);
    const lengthCm = unit && parseQuantity(cells[lengthColumn.index] ?? '', 'length', unit);
    if (lengthCm) return lengthCm;
    const speciesId =
      speciesColumn && matcher.findSpeciesId(readCellText(cells[speciesColumn.index]));
    if (!speciesId) return UNKNOWN_SPECIES_LENGTH_CM;
    const [shortestCm, longestCm] = context.catalog.species[speciesId].usualCm;
    return Math.sqrt(shortestCm * longestCm);
  }

  function suggestUnit(field: QuantityField, columnIndex: number, sampleRows: TableRow[]) {
    const { units, stored } = QUANTITY_RULES[field];
    const costs = units.map((unit) => {
      const logErrors = sampleRows.flatMap((row) => {
        const readings = readingsOfNumber(readCellText(row.cells[columnIndex])).filter(
          (reading) => reading > 0,
        );
        if (field === 'depth' || readings.length === 0) return [];
        const lengthCm = estimateLengthCm(row);
        const expected = field === 'length' ? lengthCm : KG_PER_CUBIC_CM * lengthCm ** 3;
        const ratios = readings.map((reading) => convert(reading, unit, stored) / expected);
        return Math.min(...ratios.map((ratio) => Math.abs(Math.log(ratio))));
      });
      const penalty =
        IMPERIAL_UNITS.includes(unit) === isImperial ? 0 : OTHER_SYSTEM_PENALTY[field];
      return penalty + (logErrors.length > 0 ? mean(logErrors) : 0);
    });
    return units[costs.indexOf(Math.min(...costs))] ?? stored;
  }

  function askForUnit(field: QuantityField, { index, heading }: Column): MeasureUnit | null {
    const sampleRows: TableRow[] = [];
    for (const row of rows) {
      if (NUMBER_WITHOUT_UNIT.test(readCellText(row.cells[index]))) sampleRows.push(row);
      if (sampleRows.length === SAMPLE_ROW_COUNT) break;
    }
    if (!sampleRows[0]) return null;
    return report.askQuestion({
      kind: 'unit',
      subject: heading || `#${index + 1}`,
      example: readCellText(sampleRows[0].cells[index]),
      options: QUANTITY_RULES[field].units,
      answer: suggestUnit(field, index, sampleRows),
    });
  }

  // In this order, because the length's unit is evidence for the other two.
  for (const field of ['length', 'weight', 'depth'] as const) {
    for (const column of columns.filter((candidate) => candidate.field === field)) {
      const unit = listHeadingUnits(column.heading, field)[0] ?? askForUnit(field, column);
      if (unit) isImperial = IMPERIAL_UNITS.includes(unit);
      unitsByIndex.set(column.index, unit ?? QUANTITY_RULES[field].stored);
    }
  }
  return unitsByIndex;
}
