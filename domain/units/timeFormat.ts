import type { Instant, LocalDate, Month } from '@/types/measures';
import { localDateOf, wallClock } from '@/utils/localTime';

const DATE_STYLES = {
  /** Wed */
  weekday: { weekday: 'short' },
  /** Wed 13 */
  weekdayAndDay: { weekday: 'short', day: 'numeric' },
  /** Wednesday */
  weekdayLong: { weekday: 'long' },
  /** 13 Oct */
  short: { day: 'numeric', month: 'short' },
  /** Wed 13 Oct */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Wednesday 13 October */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 13 Oct 2027 */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Wed 13 Oct 2027 */
  full: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  monthNarrow: { month: 'narrow' },
  monthShort: { month: 'short' },
  monthLong: { month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof DATE_STYLES;

/** Writes times on a place's own clock. Intl is only ever asked about UTC, where phones agree. */
export function timeFormat(locale: string, twelveHour: boolean) {
  const hour: Intl.DateTimeFormatOptions = twelveHour
    ? { hour: 'numeric', hourCycle: 'h12' }
    : { hour: '2-digit', hourCycle: 'h23' };
  const styles = { ...DATE_STYLES, hour, time: { ...hour, minute: '2-digit' } } as const;
  const formats: Partial<Record<keyof typeof styles, Intl.DateTimeFormat>> = {};

  function write(style: keyof typeof styles, date: Date | number): string {
    formats[style] ??= new Intl.DateTimeFormat(locale, { ...styles[style], timeZone: 'UTC' });
    return formats[style].format(date);
  }
  const time = (at: Instant, timeZone: string) => write('time', wallClock(at, timeZone));
  const date = (day: LocalDate, style: DateStyle) => write(style, Date.parse(day));

  return {
    time,
    date,
    timeSpan: (start: Instant, end: Instant, timeZone: string) =>
      `${time(start, timeZone)}–${time(end, timeZone)}`,
    /** The hour alone, for a chart's axis. */
    hour(at: Instant, timeZone: string): string {
      const clock = wallClock(at, timeZone);
      return twelveHour ? write('hour', clock) : String(clock.getUTCHours()).padStart(2, '0');
    },
    dateAt: (at: Instant, timeZone: string, style: DateStyle) =>
      date(localDateOf(at, timeZone), style),
    month: (month: Month, style: Extract<DateStyle, `month${string}`>) =>
      write(style, Date.UTC(2000, month - 1)),
  };
}
