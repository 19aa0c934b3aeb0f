import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { Clock } from '@/types/ports';

import type { Database } from './db/tables';
import type { Log } from './log';
import type { RateLimiter } from './rateLimiter';
import type { TilePaths } from './tiles/tileSettings';
import type { WeatherSource } from './weather/askWeatherServer';

export interface Mailer {
  /** Resolves once the mail server has taken the message. */
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export interface SmsSender {
  /** `to` is an E.164 number. Resolves once the carrier has taken the message. */
  send(message: { to: string; text: string }): Promise<void>;
}

/** All that the server is given: its ports, then its settings. */
export interface Context {
  db: Database;
  mailer: Mailer;
  /** Without one, sign-in offers e-mail only. */
  sms?: SmsSender;
  rates: RateLimiter;
  clock: Clock;
  log: Log;

  /** Keys the hashes of codes and addresses. Every process needs the same one. */
  secret: string;
  mediaDir: string;
  mediaQuotaBytes: number;
  tilePaths: TilePaths;
  /** Without one, a forecast carries tide only. */
  weather?: WeatherSource;
  /** The addresses or ranges whose X-Forwarded-For is believed. */
  trustedProxies: string[];
  /** The web origins that may call the API. Phones need none. */
  corsOrigins: (string | RegExp)[];
}

export type Routes = FastifyPluginAsyncZod<{ context: Context }>;
