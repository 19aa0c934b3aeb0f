import { randomUUID } from 'node:crypto';

import { latestCode } from '@/dev/readMailbox';
import { signInReplySchema } from '@/domain/api/account';
import { errorReplySchema, STATUS_OF_ERROR } from '@/domain/api/errors';
import { forecastReplySchema } from '@/domain/api/forecast';
import { FIRST_CURSOR, pullReplySchema, pushReplySchema } from '@/domain/api/sync';

import { aSpot } from './factories';

export const START = Date.parse('2026-10-14T09:20Z');
export const ONBOARDING = { language: 'en', mode: 'freshwater' };

export const anAddress = () => `${randomUUID()}@example.test`;

/** A record as it travels. */
export const aRecord = (kind, fields, version = {}) => ({
  kind,
  id: randomUUID(),
  updatedAt: START - 60_000,
  editId: randomUUID(),
  deletedAt: null,
  fields,
  ...version,
});

export const edited = (record, changes) =>
  aRecord(
    record.kind,
    { ...record.fields, ...changes },
    { id: record.id, updatedAt: record.updatedAt + 1 },
  );

export const deleted = (record) => ({
  ...edited(record, {}),
  deletedAt: record.updatedAt + 1,
  fields: null,
});

/** Calls the API over HTTP. Every refusal is held to the contract, and `code` names it. */
export function callerOf(apiUrl, token?) {
  async function call(method, path, body?, headers = {}) {
    const isJson = body?.constructor === Object;
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
      duplex: 'half',
    });
    const { status } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const json = response.headers.get('content-type')?.includes('json')
      ? JSON.parse(bytes.toString())
      : undefined;
    const code = response.ok ? undefined : errorReplySchema.parse(json).code;
    if (code && STATUS_OF_ERROR[code] !== status) throw new Error(`${code} came as ${status}`);
    return { status, code, json, bytes, headers: response.headers };
  }
  const push = async (...records) =>
    pushReplySchema.parse((await call('POST', '/sync', { records })).json).answers;

  return {
    call,
    push,
    pull: async (since = FIRST_CURSOR) =>
      pullReplySchema.parse((await call('GET', `/sync?since=${since}`)).json),
    forecast: async (spotId) =>
      forecastReplySchema.parse((await call('GET', `/forecast?spotId=${spotId}`)).json),
    async saveSpot(fields = {}) {
      const [answer] = await push(aRecord('spots', aSpot(fields)));
      return answer.id;
    },
  };
}

export async function askForCode({ apiUrl, mailboxUrl }, address, more = {}) {
  const request = { channel: 'email', address, language: 'en', ...more };
  const { json } = await callerOf(apiUrl).call('POST', '/auth/code', request);
  return { ...json, code: await latestCode(mailboxUrl, address) };
}

export const answerCode = ({ apiUrl }, { requestId, code }, settings = ONBOARDING) =>
  callerOf(apiUrl).call('POST', '/auth/session', { requestId, code, settings });

/** Signs in through the real code flow. */
export async function signIn(backend, address = anAddress()) {
  const { json } = await answerCode(backend, await askForCode(backend, address));
  const { token, account } = signInReplySchema.parse(json);
  return { token, account, ...callerOf(backend.apiUrl, token) };
}
