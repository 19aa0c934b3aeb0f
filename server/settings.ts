import path from 'node:path';

import ipaddr from 'ipaddr.js';
import { z } from 'zod';

import { MB } from '@/domain/api/limits';

import { readTilePaths, tileVariables } from './tiles/tileSettings';
import type { WeatherSource } from './weather/askWeatherServer';

export const DEFAULT_MEDIA_QUOTA_MB = 5000;
export const WEATHER_TIMEOUT_MS = 8000;

/** The protocol's data is CC BY 4.0, also from a server of one's own. */
const OPEN_METEO = { name: 'Open-Meteo.com', url: 'https://open-meteo.com/' };

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });

function listOf(isValid: (item: string) => boolean, error: string) {
  return z
    .string()
    .default('')
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .refine((items) => items.every(isValid), error);
}

function wholeNumber(low: number, high: number) {
  const error = `must be a whole number from ${low} to ${high}`;
  return z.coerce.number(error).int().min(low).max(high);
}

const weatherVariables = z.object({
  WEATHER_URL: webAddress.optional(),
  WEATHER_MARINE_URL: webAddress.optional(),
  WEATHER_ARCHIVE_URL: webAddress.optional(),
  WEATHER_KEY: z.string().optional(),
});

const variables = z.object({
  DATABASE_URL: z
    .string('must be an address such as postgresql://user:password@host/evenrise')
    .regex(/^postgres(ql)?:\/\//),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'must be an address such as smtps://user:password@host',
  }),
  MAIL_FROM: z.string('must be a sender such as Evenrise <codes@example.com>').regex(/\S@\S/),
  SECRET: z.string('must be 32 or more random characters: try openssl rand -hex 32').min(32),
  MEDIA_DIR: z
    .string('must be the absolute path of the folder for photos and licences')
    .refine(path.isAbsolute, 'must be an absolute path'),
  MEDIA_QUOTA_MB: wholeNumber(25, 10_000_000).default(DEFAULT_MEDIA_QUOTA_MB),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(8080),
  TRUST_PROXY: listOf(
    (item) => /[.:]/.test(item) && (ipaddr.isValid(item) || ipaddr.isValidCIDR(item)),
    'must list the addresses or ranges of your proxies, such as 127.0.0.1, 10.0.0.0/8',
  ),
  CORS_ORIGINS: listOf(
    (item) => URL.canParse(item) && new URL(item).origin === item,
    'must list origins such as https://app.example.com',
  ),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info')
    .default('info'),
  ...weatherVariables.shape,
  ...tileVariables.shape,
});

type Environment = Record<string, string | undefined>;

/** Names every fault at once and quotes no value, since values hold passwords. */
function parse<Values>(schema: z.ZodType<Values>, environment: Environment): Values {
  const given = Object.entries(environment).map(([name, text]) => [name, text?.trim()]);
  const { data, error } = schema.safeParse(Object.fromEntries(given.filter(([, text]) => text)));
  if (!error) return data;
  const faults = new Set(error.issues.map((issue) => `${issue.path.join()} ${issue.message}.`));
  throw new Error([...faults].join('\n'));
}

export function readWeatherSource(environment: Environment): WeatherSource | undefined {
  const { WEATHER_URL: forecast, ...optional } = parse(weatherVariables, environment);
  if (!forecast) {
    const [orphan] = Object.keys(optional);
    if (orphan) throw new Error(`WEATHER_URL must be set, since ${orphan} is.`);
    return undefined;
  }
  const { WEATHER_MARINE_URL: marine = forecast, WEATHER_ARCHIVE_URL: archive = forecast } =
    optional;
  const urls = { forecast, marine, archive };
  return {
    urls,
    key: optional.WEATHER_KEY,
    timeoutMs: WEATHER_TIMEOUT_MS,
    credit: OPEN_METEO,
    sample: false,
  };
}

export function readSettings(environment: Environment) {
  const values = parse(variables, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    smtp: { url: values.SMTP_URL, from: values.MAIL_FROM },
    listenOn: { host: values.HOST, port: values.PORT },
    logLevel: values.LOG_LEVEL,
    secret: values.SECRET,
    mediaDir: values.MEDIA_DIR,
    mediaQuotaBytes: values.MEDIA_QUOTA_MB * MB,
    tilePaths: readTilePaths(values),
    trustedProxies: values.TRUST_PROXY,
    corsOrigins: values.CORS_ORIGINS,
    weather: readWeatherSource(environment),
  };
}
