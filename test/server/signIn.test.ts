import { beforeEach, describe, expect, it } from 'vitest';

import { latestCode, readMailbox } from '@/dev/readMailbox';
import { LANGUAGES } from '@/types/language';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';

import { anAddress, answerCode, askForCode, callerOf, signIn } from '../support/api';
import { backendForFile } from '../support/backendForFile';
import { anotherServer } from './anotherServer';

const backend = backendForFile();
beforeEach(() => void backend.advance(HOUR_MS));

const ask = (server, address, more = {}, headers = {}) =>
  callerOf(server.apiUrl).call(
    'POST',
    '/auth/code',
    { channel: 'email', address, language: 'en', ...more },
    headers,
  );
const guess = (sent) => answerCode(backend, { ...sent, code: `${sent.code}0` });
const times = (count, action) =>
  Promise.all(Array.from({ length: count }, (_, turn) => action(turn)));
const codesOf = (replies) => replies.map(({ code }) => code);

describe('signing in', () => {
  it('makes an account with the onboarding settings, which later sign-ins do not replace', async () => {
    const address = anAddress();
    const swedish = { language: 'sv', mode: 'marine' };
    const first = await answerCode(backend, await askForCode(backend, address), swedish);

    const second = await signIn(backend, address);

    expect(second.account).toEqual(first.json.account);
    expect(second.account).toMatchObject({ address, settings: swedish });
    expect(second.token).not.toBe(first.json.token);
  });

  it('takes an address and a code as people type them', async () => {
    const { account } = await signIn(backend);
    const { json } = await ask(backend, ` ${account.address.toUpperCase()} `);
    const code = await latestCode(backend.mailboxUrl, account.address);

    const again = await answerCode(backend, {
      ...json,
      code: ` ${code.slice(0, 4)} ${code.slice(4)}\n`,
    });

    expect(again.json.account.id).toBe(account.id);
  });

  it('answers alike for known and unknown addresses', async () => {
    const { account } = await signIn(backend);
    const alike = { requestId: expect.any(String), digits: 8, validMinutes: 10 };

    expect((await ask(backend, account.address)).json).toEqual(alike);
    expect((await ask(backend, anAddress())).json).toEqual(alike);
  });

  it('writes the mail in each of the seven languages', async () => {
    const mails = await times(LANGUAGES.length, async (index) => {
      const address = anAddress();
      await ask(backend, address, { language: LANGUAGES[index] });
      return (await readMailbox(backend.mailboxUrl, address))[0];
    });

    expect(new Set(mails.map(({ subject }) => subject)).size).toBe(7);
    for (const { text } of mails) expect(text).toMatch(/^[^{]+\n\d{8}\n[^{]+ 10 [^{]+$/);
    expect(mails[LANGUAGES.indexOf('sv')].text).toContain('för att logga in');
  });

  it('works by text message only where the server has a sender', async () => {
    const mailOnly = await anotherServer(backend, { sms: undefined });
    const channelsOf = async ({ apiUrl }) =>
      (await callerOf(apiUrl).call('GET', '/auth/channels')).json.channels;

    const { json } = await answerCode(
      backend,
      await askForCode(backend, '+447700900123', { channel: 'sms' }),
    );

    expect(json.account).toMatchObject({ channel: 'sms', address: '+447700900123' });
    expect(await channelsOf(backend)).toEqual(['email', 'sms']);
    expect(await channelsOf(mailOnly)).toEqual(['email']);
    expect((await ask(mailOnly, '+447700900123', { channel: 'sms' })).code).toBe(
      'channel-unavailable',
    );
  });

  it('refuses what is not one address', async () => {
    expect((await ask(backend, 'a@example.test, b@example.test')).code).toBe('bad-address');
    expect((await ask(backend, '07700 900123', { channel: 'sms' })).code).toBe('bad-address');
  });

  it('says so when the mail cannot be sent, and does not count that against the address', async () => {
    const mailer = { send: () => Promise.reject(new Error('451 Try later')) };
    const broken = await anotherServer(backend, { mailer });
    const address = anAddress();

    for (let tap = 0; tap < 6; tap++)
      expect((await ask(broken, address)).code).toBe('delivery-failed');

    expect((await ask(backend, address)).status).toBe(200);
  });

  it('stores neither codes nor tokens', async () => {
    const { token } = await signIn(backend);
    const { code, requestId } = await askForCode(backend, anAddress());
    const rowsOf = (table) => backend.context.db.selectFrom(table).selectAll().execute();

    const stored = JSON.stringify([await rowsOf('codes'), await rowsOf('sessions')]);

    expect(stored).toContain(requestId);
    expect(stored).not.toContain(code);
    expect(stored).not.toContain(token);
    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
  });
});

describe('a code', () => {
  it('works once, even when answered twice at the same moment', async () => {
    const sent = await askForCode(backend, anAddress());

    const replies = await times(3, () => answerCode(backend, sent));

    expect(codesOf(replies).sort()).toEqual(['code-expired', 'code-expired', undefined]);
  });

  it('lasts ten minutes', async () => {
    const [early, late] = await times(2, () => askForCode(backend, anAddress()));

    backend.advance(10 * MINUTE_MS - 1);
    expect((await answerCode(backend, early)).status).toBe(200);
    backend.advance(1);
    expect((await answerCode(backend, late)).code).toBe('code-expired');
  });

  it('answers only the request that it was sent for', async () => {
    const address = anAddress();
    const first = await askForCode(backend, address);
    const second = await askForCode(backend, address);

    expect((await answerCode(backend, { ...second, code: first.code })).code).toBe('wrong-code');
  });

  it('gets five tries, however many come at once', async () => {
    const [mistyped, guessed] = await times(2, () => askForCode(backend, anAddress()));

    await times(4, () => guess(mistyped));
    const replies = await times(12, () => guess(guessed));

    expect((await answerCode(backend, mistyped)).status).toBe(200);
    expect(codesOf(replies).filter((code) => code === 'wrong-code')).toHaveLength(5);
    expect((await answerCode(backend, guessed)).code).toBe('code-expired');
  });

  it('grows to 20 digits after 100 wrong tries in a row, until one is right', async () => {
    const address = anAddress();
    let short;
    for (let round = 0; round < 20; round++) {
      backend.advance(HOUR_MS);
      const sent = await askForCode(backend, address);
      if (round === 19) short = await askForCode(backend, address);
      await times(5, () => guess(sent));
    }

    const long = await askForCode(backend, address);

    expect([short.code.length, long.code.length, long.digits]).toEqual([8, 20, 20]);
    expect((await answerCode(backend, short)).code).toBe('code-expired');
    expect((await answerCode(backend, long)).status).toBe(200);
    expect((await askForCode(backend, address)).code).toHaveLength(8);
  });
});

describe('rate limits', () => {
  const silent = { send: async () => {} };
  const askFrom = (server, ip) => ask(server, anAddress(), {}, { 'x-forwarded-for': ip });

  it('allow an address five codes an hour and say how long to wait', async () => {
    const address = anAddress();
    expect(codesOf(await times(5, () => ask(backend, address)))).toEqual(Array(5).fill(undefined));
    backend.advance(20 * MINUTE_MS);

    const sixth = await ask(backend, address);

    expect(sixth.json).toMatchObject({ code: 'rate-limited', retryAfterSeconds: 2400 });
    expect(sixth.headers.get('retry-after')).toBe('2400');
    backend.advance(40 * MINUTE_MS);
    expect((await ask(backend, address)).status).toBe(200);
  });

  it('ignore a forwarded address unless the proxy is trusted', async () => {
    const direct = await anotherServer(backend, { mailer: silent });

    const replies = await times(61, (turn) => askFrom(direct, `192.0.2.${turn}`));

    expect(codesOf(replies).filter(Boolean)).toEqual(['rate-limited']);
  });

  it('count each client behind a trusted proxy, and an IPv6 network as one', async () => {
    const proxied = await anotherServer(backend, { mailer: silent, trustedProxies: ['127.0.0.1'] });

    const replies = await times(61, (turn) => askFrom(proxied, `2001:db8::${turn}`));

    expect(codesOf(replies).filter(Boolean)).toEqual(['rate-limited']);
    expect((await askFrom(proxied, '192.0.2.1')).status).toBe(200);
  });
});

describe('a session', () => {
  it('ends at sign-out, on that phone alone', async () => {
    const phone = await signIn(backend);
    const tablet = await signIn(backend, phone.account.address);

    expect((await phone.call('DELETE', '/auth/session')).status).toBe(204);

    expect((await phone.call('GET', '/account')).code).toBe('signed-out');
    expect((await tablet.call('GET', '/account')).status).toBe(200);
  });

  it('lasts while it is used, and ends after 400 idle days', async () => {
    const [used, idle] = await times(2, () => signIn(backend));

    backend.advance(399 * DAY_MS);
    await used.pull();
    backend.advance(2 * DAY_MS);

    expect((await used.call('GET', '/account')).status).toBe(200);
    expect((await idle.call('GET', '/account')).code).toBe('signed-out');
  });
});
