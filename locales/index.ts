import type { Language } from '@/types/language';

import type * as english from './en';
import { GUIDE_TEXT as englishGuide } from './en/guide/index';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export type GuideText = {
  [Kind in keyof typeof englishGuide]: Awaited<ReturnType<(typeof englishGuide)[Kind]>>['TEXT'];
};

interface Locale {
  screens(): Promise<object>;
  guide: { [Kind in keyof GuideText]: () => Promise<{ TEXT: GuideText[Kind] }> };
}

const en: Locale = { screens: () => import('./en'), guide: englishGuide };

/** Loaders, so that only the language in use is read. */
export const LOCALES: Record<Language, Locale> = {
  en,
  sv: en,
  nl: en,
  de: en,
  fr: en,
  da: en,
  nb: en,
};
