import { listRecords } from '@/db/readRecords';
import { shareLicence } from '@/services/licences';
import type { Licence } from '@/types/records';

import { useAction } from './useAction';
import { useStored } from './useStored';

/** Returns `undefined` while reading. */
export function useLicences(): Licence[] | undefined {
  return useStored(['licences'], ['licences'], (db) => listRecords(db, 'licences'));
}

export const useShareLicence = () => useAction(shareLicence);
