import { z } from 'zod';

import type { Instant } from '@/types/measures';
import { mean, roundTo } from '@/utils/maths';
import { DAY_MS, SECOND_MS } from '@/utils/time';

import { sampleAir, sampleSea } from './sampleWeather';

const names = z
  .string()
  .transform((list) => list.split(','))
  .optional();
const querySchema = z.object({
  latitude: z.coerce.number().min(-90).max(90),
  longitude: z.coerce.number().min(-180).max(180),
  hourly: names,
  daily: names,
  past_days: z.coerce.number().int().min(0).max(92).default(0),
  forecast_days: z.coerce.number().int().min(0).max(16).default(7),
  start_date: z.iso.date().optional(),
  end_date: z.iso.date().optional(),
  timeformat: z.enum(['iso8601', 'unixtime']).default('iso8601'),
  wind_speed_unit: z.enum(['kmh', 'ms']).default('kmh'),
  cell_selection: z.enum(['land', 'sea', 'nearest']).default('land'),
});
type Query = z.infer<typeof querySchema>;

export const APIS = ['forecast', 'marine', 'archive'] as const;
type Api = (typeof APIS)[number];

const LONGEST_SPAN_DAYS = 40 * 366;
/** Daily values come from fewer samples, which keeps ten archive years quick to generate. */
const DAILY_SAMPLE_COUNT = 4;

const UNITS: [pattern: RegExp, unit: string, decimals: number][] = [
  [/temperature/, '°C', 1],
  [/^pressure/, 'hPa', 1],
  [/^wind_direction/, '°', 0],
  [/^wind/, 'm/s', 2],
  [/^cloud/, '%', 0],
  [/^precipitation/, 'mm', 1],
  [/^weather_code/, 'wmo code', 0],
  [/^wave/, 'm', 2],
];

/** A daily variable is an hourly one with one of these endings. */
const OVER_A_DAY: Record<string, (values: number[]) => number> = {
  mean,
  sum: (values) => 24 * mean(values),
  min: (values) => Math.min(...values),
  max: (values) => Math.max(...values),
};

function unknownVariable(name: string): never {
  throw new RangeError(`Cannot initialize a variable from invalid String value ${name}`);
}

function daysOf(api: Api, query: Query, now: Instant): Instant[] {
  const { start_date: first, end_date: last } = query;
  const today = Math.floor(now / DAY_MS) * DAY_MS;
  if (api === 'archive' && !(first && last && Date.parse(last) <= today)) {
    throw new RangeError("Parameters 'start_date' and 'end_date' must be set, and not after today");
  }
  const start = first ? Date.parse(first) : today - query.past_days * DAY_MS;
  const end = last ? Date.parse(last) + DAY_MS : today + query.forecast_days * DAY_MS;
  const length = (end - start) / DAY_MS;
  if (length < 1 || length > LONGEST_SPAN_DAYS) throw new RangeError('Invalid span of days');
  return Array.from({ length }, (_, day) => start + day * DAY_MS);
}

/** The members `hourly` and `hourly_units` of a reply, or their daily twins. */
function block(
  query: Query,
  step: 'hourly' | 'daily',
  times: Instant[],
  valuesOf: (name: string) => number[],
) {
  const isoChars = step === 'daily' ? 10 : 16;
  const units: Record<string, string> = { time: query.timeformat };
  const columns: Record<string, unknown[]> = {
    time: times.map((at) =>
      query.timeformat === 'unixtime'
        ? at / SECOND_MS
        : new Date(at).toISOString().slice(0, isoChars),
    ),
  };
  for (const name of query[step] ?? []) {
    const [, unit, decimals] =
      UNITS.find(([pattern]) => pattern.test(name)) ?? unknownVariable(name);
    const isKmh = unit === 'm/s' && query.wind_speed_unit === 'kmh';
    units[name] = isKmh ? 'km/h' : unit;
    columns[name] = valuesOf(name).map((value) => roundTo(isKmh ? value * 3.6 : value, decimals));
  }
  return query[step] && { [`${step}_units`]: units, [step]: columns };
}

/** A reply of the Open-Meteo protocol, in UTC. Throws on a query that it would refuse. */
export function answerQuery(api: Api, parameters: unknown, now: Instant) {
  const query = querySchema.parse(parameters);
  const place = { lat: query.latitude, lon: query.longitude };
  const days = daysOf(api, query, now);
  const samplesPerDay = query.hourly ? 24 : DAILY_SAMPLE_COUNT;
  const sampleTimes = days.flatMap((day) =>
    Array.from({ length: samplesPerDay }, (_, index) => day + (index * DAY_MS) / samplesPerDay),
  );
  const readings = sampleTimes.map((at): Record<string, number> =>
    api === 'marine' ? sampleSea(place, at) : sampleAir(place, at, query.cell_selection === 'sea'),
  );

  const hourly = (name: string) => readings.map((hour) => hour[name] ?? unknownVariable(name));
  function daily(name: string): number[] {
    const ending = name.lastIndexOf('_');
    const reduce = OVER_A_DAY[name.slice(ending + 1)] ?? unknownVariable(name);
    const values = hourly(name.slice(0, ending));
    return days.map((_, day) =>
      reduce(values.slice(samplesPerDay * day, samplesPerDay * (day + 1))),
    );
  }

  return {
    latitude: place.lat,
    longitude: place.lon,
    utc_offset_seconds: 0,
    timezone: 'GMT',
    timezone_abbreviation: 'GMT',
    elevation: 0,
    ...block(query, 'hourly', sampleTimes, hourly),
    ...block(query, 'daily', days, daily),
  };
}
