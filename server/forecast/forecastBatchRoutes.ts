import { Readable } from 'node:stream';

import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { forecastBatchReplySchema, forecastBatchRequestSchema } from '@/domain/api/forecastBatch';
import type { SpotFields } from '@/types/records';

import type { Database } from '../db/tables';
import { sendJson } from '../http/json';
import { readSpots } from '../sync/readSpot';

/** Bounds the burst that one batch sends to the weather server. */
const LOOKUP_CONCURRENCY = 5;

interface ForecastBatchOptions {
  db: Database;
  /** The writer of `GET /forecast`, so that both routes share its in-memory cache. */
  writeForecast(spot: SpotFields, accountId: string): Promise<Buffer>;
}

export const forecastBatchRoutes: FastifyPluginAsyncZod<ForecastBatchOptions> = async (
  app,
  { db, writeForecast },
) => {
  app.post(
    '/forecast/batch',
    {
      schema: {
        summary: 'Weather and tide at several saved spots',
        body: forecastBatchRequestSchema,
        response: { 200: forecastBatchReplySchema },
      },
    },
    async ({ session: { accountId }, body }, reply) => {
      const spots = await readSpots(db, accountId, body.spotIds);
      const writeMember = async ([id, spot]: [string, SpotFields]) =>
        `"${id}":${await writeForecast(spot, accountId)}`;
      const members = await Readable.from(spots)
        .map(writeMember, { concurrency: LOOKUP_CONCURRENCY })
        .toArray();
      return sendJson(reply, `{"forecasts":{${members.join()}}}`);
    },
  );
};
