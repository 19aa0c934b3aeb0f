import { randomInt, randomUUID } from 'node:crypto';

import { fileTypeFromBuffer } from 'file-type';

import { STATUS_OF_ERROR } from '@/domain/api/errors';
import { API_LIMITS } from '@/domain/api/limits';
import { MEDIA_TYPES } from '@/domain/api/media';
import { judgePush } from '@/domain/sync/judgePush';

export function createErrorResponse(code, details = {}) {
  return Response.json({ code, message: code, ...details }, { status: STATUS_OF_ERROR[code] });
}

const createEmptyResponse = () => new Response(null, { status: 204 });

function pushRecords(account, records, now) {
  const answers = records.map((pushed) => {
    const { answer, publish } = judgePush(pushed, account.rows.get(pushed.id)?.record, now);
    if (publish) account.rows.set(pushed.id, { record: publish, cursor: ++account.cursor });
    return answer;
  });
  return Response.json({ answers, serverTime: now });
}

function pullRecords(account, since, now) {
  const changedRows = [...account.rows.values()]
    .filter((row) => row.cursor > since)
    .sort((a, b) => a.cursor - b.cursor);
  const page = changedRows.slice(0, API_LIMITS.pullRecords);
  return Response.json({
    records: page.map((row) => row.record),
    cursor: page.at(-1)?.cursor ?? since,
    hasMore: page.length < changedRows.length,
    epoch: account.profile.id,
    serverTime: now,
  });
}

async function storeMedia(account, key, bytes) {
  if (bytes.length > API_LIMITS.mediaBytes) return createErrorResponse('too-large');
  const type = (await fileTypeFromBuffer(bytes))?.mime;
  if (!MEDIA_TYPES.includes(type)) return createErrorResponse('unsupported-type');
  if (account.media.get(key)?.equals(bytes) === false)
    return createErrorResponse('media-key-taken');
  account.media.set(key, Buffer.from(bytes));
  return Response.json({ key, type, bytes: bytes.length });
}

/** A stand-in for the sign-in, sync and media routes. `faults.ts` makes it delay, fail or send 401. */
export function createMemoryServer(clock) {
  const codeRequests = new Map();
  const accountsByAddress = new Map();
  const accountsByToken = new Map();

  function sendCode(recipient) {
    const requestId = randomUUID();
    codeRequests.set(requestId, { ...recipient, code: String(randomInt(1e7, 1e8)) });
    return Response.json({ requestId, digits: 8, validMinutes: 10 });
  }

  function redeemCode({ requestId, code }, onSuccess) {
    const codeRequest = codeRequests.get(requestId);
    if (!codeRequest) return createErrorResponse('code-expired');
    if (codeRequest.code !== code) return createErrorResponse('wrong-code');
    codeRequests.delete(requestId);
    return onSuccess(codeRequest);
  }

  function createSession({ channel, address }, settings) {
    const account = accountsByAddress.get(address) ?? {
      profile: { id: randomUUID(), channel, address, createdAt: clock.now(), settings },
      rows: new Map(),
      media: new Map(),
      cursor: 1,
    };
    const token = randomUUID();
    accountsByAddress.set(address, account);
    accountsByToken.set(token, account);
    return Response.json({ token, account: account.profile });
  }

  function deleteAccount(account) {
    accountsByAddress.delete(account.profile.address);
    account.isDeleted = true;
    return createEmptyResponse();
  }

  async function transport(path, { method, headers, body: rawBody }) {
    const [pathname, query] = path.split('?');
    const [, mediaKey] = /^\/media\/(.+)$/.exec(pathname) ?? [];
    const route = `${method} ${mediaKey ? '/media' : pathname}`;
    const body = typeof rawBody === 'string' ? JSON.parse(rawBody) : rawBody;

    if (route === 'POST /auth/code') return sendCode(body);
    if (route === 'POST /auth/session') {
      return redeemCode(body, (recipient) => createSession(recipient, body.settings));
    }

    const token = headers.authorization?.replace('Bearer ', '');
    const account = accountsByToken.get(token);
    if (!account) return createErrorResponse('signed-out');
    if (account.isDeleted) return createErrorResponse('account-deleted');

    switch (route) {
      case 'DELETE /auth/session':
        accountsByToken.delete(token);
        return createEmptyResponse();
      case 'POST /account/deletion-code':
        return sendCode(account.profile);
      case 'POST /account/deletion':
        return redeemCode(body, () => deleteAccount(account));
      case 'POST /sync':
        return pushRecords(account, body.records, clock.now());
      case 'GET /sync':
        return pullRecords(account, Number(new URLSearchParams(query).get('since')), clock.now());
      case 'PUT /media':
        return storeMedia(account, mediaKey, body);
      case 'GET /media':
        return account.media.has(mediaKey)
          ? new Response(account.media.get(mediaKey))
          : createErrorResponse('not-found');
      default:
        return createErrorResponse('not-found');
    }
  }

  return {
    transport,
    readCode: async (address) =>
      [...codeRequests.values()].findLast((request) => request.address === address).code,
  };
}
