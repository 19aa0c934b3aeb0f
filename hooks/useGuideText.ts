import { use } from 'react';

import { loadGuideText, type GuideText } from '@/services/loadGuideText';

import { useFormat } from './useFormat';

/** The prose for one kind of guide entry, by id. It suspends the first time it is asked for. */
export function useGuideText<Kind extends keyof GuideText>(kind: Kind): GuideText[Kind] {
  return use(loadGuideText(useFormat().language, kind));
}
