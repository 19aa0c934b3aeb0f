import closeWithGrace from 'close-with-grace';

import { SECOND_MS } from '@/utils/time';

import { smtpMailer } from './auth/smtpMailer';
import { createServer } from './createServer';
import { openDatabase } from './db/openDatabase';
import { createLog } from './log';
import { prepareMediaDir } from './media/folder';
import { sharedRateLimiter } from './rateLimiter';
import { reasonOf } from './reasonOf';
import { readSettings } from './settings';

const blame = (setting: string) => (error: unknown) => {
  throw new Error(`${setting} cannot be used: ${reasonOf(error)}`);
};

async function main(): Promise<void> {
  const { databaseUrl, smtp, listenOn, logLevel, ...settings } = readSettings(process.env);
  const log = createLog(logLevel);
  const clock = { now: Date.now };
  await prepareMediaDir(settings.mediaDir).catch(blame('MEDIA_DIR'));
  const db = await openDatabase(databaseUrl, log).catch(blame('DATABASE_URL'));
  const rates = sharedRateLimiter(db, clock, settings.secret);
  const mailer = smtpMailer(smtp);

  const server = await createServer({ ...settings, db, mailer, rates, clock, log });
  closeWithGrace({ delay: 25 * SECOND_MS, logger: log }, async ({ err }) => {
    if (err) log.error({ err }, 'Stopping after an unhandled error');
    await server.close();
    await db.destroy();
    log.info('Stopped');
  });
  await server.listen(listenOn).catch(blame('HOST or PORT'));
  // Sync and forecasts need no mail, so a mail server that is down does not stop the start.
  await mailer.verify().catch((err: unknown) => log.error({ err }, 'SMTP_URL cannot be used'));
}

main().catch((error: unknown) => {
  console.error(`The Evenrise server cannot start.\n${reasonOf(error)}`);
  process.exit(1);
});
