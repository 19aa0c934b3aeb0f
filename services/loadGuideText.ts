import { LOCALES, type GuideText } from '@/locales';
import type { Language } from '@/types/language';

export type { GuideText };

type PromisesByKind = { [Kind in keyof GuideText]?: Promise<GuideText[Kind]> };
const promisesByLanguage: Partial<Record<Language, PromisesByKind>> = {};

function importGuideText<Kind extends keyof GuideText>(language: Language, kind: Kind) {
  const promise: Promise<GuideText[Kind]> = LOCALES[language].guide[kind]().then(({ TEXT }) => {
    // React's `use` reads these fields. Without them it suspends once even for preloaded text,
    // and then keeps the fallback on screen for 300 ms.
    Object.assign(promise, { status: 'fulfilled', value: TEXT });
    return TEXT;
  });
  return promise;
}

/** Returns the same promise for the same arguments. */
export function loadGuideText<Kind extends keyof GuideText>(
  language: Language,
  kind: Kind,
): Promise<GuideText[Kind]> {
  const promises: { [K in Kind]?: Promise<GuideText[K]> } = (promisesByLanguage[language] ??= {});
  return (promises[kind] ??= importGuideText(language, kind));
}
