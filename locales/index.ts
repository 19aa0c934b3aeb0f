import type { Language } from '@/types/language';

import { da } from './da';
import { de } from './de';
import { GUIDE_TEXT as englishGuide } from './en/guide/index';
import { fr } from './fr';
import type { Locale } from './locale';
import { nb } from './nb';
import { nl } from './nl';
import { sv } from './sv';

export type { GuideText } from './locale';

const en: Locale = { screens: () => import('./en'), guide: englishGuide };

/** Loaders, so that only the language in use is read. */
export const LOCALES: Record<Language, Locale> = { en, sv, nl, de, fr, da, nb };
