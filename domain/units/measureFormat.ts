import type { Span, UnitSystem } from '@/types/measures';
import { roundTo } from '@/utils/maths';

import {
  convert,
  displayFor,
  entryUnit,
  QUANTITIES,
  type Display,
  type Quantity,
} from './quantities';

const NO_BREAK = '\u00a0';

/** The fractions of an ounce that tackle is sold in. */
// prettier-ignore
const TRADE_OUNCES: Span[] = [[1, 64], [1, 32], [1, 16], [1, 8], [3, 16], [1, 4], [3, 8], [1, 2], [5, 8], [3, 4], [7, 8]];

function tradeOunces(ounces: number): string {
  const miss = ([top, bottom]: Span) => Math.abs(top / bottom - ounces);
  return TRADE_OUNCES.reduce((best, next) => (miss(next) < miss(best) ? next : best)).join('/');
}

function poundsAndOunces(weightKg: number): string {
  const ounces = Math.max(1, Math.round(convert(weightKg, 'kg', 'oz')));
  const rest = `${ounces % 16}${NO_BREAK}oz`;
  return ounces < 16 ? rest : `${Math.floor(ounces / 16)}${NO_BREAK}lb ${rest}`;
}

/** Writes numbers and stored measures for one locale and system of units. */
export function measureFormat(locale: string, system: UnitSystem) {
  const formats = new Map<string, Intl.NumberFormat>();
  let percentFormat: Intl.NumberFormat | undefined;

  function digits(value: number, { decimals, padded }: Omit<Display, 'unit'>): string {
    const grouped = Math.abs(value) >= 10_000;
    const key = `${decimals} ${padded} ${grouped}`;
    const format =
      formats.get(key) ??
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: padded ? decimals : 0,
        maximumFractionDigits: decimals,
        useGrouping: grouped,
      });
    formats.set(key, format);
    // Adding zero turns a rounded -0 into 0.
    return format.format(roundTo(value, decimals) + 0);
  }

  /** The figure and its unit apart, for layouts that set them differently. */
  function parts(name: Quantity, value: number | Span) {
    const [low, high] = typeof value === 'number' ? [value, value] : value;
    const display = displayFor(name, system, high);
    const ends = [low, high].map((end) => {
      const amount = convert(end, QUANTITIES[name].stored, display.unit);
      const isFraction = display.unit === 'oz' && amount > 0 && amount < 0.94;
      return isFraction ? tradeOunces(amount) : digits(amount, display);
    });
    return { figure: [...new Set(ends)].join('–'), unit: display.unit };
  }

  function formatPercent(share: number): string {
    percentFormat ??= new Intl.NumberFormat(locale, { style: 'percent' });
    return percentFormat.format(share);
  }

  return {
    parts,
    number: (value: number, decimals = 0) => digits(value, { decimals }),
    percent: formatPercent,
    /** A value or range with its unit, such as "2–4 m". */
    measure(name: Quantity, value: number | Span): string {
      if (name === 'fishKg' && system === 'imperial' && typeof value === 'number') {
        return poundsAndOunces(value);
      }
      const { figure, unit } = parts(name, value);
      return `${figure}${NO_BREAK}${unit}`;
    },
    entryUnit: (name: Quantity) => entryUnit(name, system),
    /** A stored value as it starts in a form field, with more decimals than a display has. */
    entryText(name: Quantity, value: number | null): string {
      if (value === null) return '';
      const amount = convert(value, QUANTITIES[name].stored, entryUnit(name, system));
      return digits(amount, { decimals: name === 'fishKg' && system === 'metric' ? 3 : 2 });
    },
  };
}
