import type { Span } from '@/types/measures';
import { roundTo } from '@/utils/maths';
import { readingsOfNumber } from '@/utils/readNumber';

import { convert, UNITS, type Unit } from './quantities';

const UNIT_WORDS: Partial<Record<Unit, string>> = {
  m: 'meter meters metre metres mètre mètres',
  cm: 'centimeter centimeters centimetre centimetres zentimeter centimètres',
  in: 'inch inches ins " ” ″',
  ft: "foot feet ' ’ ′",
  kg: 'kgs kilo kilos kilogram kilograms kilogramm',
  g: 'gr gram grams gramm gramme grammes',
  lb: 'lbs pound pounds',
  oz: 'ounce ounces',
  '°C': 'c celsius',
  '°F': 'f fahrenheit',
  hPa: 'mb mbar',
  kn: 'kt kts knots',
};

const UNIT_OF_WORD = new Map(
  (Object.keys(UNITS) as Unit[]).flatMap((unit) =>
    [unit.toLowerCase(), ...(UNIT_WORDS[unit]?.split(' ') ?? [])].map((word) => [word, unit]),
  ),
);

export function unitNamed(word: string): Unit | undefined {
  return UNIT_OF_WORD.get(word.toLowerCase().replace(/[\s.]/g, '').replace('º', '°'));
}

export type MeasureProblem = 'not-a-number' | 'wrong-unit' | 'out-of-range' | 'ambiguous';
export type ParsedMeasure = { value: number } | { problem: MeasureProblem };

/** A number, which may hold group marks or a fraction, and the unit after it. */
const AMOUNT =
  /([-−+]?[.,]?[\d¼-¾⅓-⅞](?:(?:[\d.,\s/]|['’](?=\d{3}))*[\d¼-¾⅓-⅞])?)[.,]?\s*([^\d¼-¾⅓-⅞]*)/gy;
const REMAINDER_UNIT: Partial<Record<Unit, Unit>> = { lb: 'oz', ft: 'in', m: 'cm', kg: 'g' };

/**
 * Reads a measure as people type it: "3,5", "1 250 g", "7 lb 4 oz", "21 ½ in". Where a mark could
 * be a decimal or a group mark, the bounds decide; if both readings fit them, it is ambiguous.
 */
export function parseMeasure(
  text: string,
  { assumed, stored, bounds }: { assumed: Unit; stored: Unit; bounds: Span },
): ParsedMeasure {
  const amounts = [...text.trim().matchAll(AMOUNT)];
  if (amounts.length === 0 || amounts.length > 2) return { problem: 'not-a-number' };

  let totals = [0];
  let previous: Unit | undefined;
  for (const [, figure = '', word = ''] of amounts) {
    const expected: Unit | undefined = previous ? REMAINDER_UNIT[previous] : assumed;
    const unit: Unit | undefined = /^°?\s*$/.test(word) ? expected : unitNamed(word);
    const readings = readingsOfNumber(figure);
    if (
      readings.length === 0 ||
      (amounts.length > 1 && (!unit || (previous && unit !== expected)))
    ) {
      return { problem: 'not-a-number' };
    }
    if (!unit || UNITS[unit].dimension !== UNITS[stored].dimension)
      return { problem: 'wrong-unit' };
    totals = totals.flatMap((total) =>
      readings.map((value) => total + convert(value, unit, stored)),
    );
    previous = unit;
  }

  const [value, rival] = totals
    .map((total) => roundTo(total, 6))
    .filter((total) => total >= bounds[0] && total <= bounds[1]);
  if (value === undefined) return { problem: 'out-of-range' };
  return rival === undefined ? { value } : { problem: 'ambiguous' };
}
