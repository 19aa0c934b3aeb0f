import type { FastifyInstance } from 'fastify';

import { MINUTE_MS } from '@/utils/time';

import { forgetOldCodes } from './auth/codes';
import { forgetIdleSessions } from './auth/sessions';
import type { Context } from './context';
import { purgeDeletedAccounts, removeAbandonedUploads, removeReleasedFiles } from './media/cleanUp';
import { discardOldCopies } from './weather/sharedCopy';

const EVERY_MS = 10 * MINUTE_MS;

async function forgetOldCounts({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('rate_counts').where('resets_at', '<=', clock.now()).execute();
}

const CHORES = [
  purgeDeletedAccounts,
  removeReleasedFiles,
  removeAbandonedUploads,
  forgetOldCodes,
  forgetIdleSessions,
  forgetOldCounts,
  discardOldCopies,
];

/** Every chore is safe to repeat and to run in several processes. A failed one waits a round. */
export async function keepHouse(context: Context): Promise<void> {
  for (const chore of CHORES) {
    await chore(context).catch((err: unknown) =>
      context.log.error({ err, chore: chore.name }, 'Housekeeping failed'),
    );
  }
}

/** Runs a round at the start and at intervals. Closing the server waits for the one under way. */
export function scheduleHousekeeping(app: FastifyInstance, context: Context): void {
  let round = keepHouse(context);
  const timer = setInterval(() => (round = round.then(() => keepHouse(context))), EVERY_MS);
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await round;
  });
}
