import { getCalendars, getLocales } from 'expo-localization';

import { isTimeZone } from '@/utils/localTime';

const SUNDAY_FIRST_REGIONS = ['US', 'CA', 'MX'];

/** Returns the phone's time zone and first weekday, where 0 is Sunday as in `Date.getDay`. */
export function getDeviceCalendar(): { timeZone: string; firstWeekday: number } {
  const [{ timeZone }] = getCalendars();
  const [{ regionCode }] = getLocales();
  return {
    timeZone: timeZone && isTimeZone(timeZone) ? timeZone : 'UTC',
    firstWeekday: regionCode && SUNDAY_FIRST_REGIONS.includes(regionCode) ? 0 : 1,
  };
}
