import { isIPv6 } from 'node:net';
import type { FastifyRequest } from 'fastify';

const IPV6_GROUPS = 8;

/** One IPv6 subscriber has a whole /64 to choose addresses from, so that counts as one address. */
export function networkOf({ ip }: FastifyRequest): string {
  if (!isIPv6(ip) || ip.includes('.')) return ip;
  const [head = [], tail = []] = ip.split('::').map((half) => half.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(IPV6_GROUPS - head.length - tail.length).fill('0'), ...tail];
  return groups
    .slice(0, IPV6_GROUPS / 2)
    .map((group) => parseInt(group, 16))
    .join(':');
}
