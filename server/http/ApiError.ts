import type { ApiErrorCode } from '@/domain/api/errors';

/** A refusal that is sent to the caller as it stands. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}
