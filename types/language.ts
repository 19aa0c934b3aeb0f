export const LANGUAGES = ['en', 'sv', 'nl', 'de', 'fr', 'da', 'nb'] as const;
export type Language = (typeof LANGUAGES)[number];

/** What anglers call a thing in each language, capitalised as a heading. */
export type Names = Record<Language, string>;
