import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Who is calling, for rate limits. One subscriber holds a whole IPv6 /64. */
export function clientOf({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
