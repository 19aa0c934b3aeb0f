import type { ColumnField, MeasureUnit } from '@/types/transfer';
import { foldText } from '@/utils/foldText';
import { keysOf } from '@/utils/keysOf';

import { unitNamed } from '../../units/parseMeasure';
import { UNITS } from '../../units/quantities';
import { isQuantityField, QUANTITY_RULES } from '../cells/parseQuantity';
import { findField, HEADING_FILLER_WORDS } from '../vocabulary';

export interface ParsedHeading {
  field: ColumnField | null;
  /** The units named, in order, as in "Weight (lb oz)". */
  units: MeasureUnit[];
}

/** The meaning of a heading that is only a unit. */
const FIELD_BY_UNIT: Record<MeasureUnit, ColumnField | null> = {
  mm: null,
  cm: 'length',
  in: 'length',
  m: null,
  ft: null,
  g: 'weight',
  kg: 'weight',
  oz: 'weight',
  lb: 'weight',
};
const MEASURE_UNITS = keysOf(FIELD_BY_UNIT);
const ATTACHED_FILLER = /^(?:fish|catch)|(?:type|name|caught)$/g;
const ATTACHED_UNIT = /^(.+?)(cm|mm|inches|in|kg|lbs|lb|oz|ft|g|m)$/;

function findMeasureUnit(word: string): MeasureUnit | null {
  const unit = unitNamed(word);
  return MEASURE_UNITS.find((measureUnit) => measureUnit === unit) ?? null;
}

/** Splits "BaitType", "length_in" and "Weightlbs" into lower-case words. */
function splitWords(heading: string): string[] {
  const words = foldText(heading.replace(/([a-z])([A-Z])/g, '$1 $2')).split(' ');
  return words.flatMap((word) => {
    const wordWithoutFiller = word.replace(ATTACHED_FILLER, '');
    if (!findField(word) && findField(wordWithoutFiller)) return [wordWithoutFiller];
    const [, stem = '', unit = ''] = ATTACHED_UNIT.exec(word) ?? [];
    return isQuantityField(findField(stem) ?? '') ? [stem, unit] : [word];
  });
}

function findHeadingField(words: string[], [unit]: MeasureUnit[]): ColumnField | null {
  const exactField = findField(words.join(' '));
  if (exactField) return exactField;
  if (words.at(-1) === 'id') return 'ignore';

  const isUtc = words.includes('utc') || words.includes('gmt');
  const mainWords = words.filter(
    (word) =>
      !findMeasureUnit(word) && !HEADING_FILLER_WORDS.has(word) && !/^(utc|gmt)$/.test(word),
  );
  if (mainWords.length === 0) return unit ? FIELD_BY_UNIT[unit] : null;
  const field = findField(mainWords.join(' '));
  return isUtc && (field === 'date' || field === 'time') ? 'utcTime' : field;
}

export function parseHeading(heading: string): ParsedHeading {
  const words = splitWords(heading);
  // "in" before another unit is a preposition, as in "Length in cm".
  const units = words
    .flatMap((word) => findMeasureUnit(word) ?? [])
    .filter((unit, index, all) => unit !== 'in' || index === all.length - 1);
  const field =
    findHeadingField(words, units) ??
    findHeadingField(splitWords(heading.replace(/[([].*/, '')), []);
  return { field, units };
}

/** The units in `heading` that can measure `field`. */
export function listHeadingUnits(heading: string, field: ColumnField): MeasureUnit[] {
  if (!isQuantityField(field)) return [];
  const { dimension } = UNITS[QUANTITY_RULES[field].stored];
  return parseHeading(heading).units.filter((unit) => UNITS[unit].dimension === dimension);
}
