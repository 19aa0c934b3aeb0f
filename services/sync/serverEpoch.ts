// A server that was restored from a backup has a new epoch, and may lack anything synced before.
import type { Db } from '@/db/openDb';
import { syncEpochTable } from '@/db/sync/localTables';
import { queueMissingUploads } from '@/db/sync/mediaBookkeeping';
import { resetSyncProgress } from '@/db/sync/resetSyncProgress';
import { mediaListSchema } from '@/domain/api/media';

import type { RecordSyncContext } from './pushRecords';

const EPOCH_KEY = 'epoch';

export class EpochChangedError extends Error {
  constructor(readonly epoch: string) {
    super(`Pulled epoch "${epoch}" differs from the stored epoch.`);
  }
}

/** Stores the first `epoch` that it is given, and throws `EpochChangedError` for any other. */
export async function verifyEpoch(db: Db, epoch: string): Promise<void> {
  const storedEpoch = await syncEpochTable.read(db, EPOCH_KEY);
  if (storedEpoch === null) await syncEpochTable.write(db, EPOCH_KEY, epoch);
  else if (storedEpoch !== epoch) throw new EpochChangedError(epoch);
}

/** Queues what the server may have lost. `epoch` is stored last, so an interrupted call repeats. */
export async function switchEpoch({ api, db }: RecordSyncContext, epoch: string): Promise<void> {
  await resetSyncProgress(db);
  const { keys } = await api.request({ path: '/media', reply: mediaListSchema });
  await queueMissingUploads(db, new Set(keys));
  await syncEpochTable.write(db, EPOCH_KEY, epoch);
}
