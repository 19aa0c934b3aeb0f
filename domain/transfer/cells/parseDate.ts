import type { DateOrder } from '@/types/transfer';
import { foldText } from '@/utils/foldText';
import { DAY_MS } from '@/utils/time';

import { MONTH_NAMES } from '../vocabulary';
import { convertDayFraction, parseTime } from './parseTime';

export interface ParsedDate {
  /** Midnight UTC of the calendar day. */
  dayMs: number;
  /** Since midnight. `null` if the text has no time. */
  timeMs: number | null;
  /** Minutes ahead of UTC, if the text states them. */
  offsetMinutes: number | null;
}

const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const SERIAL_NUMBER = /^[1-7]\d{4}(?:[.,]\d+)?$/;
const MIN_YEAR = 1901;
const MAX_YEAR = 2100;
/** Two-digit years from this one on are in the 1900s. */
const CENTURY_PIVOT_YEAR = 60;
const UTC_OFFSET = /(?:Z|(?:UTC|GMT)?([+-])(\d{1,2}):?(\d{2})?|UTC|GMT)\)?$/;
const TRAILING_TIME =
  /(?:T|,? (?:(?:at|kl\.?|om|um|à) )?)(\d{1,2}[:.hu]\d{2}(?::\d{2}(?:[.,]\d+)?)?(?: ?[ap]\.?m\.?| uhr| uur)?) ?(Z|UTC|GMT|(?:UTC|GMT)?[+-]\d{1,2}:?(?:\d{2})?)?$/i;
const NUMERIC_DATE = /^(\d{1,4})[-/.](\d{1,2})[-/.](\d{1,4})$/;

/** Reads a trailing "Z", "+02:00" or "UTC-6" as minutes ahead of UTC. */
export function parseUtcOffset(text: string): number | null {
  const match = UTC_OFFSET.exec(text);
  if (!match) return null;
  const [, sign, hours = '0', minutes = '0'] = match;
  const offset = Number(hours) * 60 + Number(minutes);
  if (offset > 14 * 60) return null;
  return sign === '-' ? 0 - offset : offset;
}

function createDayMs(yearText: string, month: number, dayText: string): number | null {
  if (yearText.length !== 2 && yearText.length !== 4) return null;
  let year = Number(yearText);
  if (yearText.length === 2) year += year < CENTURY_PIVOT_YEAR ? 2000 : 1900;
  const day = Number(dayText);
  const dayMs = Date.UTC(year, month - 1, day);
  const isValid =
    year >= MIN_YEAR &&
    year <= MAX_YEAR &&
    month >= 1 &&
    month <= 12 &&
    day >= 1 &&
    dayMs < Date.UTC(year, month, 1);
  return isValid ? dayMs : null;
}

/** Returns 1 to 12 for a month's name or abbreviation, and 0 for any other word. */
function findMonth(word: string): number {
  if (word.length < 3 || word === 'jui') return 0;
  return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))) + 1;
}

function parseNumericDay([first = '', second = '', third = '']: string[], order: DateOrder) {
  if (first.length === 4 || (order === 'ymd' && third.length !== 4)) {
    return createDayMs(first, Number(second), third);
  }
  if (order === 'ymd') return null;
  return order === 'dmy'
    ? createDayMs(third, Number(second), first)
    : createDayMs(third, Number(first), second);
}

function parseDay(text: string, order: DateOrder): number | null {
  const numeric = NUMERIC_DATE.exec(text) ?? /^(\d{4}|\d{2})(\d{2})(\d{2})$/.exec(text);
  if (numeric) return parseNumericDay(numeric.slice(1), order);

  const foldedText = foldText(text);
  const numbers: string[] = foldedText.match(/\d+/g) ?? [];
  // The last match, because a weekday comes first and French "mar." is also Tuesday.
  const month = (foldedText.match(/[a-z]+/g) ?? []).map(findMonth).findLast(Boolean);
  if (!month)
    return numbers.length === 3 && !text.includes(':') ? parseNumericDay(numbers, order) : null;
  if (numbers.length !== 2) return null;
  const [first = '', second = ''] = numbers;
  return first.length === 4 ? createDayMs(first, month, second) : createDayMs(second, month, first);
}

/**
 * Reads a date with an optional time: numeric, with a month name, or as a spreadsheet serial
 * number. `order` applies only to a numeric date that does not start with a four-digit year.
 */
export function parseDate(text: string, order: DateOrder): ParsedDate | null {
  if (SERIAL_NUMBER.test(text)) {
    const serial = Number(text.replace(',', '.'));
    const dayMs = SERIAL_EPOCH_MS + Math.floor(serial) * DAY_MS;
    return { dayMs, timeMs: convertDayFraction(serial) || null, offsetMinutes: null };
  }
  const timeMatch = TRAILING_TIME.exec(text);
  const dayMs = parseDay(timeMatch ? text.slice(0, timeMatch.index) : text, order);
  if (dayMs === null) return null;
  if (!timeMatch) return { dayMs, timeMs: null, offsetMinutes: null };
  const [, timeText = '', offsetText = ''] = timeMatch;
  const timeMs = parseTime(timeText);
  return timeMs === null ? null : { dayMs, timeMs, offsetMinutes: parseUtcOffset(offsetText) };
}

export function isDate(text: string): boolean {
  return (parseDate(text, 'dmy') ?? parseDate(text, 'mdy')) !== null;
}
