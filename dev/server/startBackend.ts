import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MB } from '@/domain/api/limits';
import { smtpMailer } from '@/server/auth/smtpMailer';
import type { Context } from '@/server/context';
import { createServer } from '@/server/createServer';
import { openDatabase } from '@/server/db/openDatabase';
import { createLog } from '@/server/log';
import { prepareMediaDir } from '@/server/media/folder';
import { sharedRateLimiter, type RateLimiter } from '@/server/rateLimiter';
import { DEFAULT_MEDIA_QUOTA_MB } from '@/server/settings';

import { TEST_LOGINS } from '../testLogins';
import { developmentDatabase, scratchDatabase } from './databases';
import { LOCAL_ORIGINS } from './localOrigins';
import { SAMPLE_TILE_PATHS } from './sampleTilePaths';
import { startMailbox } from './startMailbox';
import { startWeatherServer } from './weather/startWeatherServer';

export interface BackendOptions extends Partial<Omit<Context, 'db' | 'mediaDir'>> {
  /** Keeps files here and rows in the development database. Otherwise `stop` removes both. */
  dataDir?: string;
  host?: string;
  /** Ports are free ones unless given. */
  apiPort?: number;
  mailboxPort?: number;
}

const SECRET = 'for development only';

/** Here every caller has the same IP address, and the test logins sign in all day. */
function lenient(rates: RateLimiter): RateLimiter {
  const testLogins: string[] = Object.values(TEST_LOGINS);
  return {
    ...rates,
    async spend(rate, subject) {
      const isExempt = rate.endsWith('PerClient') || testLogins.includes(subject);
      if (!isExempt) await rates.spend(rate, subject);
    },
  };
}

async function openStorage(dataDir: string | undefined) {
  if (dataDir) {
    const mediaDir = path.join(dataDir, 'media');
    return { databaseUrl: await developmentDatabase(), mediaDir, release: async () => {} };
  }
  const { url: databaseUrl, drop } = await scratchDatabase();
  const mediaDir = await mkdtemp(path.join(tmpdir(), 'evenrise-media-'));
  const release = () => Promise.all([drop(), rm(mediaDir, { recursive: true, force: true })]);
  return { databaseUrl, mediaDir, release };
}

/**
 * Starts the real server on PostgreSQL, with a mailbox for its codes and a sample weather server.
 * Any port or setting of the server can be replaced through the options.
 */
export async function startBackend(options: BackendOptions = {}) {
  const { dataDir, host = '127.0.0.1', apiPort = 0, mailboxPort = 0, ...given } = options;
  const { clock = { now: Date.now }, log = createLog('error') } = given;

  const stoppers: (() => Promise<unknown>)[] = [];
  async function stop(): Promise<void> {
    for (const stopOne of stoppers.splice(0).reverse()) await stopOne();
  }

  try {
    const { databaseUrl, mediaDir, release } = await openStorage(dataDir);
    stoppers.push(release);
    await prepareMediaDir(mediaDir);
    const db = await openDatabase(databaseUrl, log);
    stoppers.push(() => db.destroy());
    const mailbox = await startMailbox({ host, port: mailboxPort });
    stoppers.push(mailbox.stop);
    const weatherServer = await startWeatherServer(clock);
    stoppers.push(weatherServer.stop);

    const context: Context = {
      db,
      mailer: smtpMailer({ url: mailbox.smtpUrl, from: 'Evenrise <codes@example.test>' }),
      sms: mailbox.sms,
      rates: lenient(sharedRateLimiter(db, clock, SECRET)),
      clock,
      log,
      secret: SECRET,
      mediaDir,
      mediaQuotaBytes: DEFAULT_MEDIA_QUOTA_MB * MB,
      weather: weatherServer.source,
      tilePaths: SAMPLE_TILE_PATHS,
      trustedProxies: [],
      corsOrigins: LOCAL_ORIGINS,
      ...given,
    };
    let server = await createServer(context);
    stoppers.push(() => server.close());
    const apiUrl = await server.listen({ host, port: apiPort });

    return {
      apiUrl,
      mailboxUrl: mailbox.url,
      smtpUrl: mailbox.smtpUrl,
      databaseUrl,
      weatherServer,
      context,
      /** Replaces the server with a new one at the same address, as a deployment does. */
      async restartServer(): Promise<void> {
        await server.close();
        server = await createServer(context);
        await server.listen({ host, port: Number(new URL(apiUrl).port) });
      },
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;
