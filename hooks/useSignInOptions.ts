import { useQuery } from '@tanstack/react-query';

import type { Db } from '@/db/openDb';
import { queryLive } from '@/db/readRecords';
import type { Channel } from '@/domain/api/addresses';
import { RECORD_KINDS } from '@/domain/sync/recordKinds';
import { sum } from '@/utils/maths';

import { listSignInChannels } from './accountActions';
import { useAccount } from './useAccount';
import { usePhone } from './usePhone';
import { useStored } from './useStored';

const DEFAULT_CHANNELS: Channel[] = ['email'];

async function countLiveRecords(db: Db): Promise<number> {
  return sum(await Promise.all(RECORD_KINDS.map((kind) => queryLive(db, kind).fetchCount())));
}

/** The channels that the server offers, and how many local-only records an account could adopt. */
export function useSignInOptions() {
  const phone = usePhone();
  const { status } = useAccount();
  const { data: channels = DEFAULT_CHANNELS } = useQuery({
    queryKey: ['signInChannels'],
    queryFn: () => listSignInChannels(phone),
  });
  const recordCount = useStored(['liveRecordCount'], RECORD_KINDS, countLiveRecords) ?? 0;
  return { channels, guestRecordCount: status === 'local-only' ? recordCount : 0 };
}
