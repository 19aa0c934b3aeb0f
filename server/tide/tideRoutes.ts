import { tideStationsReplySchema } from '@/domain/api/forecast';
import { position } from '@/domain/records/schemas';

import type { Routes } from '../context';
import { stationsNear } from './stations';

export const tideRoutes: Routes = async (app) => {
  app.post(
    '/tide-stations/near',
    {
      schema: {
        summary: 'The usable tide stations near a position',
        body: position,
        response: { 200: tideStationsReplySchema },
      },
    },
    async ({ body }) => ({ stations: await stationsNear(body) }),
  );
};
