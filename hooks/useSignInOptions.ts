import { useQuery } from '@tanstack/react-query';

import type { Db } from '@/db/openDb';
import { countRecords } from '@/db/recordPages';
import type { Channel } from '@/domain/api/addresses';
import { RECORD_KINDS } from '@/domain/sync/recordKinds';
import { sum } from '@/utils/maths';

import { listSignInChannels } from './accountActions';
import { useAccount } from './useAccount';
import { usePhone } from './usePhone';
import { useStored } from './useStored';

const DEFAULT_CHANNELS: Channel[] = ['email'];

/** Returns 0 if the only record is one spot, as after onboarding. It is adopted without a question. */
async function countLogRecords(db: Db): Promise<number> {
  const counts = await Promise.all(RECORD_KINDS.map((kind) => countRecords(db, kind)));
  const recordCount = sum(counts);
  const isSingleSpot = recordCount === 1 && counts[RECORD_KINDS.indexOf('spots')] === 1;
  return isSingleSpot ? 0 : recordCount;
}

/** The channels that the server offers, and how many local-only records to ask about adopting. */
export function useSignInOptions() {
  const phone = usePhone();
  const { status } = useAccount();
  const { data: channels = DEFAULT_CHANNELS } = useQuery({
    queryKey: ['signInChannels'],
    queryFn: () => listSignInChannels(phone),
  });
  const recordCount = useStored(['logRecordCount'], RECORD_KINDS, countLogRecords) ?? 0;
  return { channels, guestRecordCount: status === 'local-only' ? recordCount : 0 };
}
