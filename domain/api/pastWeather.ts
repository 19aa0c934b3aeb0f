import { z } from 'zod';

import { WATER_KINDS } from '@/types/water';

import { position, tideStationChoice } from '../records/schemas';

/** The weather archive starts in January 1940, and a reply needs the month before its date. */
export const MIN_PAST_WEATHER_DATE = '1940-03-01';

/**
 * The body of `POST /past-weather`, whose reply is a `Forecast` that covers `date` in any time
 * zone. The position is in the body because proxies log query strings.
 */
export const pastWeatherRequestSchema = position.extend({
  water: z.enum(WATER_KINDS),
  tideStation: tideStationChoice,
  date: z.iso.date(),
});
export type PastWeatherRequest = z.infer<typeof pastWeatherRequestSchema>;
