import type { LocalDate } from '@/types/measures';
import { addDays } from '@/utils/localTime';

/** The periods that licences are commonly sold for. */
export const LICENCE_TERMS = ['day', 'week', 'year', 'calendar-year'] as const;

/** Returns the last valid date of a licence that starts on `validFrom`. */
export function getTermEnd(term: (typeof LICENCE_TERMS)[number], validFrom: LocalDate): LocalDate {
  switch (term) {
    case 'day':
      return validFrom;
    case 'week':
      return addDays(validFrom, 6);
    case 'year': {
      const anniversary = new Date(validFrom);
      anniversary.setUTCFullYear(anniversary.getUTCFullYear() + 1);
      return addDays(anniversary.toISOString().slice(0, 10), -1);
    }
    case 'calendar-year':
      return `${validFrom.slice(0, 4)}-12-31`;
  }
}
