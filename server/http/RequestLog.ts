import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** One line a request, naming the route's pattern but never the URL or the caller. */
export class RequestLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    { method, routeOptions, log }: FastifyRequest,
    { statusCode, elapsedTime }: FastifyReply,
  ): void {
    const line = { method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) };
    if (error) log.error({ ...line, err: error }, 'A reply broke off');
    else log.info(line, 'Answered');
  }
}
