import type { TFunction } from 'i18next';

import { measureFormat } from '@/domain/units/measureFormat';
import { timeFormat, type DateStyle } from '@/domain/units/timeFormat';
import type { Language, Names } from '@/types/language';
import type { LocalDate, UnitSystem } from '@/types/measures';
import { addDays } from '@/utils/localTime';
import { MINUTE_MS } from '@/utils/time';

export interface Conventions {
  language: Language;
  /** The language with a region, such as de-CH. */
  locale: string;
  units: UnitSystem;
  twelveHour: boolean;
}

/** The one way that numbers, times and names become text. */
export function createFormat(t: TFunction, { language, locale, units, twelveHour }: Conventions) {
  const times = timeFormat(locale, twelveHour);
  return {
    ...measureFormat(locale, units),
    ...times,
    language,
    name: (entry: { names: Names }) => entry.names[language],
    /** "Today", "Tomorrow", "Yesterday" or the date. */
    day(day: LocalDate, today: LocalDate, style: DateStyle): string {
      if (day === today) return t('common.today');
      if (day === addDays(today, 1)) return t('common.tomorrow');
      return day === addDays(today, -1) ? t('common.yesterday') : times.date(day, style);
    },
    /** The two largest parts, such as "2 h 45 min". */
    duration(lengthMs: number): string {
      const total = Math.max(0, Math.round(lengthMs / MINUTE_MS));
      const [days, hours, minutes] = [
        Math.floor(total / 1440),
        Math.floor(total / 60) % 24,
        total % 60,
      ];
      if (days > 0) return t('common.duration.days', { days, hours });
      if (hours === 0) return t('common.duration.minutes', { minutes });
      return minutes === 0
        ? t('common.duration.hours', { hours })
        : t('common.duration.hoursAndMinutes', { hours, minutes });
    },
  };
}

export type Format = ReturnType<typeof createFormat>;
