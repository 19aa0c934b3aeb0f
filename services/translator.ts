import { createInstance, type BackendModule } from 'i18next';

import { LOCALES } from '@/locales';
import type { Language } from '@/types/language';
import { memoizeAsync } from '@/utils/memoizeAsync';

const bundledText: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: async (language: Language, _namespace: string) => ({
    ...(await LOCALES[language].screens()),
  }),
};

export async function createTranslator(language: Language) {
  const translator = createInstance().use(bundledText);
  // React escapes what it renders, so escaping here would show as "&amp;".
  await translator.init({
    lng: language,
    fallbackLng: false,
    // The default starts loading from a timer, and Android pauses timers in the background.
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return translator;
}

/** Returns the shared translator of a language, loading it on the first call. */
export const loadTranslator = memoizeAsync(createTranslator);
