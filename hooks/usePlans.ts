import { findRecord, listRecords } from '@/db/readRecords';
import type { Plan } from '@/types/records';

import { useStored } from './useStored';

/** Returns `undefined` while reading. */
export function usePlans(): Plan[] | undefined {
  return useStored(['plans'], ['plans'], (db) => listRecords(db, 'plans'));
}

/** Returns `undefined` while reading, and `null` if there is no plan with `id`. */
export function usePlan(id: string | undefined): Plan | null | undefined {
  return useStored(['plan', id], ['plans'], async (db) =>
    id ? findRecord(db, 'plans', id) : null,
  );
}
