import type { Lure } from '@/types/lure';
import { foldText } from '@/utils/foldText';

export const wordsFor = (lure: Lure) => [...Object.values(lure.names), ...lure.aliases].join(' ');

/** Makes a filter for a picker's list: each typed word must occur in the entry. Order is kept. */
export function lureFinder<Entry>(entries: readonly Entry[], textOf: (entry: Entry) => string) {
  let texts: string[] | undefined;
  return (query: string): readonly Entry[] => {
    if (query.trim() === '') return entries;
    const folded = (texts ??= entries.map((entry) => foldText(textOf(entry))));
    const words = foldText(query).split(' ');
    return entries.filter((_, index) => words.every((word) => folded[index]?.includes(word)));
  };
}
