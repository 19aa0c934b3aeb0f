import { sql } from 'kysely';

import type { Clock } from '@/types/ports';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/time';

import type { Database } from './db/tables';
import { fingerprint } from './fingerprint';
import { ApiError } from './http/ApiError';

/** A window opens with its first use. Clients get more than addresses: carriers share one IP. */
export const RATES = {
  codesPerAddress: { uses: 5, windowMs: HOUR_MS },
  codesPerClient: { uses: 60, windowMs: HOUR_MS },
  triesPerClient: { uses: 300, windowMs: HOUR_MS },
  pushesPerAccount: { uses: 1200, windowMs: MINUTE_MS },
  uploadsPerAccount: { uses: 600, windowMs: MINUTE_MS },
  downloadsPerAccount: { uses: 6000, windowMs: MINUTE_MS },
  mediaListsPerAccount: { uses: 60, windowMs: HOUR_MS },
  stationSearchesPerAccount: { uses: 300, windowMs: MINUTE_MS },
  weatherLookupsPerAccount: { uses: 1000, windowMs: HOUR_MS },
  pastWeatherPerAccount: { uses: 60, windowMs: MINUTE_MS },
  exportsPerAccount: { uses: 20, windowMs: HOUR_MS },
  tileAreasPerAccount: { uses: 300, windowMs: HOUR_MS },
  tileBatchesPerAccount: { uses: 4000, windowMs: HOUR_MS },
} as const;
type Rate = keyof typeof RATES;

export interface RateLimiter {
  /** Counts one use, and throws `rate-limited` if it is one too many. */
  spend(rate: Rate, subject: string): Promise<void>;
  /** Takes back a use that came to nothing through no fault of the subject. */
  refund(rate: Rate, subject: string): Promise<void>;
}

/** Counts in PostgreSQL, so that all processes share one allowance. */
export function sharedRateLimiter(db: Database, clock: Clock, secret: string): RateLimiter {
  return {
    async spend(rate, subject) {
      const { uses, windowMs } = RATES[rate];
      const now = clock.now();
      const isOpen = sql`rate_counts.resets_at > ${now}`;
      const count = await db
        .insertInto('rate_counts')
        .values({ key: fingerprint(secret, rate, subject), used: 1, resets_at: now + windowMs })
        .onConflict((conflict) =>
          conflict.column('key').doUpdateSet({
            used: sql`case when ${isOpen} then rate_counts.used + 1 else 1 end`,
            resets_at: sql`case when ${isOpen} then rate_counts.resets_at else excluded.resets_at end`,
          }),
        )
        .returning(['used', 'resets_at'])
        .executeTakeFirstOrThrow();
      if (count.used <= uses) return;
      const waitSeconds = Math.ceil((count.resets_at - now) / SECOND_MS);
      throw new ApiError('rate-limited', `The limit on ${rate} is reached.`, waitSeconds);
    },

    async refund(rate, subject) {
      await db
        .updateTable('rate_counts')
        .set({ used: sql`greatest(used - 1, 0)` })
        .where('key', '=', fingerprint(secret, rate, subject))
        .execute();
    },
  };
}
