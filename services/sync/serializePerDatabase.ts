import type { Db } from '@/db/openDb';

/** Wraps `task` so that a call starts only after the previous call for the same database settled. */
export function serializePerDatabase<Context extends { db: Db }>(
  task: (context: Context) => Promise<void>,
): typeof task {
  const latestRuns = new WeakMap<Db, Promise<void>>();
  return (context) => {
    const run = Promise.allSettled([latestRuns.get(context.db)]).then(() => task(context));
    latestRuns.set(context.db, run);
    return run;
  };
}
