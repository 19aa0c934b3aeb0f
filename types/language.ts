export const LANGUAGES = ['en', 'sv', 'nl', 'de', 'fr', 'da', 'nb'] as const;
export type Language = (typeof LANGUAGES)[number];

/** What anglers call a thing in each language, capitalised as a heading. */
export type Names = Record<Language, string>;

/** Each language's name for itself. */
export const LANGUAGE_NAMES: Names = {
  en: 'English',
  sv: 'Svenska',
  nl: 'Nederlands',
  de: 'Deutsch',
  fr: 'Français',
  da: 'Dansk',
  nb: 'Norsk',
};
