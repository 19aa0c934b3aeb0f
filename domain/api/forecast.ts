import { z } from 'zod';

import type { Forecast } from '@/types/forecast';
import { REGION_IDS } from '@/types/region';

const series = z.array(z.number().nullable());

const attribution = z.object({
  credit: z.object({ name: z.string(), url: z.string().nullable() }),
  sample: z.boolean(),
});

const weather = attribution.extend({
  fetchedAt: z.int(),
  hourly: z.object({
    start: z.int(),
    airTempC: series,
    pressureHpa: series,
    windMs: series,
    gustMs: series,
    windDirDeg: series,
    cloudPct: series,
    rainMm: series,
    weatherCode: series,
    seaTempC: series.optional(),
    waveM: series.optional(),
  }),
});

const seasonal = attribution.extend({
  firstYear: z.int(),
  lastYear: z.int(),
  meanC: series,
  highC: series,
  lowC: series,
  rainMm: series,
  cloudPct: series,
  meanWindMs: series,
  seaTempC: series.optional(),
});

const tideStation = z.object({
  id: z.string(),
  name: z.string(),
  distanceKm: z.number(),
  datum: z.string(),
  credit: z.string(),
});

const tide = z.object({
  station: tideStation,
  start: z.int(),
  stepMinutes: z.int().positive(),
  levelsM: z.array(z.number()),
  turns: z.array(z.object({ at: z.int(), levelM: z.number(), type: z.enum(['high', 'low']) })),
});

/** The query of `GET /forecast`. A spot that has not been pushed yet is `not-found`. */
export const forecastQuerySchema = z.object({ spotId: z.uuid() });

/** The query of `GET /forecast/region`. */
export const regionForecastQuerySchema = z.object({ regionId: z.enum(REGION_IDS) });

export const forecastReplySchema = z.object({
  weather: weather.optional(),
  weatherGap: z.enum(['no-server', 'unavailable']).optional(),
  seasonal: seasonal.optional(),
  tide: tide.optional(),
  tideGap: z.enum(['no-station', 'too-small', 'removed']).optional(),
}) satisfies z.ZodType<Forecast>;

const nearbyStation = tideStation.extend({
  lat: z.number(),
  lon: z.number(),
  rangeM: z.number(),
  tooSmall: z.boolean().describe('Its range is too small to give a tide.'),
});
export type NearbyStation = z.infer<typeof nearbyStation>;

/**
 * The reply of `POST /tide-stations/near`, nearest first. The position goes in the body, because
 * proxies log query strings.
 */
export const tideStationsReplySchema = z.object({ stations: z.array(nearbyStation) });
