import type { DateOrder } from '@/types/transfer';

import { parseDate, type ParsedDate } from './parseDate';
import { parseFishCount } from './parseQuantity';

export interface TallyItem {
  name: string;
  count: number;
  /** Set for one catch listed with its own time, as in "Pike (Oct 25, 2025 at 23:40)". */
  caughtAt: ParsedDate | null;
}

/** Text up to the next separator that is outside parentheses. */
const LIST_ITEM = /(?:[^,;+(]|\([^()]*\)?)+/g;

function parseTallyItem(text: string, order: DateOrder): TallyItem | null {
  const [, listedName, dateText] = /^(.+) \(([^()]*\d[^()]*)\)$/.exec(text) ?? [];
  const caughtAt = dateText ? parseDate(dateText, order) : null;
  if (listedName && caughtAt) return { name: listedName, count: 1, caughtAt };

  const [, leadingCount, name, trailingCount] =
    /^(?:(\d+) ?[x×]? )?(\D+?)(?:(?: ?[:×]| x) ?(\d+))?$/.exec(text) ?? [];
  const count = parseFishCount(leadingCount ?? trailingCount ?? '1');
  return name && count !== null ? { name, count, caughtAt: null } : null;
}

/** Reads "3 perch, 1 pike" or "Perch: 7, Roach: 2". Returns `null` if any item is invalid. */
export function parseTally(text: string, order: DateOrder): TallyItem[] | null {
  const items = (text.match(LIST_ITEM) ?? []).map((item) => parseTallyItem(item.trim(), order));
  return items.every((item) => item !== null) ? items.filter(({ count }) => count > 0) : null;
}
