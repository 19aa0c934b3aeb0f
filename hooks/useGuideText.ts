import { use, useEffect } from 'react';

import { loadGuideText, type GuideText } from '@/services/loadGuideText';

import { useFormat } from './useFormat';
import { usePhone } from './usePhone';
import { waitForIdle } from './waitForIdle';

/** Returns the prose for one kind of guide entry, by id. It suspends until the prose has loaded. */
export function useGuideText<Kind extends keyof GuideText>(kind: Kind): GuideText[Kind] {
  return use(loadGuideText(useFormat().language, kind));
}

/** Loads the prose of `kind` in idle time, so that its pages open without suspending. */
export function useGuideTextPreload(kind: keyof GuideText): void {
  const { language } = useFormat();
  const { crashes } = usePhone();
  useEffect(() => {
    waitForIdle()
      .then(() => loadGuideText(language, kind))
      .catch(crashes.record);
  }, [language, kind, crashes]);
}
