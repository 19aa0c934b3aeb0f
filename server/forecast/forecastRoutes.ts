import { forecastQuerySchema, forecastReplySchema } from '@/domain/api/forecast';

import type { Routes } from '../context';
import { sendJson } from '../http/json';
import { readSpot } from '../sync/readSpot';
import { forecastBatchRoutes } from './forecastBatchRoutes';
import { forecastWriter } from './forecastWriter';

export const forecastRoutes: Routes = async (app, { context }) => {
  const writeForecast = forecastWriter(context);
  app.register(forecastBatchRoutes, { db: context.db, writeForecast });

  app.get(
    '/forecast',
    {
      schema: {
        summary: 'Weather and tide at a saved spot',
        querystring: forecastQuerySchema,
        response: { 200: forecastReplySchema },
      },
    },
    async ({ session: { accountId }, query }, reply) => {
      const spot = await readSpot(context.db, accountId, query.spotId);
      return sendJson(reply, await writeForecast(spot, accountId));
    },
  );
};
