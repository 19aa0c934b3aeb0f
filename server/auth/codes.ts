// The figures follow OWASP ASVS 5.0 (6.5, 6.6) and NIST SP 800-63B-4 (3.1.3.2, 3.2.2).
import { randomInt, randomUUID, timingSafeEqual } from 'node:crypto';

import type { CodeAnswer, CodeSent } from '@/domain/api/account';
import type { Channel } from '@/domain/api/addresses';
import type { Language } from '@/types/language';
import { DAY_MS, MINUTE_MS } from '@/utils/time';

import type { Context } from '../context';
import type { Database, Tables } from '../db/tables';
import { fingerprint } from '../fingerprint';
import { ApiError } from '../http/ApiError';
import { codeMessage } from './codeMessage';

const DIGITS = 8;
const VALID_MINUTES = 10;
const TRIES_PER_CODE = 5;
/** Past this many, an address gets codes too long to guess, so nobody can lock its owner out. */
const FAILURES_IN_A_ROW = 100;
/** 66 bits. */
const LONG_DIGITS = 20;
const FAILURES_KEPT_MS = 365 * DAY_MS;

export interface Recipient {
  channel: Channel;
  address: string;
}
type Purpose = Tables['codes']['purpose'];

const digitsAfter = (failures: number) => (failures < FAILURES_IN_A_ROW ? DIGITS : LONG_DIGITS);

/** Never looks at accounts, so known and unknown addresses are answered alike. */
export async function sendCode(
  { db, mailer, sms, rates, clock, log, secret }: Context,
  request: Recipient & { purpose: Purpose; language: Language; client: string },
): Promise<CodeSent> {
  const { channel, address, purpose, language, client } = request;
  if (channel === 'sms' && !sms) {
    throw new ApiError('channel-unavailable', 'This server sends no text messages.');
  }
  await rates.spend('codesPerClient', client);
  await rates.spend('codesPerAddress', address);

  const failures = await db
    .selectFrom('code_failures')
    .select('in_a_row')
    .where('address_hash', '=', fingerprint(secret, address))
    .executeTakeFirst();
  const id = randomUUID();
  const digits = digitsAfter(failures?.in_a_row ?? 0);
  const code = Array.from({ length: digits }, () => randomInt(10)).join('');
  const expiresAt = clock.now() + VALID_MINUTES * MINUTE_MS;

  const message = codeMessage(language, purpose, { code, minutes: VALID_MINUTES });
  try {
    if (channel === 'sms') await sms?.send({ to: address, text: message.sms });
    else await mailer.send({ to: address, subject: message.subject, text: message.body });
  } catch (err) {
    log.error({ err, channel }, 'A code could not be sent');
    await rates.refund('codesPerAddress', address);
    throw new ApiError('delivery-failed', 'The code could not be sent to that address.');
  }

  const codeHash = fingerprint(secret, id, code);
  await db
    .insertInto('codes')
    .values({ id, purpose, channel, address, digits, code_hash: codeHash, expires_at: expiresAt })
    .execute();
  return { requestId: id, digits, validMinutes: VALID_MINUTES };
}

/** Uses up a right code and runs `grant` for its recipient, both or neither. */
export async function redeemCode<Granted>(
  { db, rates, clock, secret }: Context,
  { requestId, code, purpose, client }: CodeAnswer & { purpose: Purpose; client: string },
  grant: (transaction: Database, recipient: Recipient) => Promise<Granted>,
): Promise<Granted> {
  await rates.spend('triesPerClient', client);
  const now = clock.now();
  const expired = () => new ApiError('code-expired', 'That code no longer works. Ask for another.');

  // Refusals are returned, not thrown, so that the failed try is committed.
  const outcome = await db.transaction().execute(async (transaction) => {
    const sent = await transaction
      .updateTable('codes')
      .set((row) => ({ tries: row('tries', '+', 1) }))
      .where((row) => row.and({ id: requestId, purpose }))
      .where('tries', '<', TRIES_PER_CODE)
      .where('expires_at', '>', now)
      .returning(['channel', 'address', 'digits', 'code_hash'])
      .executeTakeFirst();
    if (!sent) return expired();

    // This also locks the address, so that tries at several of its codes are counted in turn.
    const addressHash = fingerprint(secret, sent.address);
    const { in_a_row: failures } = await transaction
      .insertInto('code_failures')
      .values({ address_hash: addressHash, tried_at: now })
      .onConflict((conflict) => conflict.column('address_hash').doUpdateSet({ tried_at: now }))
      .returning('in_a_row')
      .executeTakeFirstOrThrow();
    if (sent.digits < digitsAfter(failures)) return expired();

    const typedHash = fingerprint(secret, requestId, code.replace(/\D/g, ''));
    if (!timingSafeEqual(Buffer.from(typedHash), Buffer.from(sent.code_hash))) {
      await transaction
        .updateTable('code_failures')
        .set({ in_a_row: failures + 1 })
        .where('address_hash', '=', addressHash)
        .execute();
      return new ApiError('wrong-code', 'That is not the code that was sent.');
    }

    await transaction.deleteFrom('code_failures').where('address_hash', '=', addressHash).execute();
    await transaction.deleteFrom('codes').where('id', '=', requestId).execute();
    return { granted: await grant(transaction, { channel: sent.channel, address: sent.address }) };
  });
  if (outcome instanceof ApiError) throw outcome;
  return outcome.granted;
}

export async function forgetOldCodes({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  await db.deleteFrom('codes').where('expires_at', '<=', now).execute();
  await db
    .deleteFrom('code_failures')
    .where('tried_at', '<', now - FAILURES_KEPT_MS)
    .execute();
}
