import SearchableMap from 'minisearch/SearchableMap';

import { foldText } from './foldText';

interface Entry<Item> {
  item: Item;
  /** Its names without spaces, each between bars. */
  joined: string;
  /** Its names' words, each between spaces. */
  words: string;
}

function buildIndex<Item>(items: readonly Item[], namesOf: (item: Item) => readonly string[]) {
  const spellings = new SearchableMap<Entry<Item>[]>();
  const entries = items.map((item) => {
    const names = namesOf(item).map(foldText);
    const joined = names.map((name) => name.replaceAll(' ', ''));
    const entry = { item, joined: `|${joined.join('|')}|`, words: ` ${names.join(' ')} ` };
    for (const spelling of new Set([...joined, ...entry.words.trim().split(' ')])) {
      spellings.fetch(spelling, () => []).push(entry);
    }
    return entry;
  });
  return { entries, spellings };
}

/**
 * Makes a search over things with several names. It ignores case, accents and spacing, finds parts
 * of compound words, and tries small typos when nothing else matches. The best match comes first.
 */
export function nameSearch<Item>(
  items: readonly Item[],
  namesOf: (item: Item) => readonly string[],
) {
  let index: ReturnType<typeof buildIndex<Item>> | undefined;

  return (typed: string): Item[] => {
    index ??= buildIndex(items, namesOf);
    const words = foldText(typed).split(' ');
    const joined = words.join('');
    if (joined === '') return [];

    const bestFirst = [
      (entry: Entry<Item>) => entry.joined.includes(`|${joined}|`),
      (entry: Entry<Item>) => entry.joined.startsWith(`|${joined}`),
      (entry: Entry<Item>) => words.every((word) => entry.words.includes(` ${word} `)),
      (entry: Entry<Item>) => words.every((word) => entry.words.includes(` ${word}`)),
    ];
    const matches = index.entries.filter((entry) =>
      words.every((word) => entry.joined.includes(word)),
    );
    const ranked = [...bestFirst.flatMap((test) => matches.filter(test)), ...matches];

    if (ranked.length === 0 && joined.length > 3) {
      const near = [...index.spellings.fuzzyGet(joined, joined.length > 4 ? 2 : 1)].flatMap(
        ([spelling, [entries, edits]]) =>
          entries.map((entry) => ({
            entry,
            miss: edits + (entry.joined.includes(`|${spelling}|`) ? 0 : 0.5),
          })),
      );
      ranked.push(...near.sort((a, b) => a.miss - b.miss).map(({ entry }) => entry));
    }
    return [...new Set(ranked)].map(({ item }) => item);
  };
}
