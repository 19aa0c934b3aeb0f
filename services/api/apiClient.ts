import { z } from 'zod';

import type { ApiTransport } from '@/types/network';
import { SECOND_MS } from '@/utils/time';

import { ApiRequestError, hasErrorCode, readErrorResponse } from './ApiRequestError';

const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;

/** The `reply` of a route that returns a file. */
export const BINARY_REPLY = z.instanceof(Uint8Array);
/** The `reply` of a route that returns status 204. */
export const EMPTY_REPLY = z.null();

export interface ApiRequest<Reply> {
  /** Defaults to `GET`. */
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number>;
  /** A `Uint8Array` is sent unchanged, and any other value as JSON. */
  body?: object;
  reply: z.ZodType<Reply>;
  /** Covers the whole exchange, including the response body. */
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface ApiClient {
  /** Rejects only with `ApiRequestError`. */
  request<Reply>(request: ApiRequest<Reply>): Promise<Reply>;
}

export interface ApiSession {
  token: string;
  /** Cancels all running and future requests of the client. */
  signal?: AbortSignal;
  onUnauthorized?(code: 'signed-out' | 'account-deleted'): void;
}

const isBinary = (body: object): body is Uint8Array<ArrayBuffer> => body instanceof Uint8Array;

function buildPath({ path, query }: ApiRequest<unknown>): string {
  if (!query) return path;
  const parameters = Object.entries(query).map(([name, value]) => [name, String(value)]);
  return `${path}?${new URLSearchParams(parameters)}`;
}

function buildInit({ method = 'GET', body }: ApiRequest<unknown>, token?: string): RequestInit {
  const headers: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};
  if (!body) return { method, headers };
  headers['content-type'] = isBinary(body) ? 'application/octet-stream' : 'application/json';
  return { method, headers, body: isBinary(body) ? body : JSON.stringify(body) };
}

async function readBody(response: Response, schema: z.ZodType): Promise<unknown> {
  if (schema === BINARY_REPLY) return new Uint8Array(await response.arrayBuffer());
  return response.status === 204 ? null : JSON.parse(await response.text());
}

/** Without a `session`, the client can call only the sign-in routes. */
export function createApiClient(transport: ApiTransport, session?: ApiSession): ApiClient {
  return {
    async request(request) {
      const cancelSignals = [session?.signal, request.signal].filter((signal) => !!signal);
      const isCancelled = () => cancelSignals.some((signal) => signal.aborted);
      if (isCancelled()) throw new ApiRequestError('cancelled');

      const controller = new AbortController();
      const abortRequest = () => controller.abort();
      const timer = setTimeout(abortRequest, request.timeoutMs ?? DEFAULT_TIMEOUT_MS);
      for (const signal of cancelSignals) signal.addEventListener('abort', abortRequest);
      try {
        const init = { ...buildInit(request, session?.token), signal: controller.signal };
        const response = await transport(buildPath(request), init);
        if (!response.ok) throw await readErrorResponse(response);
        const body = await readBody(response, request.reply);
        if (isCancelled()) throw new ApiRequestError('cancelled');
        return request.reply.parse(body);
      } catch (error) {
        if (isCancelled()) throw new ApiRequestError('cancelled');
        if (controller.signal.aborted) throw new ApiRequestError('timeout');
        if (hasErrorCode(error, 'signed-out', 'account-deleted')) {
          session?.onUnauthorized?.(error.code);
        }
        if (error instanceof ApiRequestError) throw error;
        const isMalformed = error instanceof SyntaxError || error instanceof z.ZodError;
        throw new ApiRequestError(isMalformed ? 'bad-reply' : 'unreachable');
      } finally {
        clearTimeout(timer);
        for (const signal of cancelSignals) signal.removeEventListener('abort', abortRequest);
      }
    },
  };
}
