import { LOCALES, type GuideText } from '@/locales';
import type { Language } from '@/types/language';

export type { GuideText };

type Loading = { [Kind in keyof GuideText]?: Promise<GuideText[Kind]> };
const loading: Partial<Record<Language, Loading>> = {};

/** The same promise each time, so that React can tell that it has settled. */
export function loadGuideText<Kind extends keyof GuideText>(
  language: Language,
  kind: Kind,
): Promise<GuideText[Kind]> {
  const begun: { [K in Kind]?: Promise<GuideText[K]> } = (loading[language] ??= {});
  return (begun[kind] ??= LOCALES[language].guide[kind]().then(({ TEXT }) => TEXT));
}
