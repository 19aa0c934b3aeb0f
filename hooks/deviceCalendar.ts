import { getCalendars, getLocales } from 'expo-localization';

import { isTimeZone } from '@/utils/localTime';

const SUNDAY_FIRST_REGIONS = ['US', 'CA', 'MX'];

export function getDeviceTimeZone(): string {
  const [{ timeZone }] = getCalendars();
  return timeZone && isTimeZone(timeZone) ? timeZone : 'UTC';
}

/** Returns 0 for Sunday and 1 for Monday, as in `Date.getDay`. */
export function getFirstWeekday(): number {
  const [{ regionCode }] = getLocales();
  return regionCode && SUNDAY_FIRST_REGIONS.includes(regionCode) ? 0 : 1;
}
