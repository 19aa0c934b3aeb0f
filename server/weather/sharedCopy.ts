import { setTimeout as pause } from 'node:timers/promises';

import { sql } from 'kysely';

import type { Instant } from '@/types/measures';
import { MINUTE_MS } from '@/utils/time';

import type { Context } from '../context';

/** After a failure the upstream server is left alone for this long. */
const RETRY_AFTER_MS = MINUTE_MS;
const POLL_MS = 50;
/** Longer than any fetch, so a claim lapses only if its process died. */
const CLAIMED_UNTIL = sql<Date>`now() + interval '15 seconds'`;
const IS_UNCLAIMED = sql<boolean>`(upstream_cache.claimed_until > now()) is not true`;

interface CacheRequest<Value> {
  key: string;
  freshForMs: number;
  /** How long a copy is still better than nothing. */
  keptForMs: number;
  /** Overrides `RETRY_AFTER_MS`. */
  retryAfterMs?: number;
  fetch(): Promise<Value>;
}

interface Lookup<Value> {
  /** `null` if no fetch has succeeded. */
  copy: { value: Value; fetchedAt: Instant } | null;
  /** Until then, looking again gives the same answer. */
  refreshAt: Instant;
}

function readEntry({ db }: Context, key: string) {
  return db
    .selectFrom('upstream_cache')
    .select(['value', 'fetched_at', 'refresh_at', 'discard_at'])
    .select(IS_UNCLAIMED.as('isUnclaimed'))
    .where('key', '=', key)
    .executeTakeFirst();
}

/** Of all the processes that find a copy due, one gets to fetch it. */
async function claim({ db }: Context, key: string, now: Instant): Promise<boolean> {
  const claimed = await db
    .insertInto('upstream_cache')
    .values({ key, refresh_at: 0, discard_at: 0, claimed_until: CLAIMED_UNTIL })
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet({ claimed_until: CLAIMED_UNTIL })
        .where('upstream_cache.refresh_at', '<=', now)
        .where(IS_UNCLAIMED),
    )
    .returning('key')
    .executeTakeFirst();
  return claimed !== undefined;
}

async function refresh<Value>(
  { db, clock, log }: Context,
  request: CacheRequest<Value>,
): Promise<void> {
  const outcome = await request.fetch().then(
    (value) => ({
      value: JSON.stringify(value),
      fetched_at: clock.now(),
      refresh_at: clock.now() + request.freshForMs,
      discard_at: clock.now() + request.keptForMs,
    }),
    (err: unknown) => {
      log.warn({ err }, 'An upstream server gave nothing usable');
      return { refresh_at: clock.now() + (request.retryAfterMs ?? RETRY_AFTER_MS) };
    },
  );
  await db
    .updateTable('upstream_cache')
    .set({ ...outcome, claimed_until: null })
    .where('key', '=', request.key)
    .execute();
}

/**
 * A value from an upstream server, cached in PostgreSQL. Concurrent callers in all processes
 * share one fetch, and if it fails they get the last good copy with its true age.
 */
export async function sharedCopy<Value>(
  context: Context,
  request: CacheRequest<Value>,
): Promise<Lookup<Value>> {
  const now = context.clock.now();
  for (;;) {
    const entry = await readEntry(context, request.key);
    if (entry && entry.refresh_at > now) {
      // Only `request.fetch` stores values under this key.
      const value = entry.value as Value;
      const fetchedAt = entry.fetched_at;
      const isUsable = fetchedAt !== null && entry.discard_at > now;
      return { copy: isUsable ? { value, fetchedAt } : null, refreshAt: entry.refresh_at };
    }
    if ((!entry || entry.isUnclaimed) && (await claim(context, request.key, now)))
      await refresh(context, request);
    else await pause(POLL_MS);
  }
}

export async function discardOldCopies({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('upstream_cache')
    .where('discard_at', '<=', clock.now())
    .where('refresh_at', '<=', clock.now())
    .where(IS_UNCLAIMED)
    .execute();
}
