import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { ApiError } from '../http/ApiError';
import { resumeSession, type Session } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that need a token. */
    session: Session;
  }
}

/** Closes every route in the scope to callers without a valid token, before any body is read. */
export function requireSession(scope: FastifyInstance, context: Context): void {
  scope.decorateRequest('session');
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ session: [] }] };
  });
  scope.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new ApiError('signed-out', 'Send a session token as a bearer header.');
    request.session = await resumeSession(context, token);
  });
}
