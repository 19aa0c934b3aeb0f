import { API_LIMITS } from '@/domain/api/limits';
import {
  pullQuerySchema,
  pullReplySchema,
  pushReplySchema,
  pushRequestSchema,
} from '@/domain/api/sync';

import type { Routes } from '../context';
import { sendJson } from '../http/json';
import { createEpochReader } from './createEpochReader';
import { pushRecords } from './pushRecords';
import { pullPage } from './readRecords';

export const syncRoutes: Routes = async (app, { context }) => {
  const readEpoch = createEpochReader(context.db);

  app.post(
    '/sync',
    {
      bodyLimit: API_LIMITS.pushBytes,
      schema: {
        summary: 'Push records; the newest version of each wins',
        body: pushRequestSchema,
        response: { 200: pushReplySchema },
      },
    },
    async ({ session, body }) => {
      await context.rates.spend('pushesPerAccount', session.accountId);
      const answers = await pushRecords(context, session.accountId, body.records);
      return { answers, serverTime: context.clock.now() };
    },
  );

  app.get(
    '/sync',
    {
      schema: {
        summary: 'Pull a page of the records changed since a cursor',
        querystring: pullQuerySchema,
        response: { 200: pullReplySchema },
      },
    },
    async ({ session, query }, reply) =>
      sendJson(reply, await pullPage(context, session, query.since, await readEpoch())),
  );
};
