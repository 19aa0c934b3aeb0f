import { LOCALES } from '@/locales';
import type { Language } from '@/types/language';

/** Text by dotted key, such as `guide.fish.pike.fieldMarks.0`. */
export type Messages = Map<string, string>;

export function flattenMessages(tree: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'object'
      ? flattenMessages(value, `${prefix}${name}.`)
      : [[`${prefix}${name}`, String(value)]],
  );
}

/** Loads all the text of `language`: screens and guide through the app's loaders, and mail. */
export async function loadMessages(language: Language): Promise<Messages> {
  const locale = LOCALES[language];
  const guide: Record<string, object> = {};
  for (const [kind, loadText] of Object.entries(locale.guide))
    guide[kind] = (await loadText()).TEXT;
  // The module loader repeats a module's content under `default`.
  const screens = Object.entries(await locale.screens()).filter(([name]) => name !== 'default');
  const { default: mail } = await import(`../../locales/${language}/mail.json`);
  return new Map(flattenMessages({ screens: Object.fromEntries(screens), guide, mail }));
}
