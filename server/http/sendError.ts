import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { STATUS_OF_ERROR, type ErrorReply } from '@/domain/api/errors';

import { ApiError } from './ApiError';

function replyFor(error: FastifyError | ApiError): ErrorReply {
  const { message } = error;
  if (error instanceof ApiError) {
    return { code: error.code, message, retryAfterSeconds: error.retryAfterSeconds };
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) return { code: 'too-large', message };
  if (statusCode === 415) return { code: 'unsupported-type', message };
  if (statusCode < 500) return { code: 'bad-request', message };
  return { code: 'server-error', message: 'The server could not handle the request.' };
}

/** Gives every failure, Fastify's own included, the one shape that the app knows. */
export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const body = replyFor(error);
  const status = STATUS_OF_ERROR[body.code];
  if (body.code === 'server-error') request.log.error({ err: error }, 'A request failed');
  if (body.retryAfterSeconds) reply.header('retry-after', body.retryAfterSeconds);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  reply.code(status).type('application/json').send(body);
}
