import { isIPv6 } from 'node:net';

// Also finds one that is mapped into IPv6, or that a proxy has added a port to.
const IPV4 = /\d{1,3}(\.\d{1,3}){3}/;
const BRACKETS_AND_PORT = /^\[|\](:\d+)?$/g;

/** What counts as one client: an IPv4 address, or the /64 that an IPv6 subscriber has all of. */
export function networkOf(clientAddress: string): string {
  const ipv4 = IPV4.exec(clientAddress);
  if (ipv4) return ipv4[0];

  const ipv6 = clientAddress.replace(BRACKETS_AND_PORT, '');
  if (!isIPv6(ipv6)) return 'unknown';
  return `${groupsOf(ipv6).slice(0, 4).join(':')}::/64`;
}

/** All eight, with the zeros that `::` stands for. */
function groupsOf(ipv6: string): string[] {
  const [head = [], tail = []] = ipv6.split('::').map((half) => half.split(':').filter(Boolean));
  const zeros = Array<string>(8 - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail];
}
