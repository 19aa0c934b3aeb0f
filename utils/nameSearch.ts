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
  const spellingsByInitial: Record<string, SearchableMap<Entry<Item>[]>> = {};
  const entries = items.map((item) => {
    const names = namesOf(item).map(foldText);
    const joined = names.map((name) => name.replaceAll(' ', ''));
    const entry = { item, joined: `|${joined.join('|')}|`, words: ` ${names.join(' ')} ` };
    for (const spelling of new Set([...joined, ...entry.words.trim().split(' ')])) {
      const spellings = (spellingsByInitial[spelling.charAt(0)] ??= new SearchableMap());
      spellings.fetch(spelling, () => []).push(entry);
    }
    return entry;
  });
  return { entries, spellingsByInitial };
}

/**
 * Returns the entries within one edit of `query`, nearest first. A query of five or more letters
 * may be two edits from a spelling with the same initial; allowing two for all is too slow.
 */
function findFuzzyMatches<Item>(
  spellingsByInitial: Record<string, SearchableMap<Entry<Item>[]>>,
  query: string,
): Entry<Item>[] {
  return Object.entries(spellingsByInitial)
    .flatMap(([initial, spellings]) => {
      const maxEditCount = query.length > 4 && query.startsWith(initial) ? 2 : 1;
      return [...spellings.fuzzyGet(query, maxEditCount)];
    })
    .flatMap(([spelling, [entries, editCount]]) =>
      entries.map((entry) => {
        const isWholeName = entry.joined.includes(`|${spelling}|`);
        return { entry, cost: editCount + (isWholeName ? 0 : 0.5) };
      }),
    )
    .sort((a, b) => a.cost - b.cost)
    .map(({ entry }) => entry);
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
      ranked.push(...findFuzzyMatches(index.spellingsByInitial, joined));
    }
    return [...new Set(ranked)].map(({ item }) => item);
  };
}
