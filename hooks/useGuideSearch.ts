import { useEffect, useMemo } from 'react';

import { findMatchedAlias, getGuideSearch } from '@/services/guideSearch';
import type { GuideRef } from '@/types/guideIds';

import { useFormat } from './useFormat';

export { findMatchedAlias };

/** Returns the entries that match `query`. The index is built in idle time after mounting. */
export function useGuideSearch(query: string): GuideRef[] {
  const search = getGuideSearch(useFormat().language);
  useEffect(() => {
    const callbackId = requestIdleCallback(() => search(''));
    return () => cancelIdleCallback(callbackId);
  }, [search]);
  return useMemo(() => (query === '' ? [] : search(query)), [search, query]);
}
