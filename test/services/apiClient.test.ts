import { expect, it, vi } from 'vitest';
import { z } from 'zod';

import { createApiClient } from '@/services/api/apiClient';

import {
  delayUntilAborted,
  dropRequest,
  respondBadGateway,
  respondRateLimited,
} from '../sync/support/faults';

const REQUEST = { path: '/items', reply: z.object({ count: z.int() }) };

it.each([
  ['unreachable', 'a failed connection', dropRequest],
  ['unavailable', "a proxy's error page", respondBadGateway],
  ['bad-reply', 'a body that is not JSON', async () => new Response('<h1>Wi-Fi login</h1>')],
  ['bad-reply', 'a body of the wrong shape', async () => Response.json({ count: 'many' })],
])('rejects with %s on %s', async (code, _, transport) => {
  await expect(createApiClient(transport).request(REQUEST)).rejects.toMatchObject({ code });
});

it('rejects with timeout when no response arrives within timeoutMs', async () => {
  const api = createApiClient((_, init) => delayUntilAborted(init));
  await expect(api.request({ ...REQUEST, timeoutMs: 1 })).rejects.toMatchObject({
    code: 'timeout',
  });
});

it("passes on the server's error code and retry delay", async () => {
  await expect(createApiClient(respondRateLimited).request(REQUEST)).rejects.toMatchObject({
    code: 'rate-limited',
    retryAfterSeconds: 60,
  });
});

it('encodes query values', async () => {
  const transport = vi.fn(async () => Response.json({ count: 1 }));
  await createApiClient(transport).request({ ...REQUEST, query: { name: 'a&b', limit: 2 } });
  expect(transport).toHaveBeenCalledWith('/items?name=a%26b&limit=2', expect.anything());
});

it('sends nothing once its session is cancelled', async () => {
  const transport = vi.fn();
  const api = createApiClient(transport, { token: 'token', signal: AbortSignal.abort() });
  await expect(api.request(REQUEST)).rejects.toMatchObject({ code: 'cancelled' });
  expect(transport).not.toHaveBeenCalled();
});
