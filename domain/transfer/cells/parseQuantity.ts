import type { Span } from '@/types/measures';
import type { Cell, MeasureUnit } from '@/types/transfer';
import { roundTo } from '@/utils/maths';

import { LIMITS } from '../../records/limits';
import { parseMeasure, unitNamed } from '../../units/parseMeasure';
import { convert } from '../../units/quantities';
import { readCellText } from './cellText';

interface QuantityRule {
  stored: MeasureUnit;
  bounds: Span;
  /** The units offered for a column that names none, the first metric and the second imperial. */
  units: readonly [MeasureUnit, MeasureUnit, ...MeasureUnit[]];
}

// prettier-ignore
export const QUANTITY_RULES = {
  length: { stored: 'cm', bounds: LIMITS.fishLengthCm, units: ['cm', 'in', 'mm'] },
  weight: { stored: 'kg', bounds: LIMITS.fishWeightKg, units: ['kg', 'lb', 'g', 'oz'] },
  depth: { stored: 'm', bounds: LIMITS.depthM, units: ['m', 'ft'] },
} as const satisfies Record<string, QuantityRule>;
export type QuantityField = keyof typeof QUANTITY_RULES;

const DECIMAL_NUMBER = /^[-+]?(?:\d+[.,]?\d*|[.,]\d+)(?:e[-+]?\d+)?$/i;
const POSSIBLY_GROUPED = /^([1-9]\d{0,2})[.,](\d{3}) ?(\D*)$/;
/** British logs write 12 lb 8 oz as "12-8". */
const POUNDS_AND_OUNCES = /^(\d+) ?[-: ] ?(0?\d|1[0-5])$/;

export function isQuantityField(field: string): field is QuantityField {
  return field in QUANTITY_RULES;
}

/** Reads a number without group marks, with a decimal point or comma. */
export function parseDecimal(text: string): number | null {
  return DECIMAL_NUMBER.test(text) ? Number(text.replace(',', '.')) : null;
}

/** Rewrites "1,250" unambiguously. Only grams and millimetres run into the thousands. */
function resolveGroupMark(text: string, columnUnit: MeasureUnit): string {
  const [, leadingDigits, trailingDigits, unitWord = ''] = POSSIBLY_GROUPED.exec(text) ?? [];
  if (!leadingDigits) return text;
  const unit = unitNamed(unitWord) ?? columnUnit;
  return unit === 'g' || unit === 'mm'
    ? `${leadingDigits}${trailingDigits}${unitWord}`
    : `${leadingDigits}.${trailingDigits}0${unitWord}`;
}

/** Returns the cell's value in the stored unit of `field`, or `null` if it is invalid. */
export function parseQuantity(cell: Cell, field: QuantityField, unit: MeasureUnit): number | null {
  const { stored, bounds } = QUANTITY_RULES[field];
  const text = typeof cell === 'number' ? String(cell) : resolveGroupMark(readCellText(cell), unit);
  const number = parseDecimal(text);
  if (number !== null) {
    const value = roundTo(convert(number, unit, stored), 6);
    return value >= bounds[0] && value <= bounds[1] ? value : null;
  }
  const measureText = unit === 'lb' ? text.replace(POUNDS_AND_OUNCES, '$1 lb $2 oz') : text;
  const parsed = parseMeasure(measureText, { assumed: unit, stored, bounds });
  return 'value' in parsed ? parsed.value : null;
}

/** Reads a number of fish, including 0, as in "3", "3.0" or "3 st". */
export function parseFishCount(text: string): number | null {
  const count = parseDecimal(text.replace(/ ?(?:x|st|stk|stück|stuks|pcs)\.?$/i, ''));
  const isValid = count !== null && Number.isInteger(count) && count >= 0;
  return isValid && count <= LIMITS.fishCount[1] ? count : null;
}
