import cors from '@fastify/cors';
import { fastify, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { MINUTE_MS } from '@/utils/time';

import { accountRoutes } from './accounts/accountRoutes';
import { requireSession } from './auth/requireSession';
import { signInRoutes } from './auth/signInRoutes';
import type { Context } from './context';
import { forecastRoutes } from './forecast/forecastRoutes';
import { healthRoutes } from './healthRoutes';
import { scheduleHousekeeping } from './housekeeping';
import { ApiError } from './http/ApiError';
import { describeApi } from './http/describeApi';
import { RequestLog } from './http/RequestLog';
import { sendError } from './http/sendError';
import { mediaRoutes } from './media/mediaRoutes';
import { pastWeatherRoutes } from './pastWeather/pastWeatherRoutes';
import { syncRoutes } from './sync/syncRoutes';
import { tideRoutes } from './tide/tideRoutes';
import { tileRoutes } from './tiles/tileRoutes';

const OPEN_ROUTES = [healthRoutes, signInRoutes];
const SIGNED_IN_ROUTES = [
  accountRoutes,
  syncRoutes,
  mediaRoutes,
  forecastRoutes,
  pastWeatherRoutes,
  tideRoutes,
  tileRoutes,
];

/** The whole API, ready to listen. Closing it leaves the ports in `context` to their owner. */
export async function createServer(context: Context): Promise<FastifyInstance> {
  const log: FastifyBaseLogger = context.log;
  const app = fastify({
    loggerInstance: log,
    logController: new RequestLog(),
    trustProxy: context.trustedProxies,
    bodyLimit: 16_000,
    // Time for the largest upload at a third of a megabit a second.
    requestTimeout: 10 * MINUTE_MS,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not-found', 'There is no such route.');
  });
  if (context.corsOrigins.length > 0) {
    const methods = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];
    await app.register(cors, { origin: context.corsOrigins, methods, maxAge: 3600 });
  }
  await describeApi(app);

  for (const routes of OPEN_ROUTES) app.register(routes, { context });
  app.register(async (signedIn) => {
    requireSession(signedIn, context);
    for (const routes of SIGNED_IN_ROUTES) signedIn.register(routes, { context });
  });
  scheduleHousekeeping(app, context);
  // `close` ends only the connections that are idle at that instant. A busy one would stay open
  // after its response, and delay the shutdown by the whole keep-alive timeout of 72 s.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });

  await app.ready();
  return app;
}
