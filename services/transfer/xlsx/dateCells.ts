// A workbook stores a date as a serial number of days. Only the cell's style marks it as a date.
import type { Span } from '@/types/measures';
import { DAY_MS, SECOND_MS } from '@/utils/time';

import type { ParseXmlEntry } from './openWorkbookArchive';

/** The ids of the built-in date and time formats, from ECMA-376 Part 1, 18.8.30. */
const DATE_FORMAT_ID_RANGES: Span[] = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
  [71, 81],
];
/** Quoted, escaped and padding characters, and colours or locales in brackets. */
const FORMAT_LITERALS = /"[^"]*"|[\\_*].|\[[^\]]*\]/g;
/** A cell that holds only a time has a date near the workbook's epoch, which is 1900 or 1904. */
const LAST_EPOCH_YEAR = 1904;

function isDateFormat(formatId: number, formatCode: string | undefined): boolean {
  if (formatCode === undefined) {
    return DATE_FORMAT_ID_RANGES.some(([min, max]) => formatId >= min && formatId <= max);
  }
  // A letter after a digit placeholder is a unit, as in `0.0 cm`.
  return /^[^0#?]*[dmyhs]/i.test(formatCode.replace(FORMAT_LITERALS, ''));
}

/** Returns, for each cell style by index, whether it formats a number as a date or a time. */
export async function parseDateStyles(parseEntry: ParseXmlEntry, entryName: string) {
  const formatCodesById = new Map<number, string | undefined>();
  const isDateStyle: boolean[] = [];
  let section = '';
  await parseEntry(entryName, {
    onOpenTag(name, getAttribute) {
      if (name === 'numFmts' || name === 'cellXfs') section = name;
      const formatId = Number(getAttribute('numFmtId'));
      if (section === 'numFmts' && name === 'numFmt') {
        formatCodesById.set(formatId, getAttribute('formatCode'));
      } else if (section === 'cellXfs' && name === 'xf') {
        isDateStyle.push(isDateFormat(formatId, formatCodesById.get(formatId)));
      }
    },
    onCloseTag(name) {
      if (name === section) section = '';
    },
  });
  return isDateStyle;
}

/** Returns `YYYY-MM-DD`, `HH:mm:ss` or both, or an empty string if `serial` is out of range. */
export function formatSerialDate(serial: number, isEpoch1904: boolean): string {
  const epochMs = isEpoch1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30);
  // A serial number holds a time only approximately, so 18:40 can arrive as 18:39:59.999.
  const date = new Date(epochMs + Math.round((serial * DAY_MS) / SECOND_MS) * SECOND_MS);
  if (Number.isNaN(date.getTime())) return '';
  const [dateText = '', timeText = ''] = date.toISOString().split(/[T.]/);
  if (date.getUTCFullYear() <= LAST_EPOCH_YEAR) return timeText;
  return timeText === '00:00:00' ? dateText : `${dateText} ${timeText}`;
}
