// npm run dev: the backend with its stand-ins, then the app. Other arguments go on to Expo.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { createLog } from '@/server/log';
import { reasonOf } from '@/server/reasonOf';
import { readWeatherSource } from '@/server/settings';

import { PostgresUnavailable } from './server/databases';
import { startBackend, type Backend } from './server/startBackend';
import { TEST_LOGINS } from './testLogins';

const PHONE_FLAG = '--phone';

async function startBackendIfPossible(): Promise<Backend | null> {
  const weather = readWeatherSource(process.env);
  try {
    return await startBackend({
      dataDir: path.join(__dirname, '.data'),
      host: process.env.DEV_HOST || undefined,
      apiPort: Number(process.env.API_PORT || 8787),
      mailboxPort: Number(process.env.MAILBOX_PORT || 8788),
      log: createLog('warn'),
      ...(weather && { weather }),
    });
  } catch (error) {
    if (!(error instanceof PostgresUnavailable)) throw error;
    console.warn(
      `\n${error.message}\nUntil then the app runs local-only, without sign-in or weather.\n`,
    );
    return null;
  }
}

function directions({ apiUrl, mailboxUrl, context }: Backend): string {
  return `
  App          at the address that Expo prints below, usually http://localhost:8081
  Mailbox      ${mailboxUrl}  (sign-in codes arrive here)
  Test logins  ${TEST_LOGINS.free} and ${TEST_LOGINS.pro}
  API          ${apiUrl}/openapi.json
  Weather      ${context.weather?.sample ? 'sample weather; WEATHER_URL names a real server' : 'from WEATHER_URL'}
`;
}

async function main(args: string[]): Promise<void> {
  const backend = await startBackendIfPossible();
  if (backend) console.log(directions(backend));

  const workspace = args.includes(PHONE_FLAG) ? 'evenrise-dev-phone' : 'evenrise-dev';
  const forExpo = args.filter((arg) => arg !== PHONE_FLAG);
  const app = spawn('npm', ['start', '-w', workspace, '--', ...forExpo], {
    stdio: 'inherit',
    shell: process.platform === 'win32',
    env: {
      ...process.env,
      // An empty address makes a build without accounts.
      EXPO_PUBLIC_API_URL: backend?.apiUrl ?? '',
      EXPO_PUBLIC_MAILBOX_URL: backend?.mailboxUrl ?? '',
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => app.kill(signal));
  try {
    await once(app, 'exit');
    process.exitCode = app.killed ? 0 : (app.exitCode ?? 0);
  } finally {
    await backend?.stop();
  }
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(reasonOf(error));
  if (reasonOf(error).includes('EADDRINUSE'))
    console.error('API_PORT and MAILBOX_PORT choose other ports.');
  process.exitCode = 1;
});
