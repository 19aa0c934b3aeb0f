import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { ApiError } from '@/server/http/ApiError';

import {
  anAddress,
  answerCode,
  aRecord,
  askForCode,
  callerOf,
  signIn,
  START,
} from '../support/api';
import { backendForFile } from '../support/backendForFile';
import { aCatch } from '../support/factories';
import { anotherServer } from './anotherServer';
import { aPdf, upload } from './files';

const backend = backendForFile();

describe('two servers on one database', () => {
  it('share codes, sessions and files', async () => {
    const other = await anotherServer(backend);
    const licence = aPdf();

    const { token } = (await answerCode(other, await askForCode(backend, anAddress()))).json;
    const { key } = await upload(callerOf(backend.apiUrl, token), licence);

    expect((await callerOf(other.apiUrl, token).call('GET', `/media/${key}`)).bytes).toEqual(
      licence,
    );
  });

  it('share rate limits', async () => {
    const servers = [backend, await anotherServer(backend)];
    const request = { channel: 'email', address: anAddress(), language: 'en' };

    const replies = await Promise.all(
      Array.from({ length: 8 }, (_, turn) =>
        callerOf(servers[turn % 2].apiUrl).call('POST', '/auth/code', request),
      ),
    );

    expect(replies.filter(({ status }) => status === 200)).toHaveLength(5);
  });

  it('let no pull miss a record while both take pushes, though their clocks differ', async () => {
    const phone = await signIn(backend);
    const slow = await anotherServer(backend, { clock: { now: () => START - 60_000 } });
    const writers = [phone, callerOf(slow.apiUrl, phone.token)];
    const batches = Array.from({ length: 30 }, (_, turn) =>
      Array.from({ length: turn % 3 ? 1 : 60 }, () => aRecord('catches', aCatch())),
    );

    let isPushing = true;
    const pushes = Promise.all(
      batches.map((batch, turn) => writers[turn % 2].push(...batch)),
    ).finally(() => (isPushing = false));
    const pulled = [];
    for (let cursor, isLast = false; !isLast;) {
      const wasPushing = isPushing;
      const page = await phone.pull(cursor);
      pulled.push(...page.records);
      [cursor, isLast] = [page.cursor, !wasPushing && !page.hasMore];
    }
    await pushes;

    const idsOf = (records) => records.map(({ id }) => id).sort();
    expect(idsOf(pulled)).toEqual(idsOf(batches.flat()));
  });
});

it('answers a request that is running at shutdown, and then closes its connection', async () => {
  let shutdown;
  async function sendDuringShutdown() {
    shutdown = other.server.close();
    await expect.poll(() => other.server.server.listening, { timeout: 30_000 }).toBe(false);
  }
  const other = await anotherServer(backend, { mailer: { send: sendDuringShutdown } });
  const request = { channel: 'email', address: anAddress(), language: 'en' };

  const { status } = await callerOf(other.apiUrl).call('POST', '/auth/code', request);

  expect(status).toBe(200);
  await expect(shutdown).resolves.toBeUndefined();
});

it.each([
  ['GET', '/media', undefined],
  ['GET', '/media/00000000-0000-4000-8000-000000000001', undefined],
  ['POST', '/tide-stations/near', { lat: 0, lon: 0 }],
])('refuses %s %s past its rate limit', async (method, path, body) => {
  const { token } = await signIn(backend);
  const rates = { spend: () => Promise.reject(new ApiError('rate-limited', 'Limit reached.', 1)) };
  const { apiUrl } = await anotherServer(backend, { rates });

  expect((await callerOf(apiUrl, token).call(method, path, body)).code).toBe('rate-limited');
});

describe('health', () => {
  const healthOf = ({ apiUrl }) => callerOf(apiUrl).call('GET', '/health');

  it('fails without the media folder or the database', async () => {
    const noFolder = await anotherServer(backend, { mediaDir: `${backend.context.mediaDir}/gone` });
    const noDatabase = await anotherServer(backend);
    await noDatabase.context.db.destroy();

    expect((await healthOf(backend)).json).toEqual({ status: 'ok' });
    expect((await healthOf(noFolder)).json).toEqual({
      code: 'unavailable',
      message: expect.stringContaining('folder'),
    });
    expect((await healthOf(noDatabase)).json).toEqual({
      code: 'unavailable',
      message: expect.stringContaining('database'),
    });
  });

  it('returns after the scratch database has dropped its connections', async () => {
    const other = await anotherServer(backend);
    await healthOf(other);

    const { rows } = await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and usename = current_user and pid <> pg_backend_pid()
    `.execute(backend.context.db);

    expect(rows).not.toEqual([]);
    await expect.poll(async () => (await healthOf(other)).status, { timeout: 30_000 }).toBe(200);
  });
});

it('logs routes and faults, but no address, code, token, position or id', async () => {
  const server = await anotherServer(backend);
  const failing = await anotherServer(backend, {
    mailer: { send: ({ to }) => Promise.reject(new Error(`550 No such user\n    at ${to}`)) },
    weather: { ...backend.weatherServer.source, key: 'weather-key' },
  });
  backend.weatherServer.intercept = (url, reply) => reply.send({ error: true, reason: url.href });
  backend.logLines.length = 0;

  const address = anAddress();
  const sent = await askForCode(server, address);
  const { token, account } = (await answerCode(server, sent)).json;
  const angler = callerOf(failing.apiUrl, token);
  const spotId = await angler.saveSpot({ name: 'Secret bay', lat: 61.4321, lon: 14.8765 });
  await angler.forecast(spotId);
  await angler.call('GET', `/media/${spotId}`);
  await angler.call('GET', `/unknown/${spotId}?lat=61.4321`);
  await angler.call('POST', '/auth/code', { channel: 'email', address, language: 'en' });
  backend.context.log.error(new Error(address));

  const log = backend.logLines.join('');
  expect(log).toContain('"route":"/forecast","statusCode":200');
  expect(log).toContain('"code":"refused"');
  expect(log).toContain('A code could not be sent');
  for (const secret of [
    address,
    sent.code,
    token,
    account.id,
    spotId,
    'Secret',
    '61.4',
    '14.8',
    '14.9',
    'weather-key',
    '127.0.0.1',
  ]) {
    expect(log).not.toContain(secret);
  }
});
