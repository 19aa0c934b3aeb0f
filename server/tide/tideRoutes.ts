import { tideStationsReplySchema } from '@/domain/api/forecast';
import { position } from '@/domain/records/schemas';

import type { Routes } from '../context';
import { stationsNear } from './stations';

export const tideRoutes: Routes = async (app, { context }) => {
  app.post(
    '/tide-stations/near',
    {
      schema: {
        summary: 'The usable tide stations near a position',
        body: position,
        response: { 200: tideStationsReplySchema },
      },
    },
    async ({ session, body }) => {
      await context.rates.spend('stationSearchesPerAccount', session.accountId);
      return { stations: await stationsNear(body) };
    },
  );
};
