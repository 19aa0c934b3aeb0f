import { getEntry, GUIDE_KINDS, listRefs } from '@/data/guide/entries';
import type { GuideRef } from '@/types/guideIds';
import type { Language } from '@/types/language';
import { foldText } from '@/utils/foldText';
import { nameSearch } from '@/utils/nameSearch';
import { remembered } from '@/utils/remembered';

/** The name in `language` comes first, because `nameSearch` ranks a prefix of the first name higher. */
function listNames(entry: GuideRef, language: Language): string[] {
  const { names, scientificNames = [], aliases = [] } = getEntry(entry);
  return [...new Set([names[language], ...Object.values(names), ...scientificNames, ...aliases])];
}

/** Creates a search over all entries. Its index is built by the first query. */
export function createGuideSearch(language: Language): (query: string) => GuideRef[] {
  return nameSearch(
    GUIDE_KINDS.flatMap((kind) => listRefs(kind)),
    (entry) => listNames(entry, language),
  );
}

export const getGuideSearch = remembered(createGuideSearch);

/** Returns the alternative name that contains `query`, or `null` if the name in `language` does. */
export function findMatchedAlias(
  entry: GuideRef,
  language: Language,
  query: string,
): string | null {
  const foldedQuery = foldText(query);
  const matchedName = listNames(entry, language).find((name) =>
    foldText(name).includes(foldedQuery),
  );
  return matchedName === undefined || matchedName === getEntry(entry).names[language]
    ? null
    : matchedName;
}
