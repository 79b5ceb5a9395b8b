import { isIP } from 'node:net';
import { normalizeIP } from '@fastify/rate-limit';

// Some proxies add the client's port, which is new with each connection.
const IPV4_WITH_PORT = /^([\d.]+):\d+$/;
const IPV6_IN_BRACKETS = /^\[(.+)\](:\d+)?$/;

/** What counts as one client: an IPv4 address, or the /64 that an IPv6 subscriber has all of. */
export function networkOf(clientAddress: string): string {
  const address = clientAddress.replace(IPV4_WITH_PORT, '$1').replace(IPV6_IN_BRACKETS, '$1');
  return isIP(address) ? normalizeIP(address) : 'unknown';
}
