import type { Readable } from 'node:stream';

import type { FastifyReply } from 'fastify';

/** Sends JSON that is already written out. The route's reply schema then only documents it. */
export function sendJson(reply: FastifyReply, json: string | Buffer | Readable): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(json);
}

/** An object's JSON without its braces, to join with members that are already written out. */
export function jsonMembers(value: object): string {
  return JSON.stringify(value).slice(1, -1);
}
