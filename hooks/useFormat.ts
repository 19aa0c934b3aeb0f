import { getCalendars, getLocales } from 'expo-localization';
import { createContext, use } from 'react';
import type { TFunction } from 'i18next';

import { createFormat, type Format } from '@/services/createFormat';
import type { Language } from '@/types/language';
import type { UnitSystem } from '@/types/measures';

export type { Format };

export const FormatContext = createContext<Format | null>(null);

/** A format in the chosen language and units, with the phone's own region and clock. */
export function formatForDevice(t: TFunction, language: Language, units: UnitSystem): Format {
  const own = getLocales().find(({ languageCode }) => languageCode === language);
  const locale = own?.languageTag ?? (language === 'en' ? 'en-GB' : language);
  const twelveHour = getCalendars()[0].uses24hourClock === false;
  return createFormat(t, { language, locale, units, twelveHour });
}

export function useFormat(): Format {
  const format = use(FormatContext);
  if (!format) throw new Error('useFormat needs the App component above it');
  return format;
}
