// Interceptors for `device.interceptor`. Each gets the request, and a function that forwards it.
import { once } from 'node:events';

import { createErrorResponse } from './memoryServer';

export async function dropRequest() {
  throw new TypeError('Connection refused');
}

export async function dropResponse(_request, forward) {
  await (await forward()).arrayBuffer();
  throw new TypeError('Connection reset');
}

export async function delayUntilAborted({ signal }) {
  await once(signal, 'abort');
  throw signal.reason;
}

export const respondUnauthorized = async () => createErrorResponse('signed-out');
export const respondServerError = async () => createErrorResponse('server-error');
export const respondBadGateway = async () => new Response('<h1>Bad Gateway</h1>', { status: 502 });
export const respondRateLimited = async () =>
  createErrorResponse('rate-limited', { retryAfterSeconds: 60 });

/** Applies `interceptor` only to requests with that HTTP `method`. */
export function interceptMethod(method, interceptor) {
  return (request, forward) =>
    request.method === method ? interceptor(request, forward) : forward();
}
