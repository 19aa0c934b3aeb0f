import type { Instant } from '@/types/measures';
import type { ColumnField } from '@/types/transfer';
import { findTimeZoneWithOffset } from '@/utils/findTimeZoneWithOffset';
import { convertWallClock, isTimeZone } from '@/utils/localTime';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';

import { parseDate, parseUtcOffset, type ParsedDate } from '../cells/parseDate';
import { parseDecimal } from '../cells/parseQuantity';
import { convertDayFraction, parseTime, splitTimeRange } from '../cells/parseTime';
import type { Column } from './detectColumns';
import type { RowReader } from './RowReader';

/** The sort key of a row without a time. Its records are marked with `isTimeUnknown`. */
const DEFAULT_TIME_MS = 12 * HOUR_MS;
const OFFSET_STEP_MINUTES = 15;

export interface RowTimes {
  timeZone: string;
  /** Midnight UTC of the row's calendar day. */
  dayMs: number;
  caughtAt: Instant;
  /** Whether the row states a time of the catch or a start of the session. */
  hasTime: boolean;
  /** Whether `caughtAt` is the stated time of the catch, and not the start of its session. */
  hasCatchTime: boolean;
  /** The bounds of the session, where the row states them. */
  start: Instant | null;
  end: Instant | null;
}

/** The row's date, from one column or from day, month and year columns. */
export function getDateText(row: RowReader): string {
  const dateText = row.getText('date') || row.getText('utcTime');
  if (dateText !== '' || row.getText('day') === '') return dateText;
  const year = row.getText('year') || (findSheetYear(row) ?? '');
  return `${year.padStart(4, '20')} ${row.getText('month')} ${row.getText('day')}`;
}

function findSheetYear({ layout }: RowReader): string | undefined {
  return /\b(?:19|20)\d\d\b/.exec(layout.sheetName ?? '')?.[0];
}

/** A date without a year takes it from a year column or from the sheet's name. */
export function parseRowDate(row: RowReader, dateText: string): ParsedDate | null {
  const date = parseDate(dateText, row.layout.dateOrder);
  if (date || !/[a-z]|\.$/i.test(dateText)) return date;
  const year = row.getText('year') || findSheetYear(row);
  return year ? parseDate(`${dateText} ${year}`, 'dmy') : null;
}

/** Reads "Europe/Oslo", "America/New York", "UTC-6" or "Europe/Oslo (UTC+02:00)". */
function parseTimeZone(text: string) {
  const name = text.replace(/ ?\(.*/, '').replaceAll(' ', '_');
  if (isTimeZone(name)) return { name, offset: text.includes('(') ? parseUtcOffset(text) : null };
  const offset = parseUtcOffset(text);
  return offset === null ? null : { name: null, offset };
}

function isDayFraction(value: number, { samples }: Column): boolean {
  return value < 1 && samples.every((sample) => (parseDecimal(sample) ?? 0) < 1);
}

/** Returns one time, or two for a range. The date in a date-time cell is ignored. */
function parseTimeCell(text: string, column: Column): number[] | null {
  const number = parseDecimal(text);
  if (number !== null && isDayFraction(number, column)) return [convertDayFraction(number)];
  const timeText = text.replace(/^\d+[-/.]\d+[-/.]\d+[ T]/, '');
  const times = splitTimeRange(timeText).map(parseTime);
  return times.every((timeMs) => timeMs !== null) ? times : null;
}

/** The offset between a local and a UTC column, if the row has both. */
function deriveOffset(row: RowReader, wallMs: number): number | null {
  const utcText = row.getText('utcTime');
  if (utcText === '') return null;
  if (row.getText('date') === '') return 0;
  const utc = parseDate(utcText, row.layout.dateOrder);
  if (!utc || utc.timeMs === null) return null;
  const minutes = (wallMs - utc.dayMs - utc.timeMs) / MINUTE_MS;
  const offset = Math.round(minutes / OFFSET_STEP_MINUTES) * OFFSET_STEP_MINUTES;
  return Math.abs(offset) <= 14 * 60 ? offset : null;
}

/** Keeps the file's local time where its offset contradicts the zone. UTC says nothing of the zone. */
function chooseTimeZone(expectedZone: string, at: Instant, offset: number | null): string {
  return offset ? findTimeZoneWithOffset(offset, at, expectedZone) : expectedZone;
}

/** `defaultZone` applies unless the row names a zone or an offset. */
export function readTimes(row: RowReader, date: ParsedDate, defaultZone: string): RowTimes {
  const readClock = (field: ColumnField) => row.parseField(field, parseTimeCell) ?? [];
  const [timeMs = date.timeMs ?? undefined, rangeEndMs] = readClock('time');
  const [statedStartMs] = readClock('startTime');
  const endDate = row.parseField('endDate', (text) => parseRowDate(row, text));
  const [endMs = rangeEndMs ?? endDate?.timeMs ?? undefined] = readClock('endTime');
  const hasEnd = endMs !== undefined || endDate !== null;
  const startMs = statedStartMs ?? (hasEnd ? (timeMs ?? endMs ?? DEFAULT_TIME_MS) : undefined);

  // In a session across midnight, a time before its start is on the next day.
  const isOvernight = startMs !== undefined && endMs !== undefined && endMs < startMs;
  const getWallMs = (clockMs: number) =>
    date.dayMs + clockMs + (isOvernight && clockMs <= endMs ? DAY_MS : 0);
  const wallMs = getWallMs(timeMs ?? startMs ?? DEFAULT_TIME_MS);
  const endClockMs = endMs ?? startMs ?? DEFAULT_TIME_MS;
  const endWallMs = endDate ? endDate.dayMs + endClockMs : getWallMs(endClockMs);

  const statedZone = row.parseField('timeZone', parseTimeZone);
  const expectedZone = statedZone?.name ?? defaultZone;
  const offset = date.offsetMinutes ?? statedZone?.offset ?? deriveOffset(row, wallMs);
  const caughtAt =
    offset === null ? convertWallClock(wallMs, expectedZone) : wallMs - offset * MINUTE_MS;
  const timeZone = statedZone?.name ?? chooseTimeZone(expectedZone, caughtAt, offset);
  const convertToInstant = (otherWallMs: number) =>
    otherWallMs === wallMs ? caughtAt : convertWallClock(otherWallMs, timeZone);

  return {
    timeZone,
    dayMs: date.dayMs,
    caughtAt,
    hasTime: timeMs !== undefined || statedStartMs !== undefined,
    hasCatchTime: timeMs !== undefined && (statedStartMs !== undefined || !hasEnd),
    start: startMs === undefined ? null : convertToInstant(date.dayMs + startMs),
    end: hasEnd ? convertToInstant(endWallMs) : null,
  };
}
