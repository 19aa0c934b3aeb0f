import type * as english from './en';
import type { GUIDE_TEXT as englishGuide } from './en/guide/index';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export type GuideText = {
  [Kind in keyof typeof englishGuide]: Awaited<ReturnType<(typeof englishGuide)[Kind]>>['TEXT'];
};

export interface Locale {
  screens(): Promise<object>;
  guide: { [Kind in keyof GuideText]: () => Promise<{ TEXT: GuideText[Kind] }> };
}
