import type { Db } from '@/db/openDb';

import type { SignedInPhone } from '../phone';

type SyncTask = (phone: SignedInPhone) => Promise<void>;

/** Wraps `task` so that a call starts only after the previous call for the same database settled. */
export function serializePerDatabase(task: SyncTask): SyncTask {
  const latestRuns = new WeakMap<Db, Promise<void>>();
  return (phone) => {
    const run = Promise.allSettled([latestRuns.get(phone.db)]).then(() => task(phone));
    latestRuns.set(phone.db, run);
    return run;
  };
}
