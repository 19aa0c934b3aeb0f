import type { ChecklistEntry } from '@/types/records';

export type ChecklistChange =
  | { type: 'add'; entries: ChecklistEntry[] }
  | { type: 'toggle'; id: string }
  | { type: 'rename'; id: string; item: string }
  | { type: 'remove'; id: string };

/** `add` skips an entry whose `item` is already in the list. */
export function applyChecklistChange(
  checklist: readonly ChecklistEntry[],
  change: ChecklistChange,
): ChecklistEntry[] {
  switch (change.type) {
    case 'add': {
      const items = new Set(checklist.map(({ item }) => item));
      return [...checklist, ...change.entries.filter(({ item }) => !items.has(item))];
    }
    case 'toggle':
      return checklist.map((entry) =>
        entry.id === change.id ? { ...entry, done: !entry.done } : entry,
      );
    case 'rename':
      return checklist.map((entry) =>
        entry.id === change.id ? { ...entry, item: change.item } : entry,
      );
    case 'remove':
      return checklist.filter(({ id }) => id !== change.id);
  }
}
