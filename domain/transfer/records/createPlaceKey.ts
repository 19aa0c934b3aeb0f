import { createLookupKey } from '../vocabulary';

/** Spellings of one place share a key. A `name` of symbols alone is its own key. */
export function createPlaceKey(name: string): string {
  return createLookupKey(name) || name;
}
