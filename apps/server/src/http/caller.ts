import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

export const bearerOf = (request: FastifyRequest): string =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** What limits count by. One subscriber holds a whole IPv6 /64, so that counts as one address. */
export function addressOf(request: FastifyRequest): string {
  if (!request.ip.includes(':') || !ipaddr.isValid(request.ip))
    return request.ip;
  const address = ipaddr.process(request.ip);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, 4).join(':')
    : address.toString();
}
