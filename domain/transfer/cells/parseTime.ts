import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/time';

const FILLER_WORDS = /^(?:kl|ca|at|om|um|vers)\.? ?|^~| ?(?:uhr|uur|hrs)$/g;
const CLOCK =
  /^(\d{1,2})(?: ?[:.,hu] ?(\d{2})?|(\d{2}))?(?:[:.](\d{2})(?:[.,]\d+)?)? ?(?:([ap])\.? ?m?\.?)?$/;
/** A spreadsheet shortens the number 6.30 to 6.3. */
const SHORTENED_MINUTES = /^\d{1,2}[.,]\d$/;

/** Reads "19:30", "7:30 PM", "06.15", "19h30" or "1930" as milliseconds since midnight. */
export function parseTime(text: string): number | null {
  const clockText = text.toLowerCase().replace(FILLER_WORDS, '');
  const match = CLOCK.exec(SHORTENED_MINUTES.test(clockText) ? `${clockText}0` : clockText);
  if (!match) return null;
  const [, hourText, minuteText, compactMinuteText, secondText, meridiem] = match;
  const hour = Number(hourText);
  const minute = Number(minuteText ?? compactMinuteText ?? 0);
  const second = Number(secondText ?? 0);
  if (minute > 59 || second > 59 || (meridiem && hour > 12)) return null;
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  const timeMs = hourOfDay * HOUR_MS + minute * MINUTE_MS + second * SECOND_MS;
  return timeMs <= DAY_MS ? timeMs : null;
}

/** Converts the fraction of a spreadsheet serial number to milliseconds, in whole seconds. */
export function convertDayFraction(serial: number): number {
  return Math.round(((serial % 1) * DAY_MS) / SECOND_MS) * SECOND_MS;
}

/** Splits "06:00–09:30" in two. Other text is returned as one part. */
export function splitTimeRange(text: string): string[] {
  const parts = text.split(/ ?[-–] ?| (?:to|till?|tot|bis|à) /);
  return parts.length === 2 ? parts : [text];
}
