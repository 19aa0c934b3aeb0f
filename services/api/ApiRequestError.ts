import { errorReplySchema, type ApiErrorCode } from '@/domain/api/errors';

/** The server's error codes, plus the failures that only the client can observe. */
export type RequestErrorCode = ApiErrorCode | 'unreachable' | 'timeout' | 'cancelled' | 'bad-reply';

export class ApiRequestError extends Error {
  override name = 'ApiRequestError';

  constructor(
    readonly code: RequestErrorCode,
    readonly retryAfterSeconds?: number,
  ) {
    super(`API request failed with code "${code}"`);
  }
}

/** Whether `error` is a failed request with one of `codes`. */
export function hasErrorCode<Code extends RequestErrorCode>(
  error: unknown,
  ...codes: readonly Code[]
): error is ApiRequestError & { code: Code } {
  return error instanceof ApiRequestError && codes.some((code) => code === error.code);
}

/** For an error response from a proxy, which has a status but not the API's error body. */
const ERROR_CODE_BY_STATUS: Record<number, RequestErrorCode> = {
  401: 'signed-out',
  413: 'too-large',
  429: 'rate-limited',
};

export async function readErrorResponse(response: Response): Promise<ApiRequestError> {
  const { data: reply } = errorReplySchema.safeParse(await response.json().catch(() => null));
  if (reply) return new ApiRequestError(reply.code, reply.retryAfterSeconds);
  const defaultCode = response.status >= 500 ? 'unavailable' : 'bad-reply';
  return new ApiRequestError(ERROR_CODE_BY_STATUS[response.status] ?? defaultCode);
}
