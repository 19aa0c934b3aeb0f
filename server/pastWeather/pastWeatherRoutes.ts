import { forecastReplySchema } from '@/domain/api/forecast';
import {
  MIN_PAST_WEATHER_DATE,
  pastWeatherRequestSchema,
  type PastWeatherRequest,
} from '@/domain/api/pastWeather';
import type { Forecast } from '@/types/forecast';
import { MODE_OF_WATER } from '@/types/water';
import { addDays, localDateOf } from '@/utils/localTime';
import { DAY_MS } from '@/utils/time';

import type { Routes } from '../context';
import { ApiError } from '../http/ApiError';
import { predictTide } from '../tide/predictTide';
import { stationForSpot } from '../tide/stations';
import { gridCellOf } from '../weather/gridCellOf';
import { lookUpPastWeather } from './lookUpPastWeather';

async function predictPastTide(
  request: PastWeatherRequest,
): Promise<Pick<Forecast, 'tide' | 'tideGap'>> {
  if (MODE_OF_WATER[request.water] !== 'marine') return {};
  const station = await stationForSpot(request);
  if (typeof station === 'string') return { tideGap: station };
  const utcMidnight = Date.parse(request.date);
  return {
    tide: {
      station,
      ...(await predictTide(station.id, utcMidnight - DAY_MS, utcMidnight + 2 * DAY_MS)),
    },
  };
}

export const pastWeatherRoutes: Routes = async (app, { context }) => {
  app.post(
    '/past-weather',
    {
      schema: {
        summary: 'Weather and tide at a position on a past day',
        body: pastWeatherRequestSchema,
        response: { 200: forecastReplySchema },
      },
    },
    async ({ session: { accountId }, body }) => {
      // A local date can be one day ahead of UTC.
      const maxDate = addDays(localDateOf(context.clock.now(), 'UTC'), 1);
      if (body.date < MIN_PAST_WEATHER_DATE || body.date > maxDate) {
        throw new ApiError(
          'bad-request',
          `"date" must be from ${MIN_PAST_WEATHER_DATE} to ${maxDate}.`,
        );
      }
      await context.rates.spend('pastWeatherPerAccount', accountId);

      const [weather, tide] = await Promise.all([
        lookUpPastWeather(context, gridCellOf(body), MODE_OF_WATER[body.water], body.date),
        predictPastTide(body),
      ]);
      return { ...weather, ...tide };
    },
  );
};
