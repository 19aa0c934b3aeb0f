import type { LocalDate } from '@/types/measures';
import { localDateOf } from '@/utils/localTime';

import { getDeviceTimeZone } from './deviceCalendar';
import { useNow } from './useNow';

/** Returns today's date in the phone's time zone. */
export function useDeviceDate(): LocalDate {
  return localDateOf(useNow(), getDeviceTimeZone());
}
