import { fastify, type FastifyReply } from 'fastify';

import { reasonOf } from '@/server/reasonOf';
import { WEATHER_TIMEOUT_MS } from '@/server/settings';
import type { WeatherSource } from '@/server/weather/askWeatherServer';
import type { Clock } from '@/types/ports';

import { answerQuery, APIS } from './answerQuery';

interface WeatherServer {
  source: WeatherSource;
  /** Sees each request first. A test sets it to count, delay or answer them. */
  intercept?: (url: URL, reply: FastifyReply) => unknown;
  stop(): Promise<void>;
}

/** Serves sample weather on loopback over the Open-Meteo protocol. */
export async function startWeatherServer(clock: Clock): Promise<WeatherServer> {
  const web = fastify({ forceCloseConnections: true });
  web.setErrorHandler((error, _, reply) =>
    reply.code(400).send({ error: true, reason: reasonOf(error) }),
  );
  for (const api of APIS) {
    web.get(`/v1/${api}`, async (request, reply) => {
      await server.intercept?.(new URL(request.url, url), reply);
      return reply.sent ? reply : answerQuery(api, request.query, clock.now());
    });
  }
  const url = await web.listen({ host: '127.0.0.1', port: 0 });

  const server: WeatherServer = {
    source: {
      urls: { forecast: url, marine: url, archive: url },
      timeoutMs: WEATHER_TIMEOUT_MS,
      credit: { name: 'Sample weather', url: null },
      sample: true,
    },
    stop: () => web.close(),
  };
  return server;
}
