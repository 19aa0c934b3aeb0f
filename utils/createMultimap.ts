import { remembered } from './remembered';

/** Returns a function from a key to its mutable list of items. Each list starts empty. */
export function createMultimap<Key, Item>(): (key: Key) => Item[] {
  return remembered<Key, Item[]>(() => []);
}
