import { access, constants } from 'node:fs/promises';

import { sql } from 'kysely';
import { z } from 'zod';

import type { Routes } from './context';
import { ApiError } from './http/ApiError';

export const healthRoutes: Routes = async (app, { context: { db, mediaDir } }) => {
  app.get(
    '/health',
    {
      logLevel: 'warn',
      schema: {
        summary: 'Whether this process can reach its database and media folder',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async ({ log }) => {
      const failWith = (message: string) => (err: unknown) => {
        log.error({ err }, message);
        throw new ApiError('unavailable', message);
      };
      await sql`select 1`.execute(db).catch(failWith('The database does not answer.'));
      await access(mediaDir, constants.W_OK).catch(failWith('The media folder is not writable.'));
      return { status: 'ok' as const };
    },
  );
};
