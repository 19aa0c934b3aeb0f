import { REGIONS } from '@/data/regions';
import {
  forecastQuerySchema,
  forecastReplySchema,
  regionForecastQuerySchema,
} from '@/domain/api/forecast';

import type { Routes } from '../context';
import { sendJson } from '../http/json';
import { createSpotReader } from '../sync/readSpot';
import { forecastBatchRoutes } from './forecastBatchRoutes';
import { forecastWriter } from './forecastWriter';

export const forecastRoutes: Routes = async (app, { context }) => {
  const readSpot = createSpotReader(context.db);
  const writeForecast = forecastWriter(context);
  app.register(forecastBatchRoutes, { db: context.db, writeForecast });

  app.get(
    '/forecast',
    {
      schema: {
        summary: 'Weather, seasonal means and tide at a saved spot',
        querystring: forecastQuerySchema,
        response: { 200: forecastReplySchema },
      },
    },
    async ({ session, query }, reply) => {
      const spot = await readSpot(session, query.spotId);
      return sendJson(reply, await writeForecast(spot, session.accountId));
    },
  );

  app.get(
    '/forecast/region',
    {
      schema: {
        summary: 'Weather, seasonal means and tide in a named region',
        querystring: regionForecastQuerySchema,
        response: { 200: forecastReplySchema },
      },
    },
    async ({ session: { accountId }, query }, reply) => {
      const place = { ...REGIONS[query.regionId], tideStation: { use: 'nearest' } } as const;
      return sendJson(reply, await writeForecast(place, accountId));
    },
  );
};
