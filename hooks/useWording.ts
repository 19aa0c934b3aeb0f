import type { i18n } from 'i18next';
import { useEffect, useMemo, useState } from 'react';

import { loadTranslator } from '@/services/translator';
import type { Language } from '@/types/language';
import type { CrashReporter } from '@/types/ports';

import { formatForDevice } from './useFormat';
import { useSetting } from './useSettings';

/** The translator and format for the settings. The last language stays until the next has loaded. */
export function useWording(crashes: CrashReporter) {
  const selectedLanguage = useSetting('language');
  const units = useSetting('units');
  const [loaded, setLoaded] = useState<{ language: Language; translator: i18n }>();

  useEffect(() => {
    let isCurrent = true;
    loadTranslator(selectedLanguage).then((translator) => {
      if (isCurrent) setLoaded({ language: selectedLanguage, translator });
    }, crashes.record);
    return () => {
      isCurrent = false;
    };
  }, [selectedLanguage, crashes]);

  return useMemo(
    () =>
      loaded && {
        translator: loaded.translator,
        format: formatForDevice(loaded.translator.t, loaded.language, units),
      },
    [loaded, units],
  );
}
