import { isIPv6 } from 'node:net';

import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { expandIPv6 } from 'hono/utils/ipaddr';

const IPV4_PATTERN = /\d+\.\d+\.\d+\.\d+/;

/** Drops a port and an IPv4-mapped prefix. An IPv6 subscriber holds a whole /64 network. */
function normalizeAddress(address: string): string {
  const [ipv4Address] = IPV4_PATTERN.exec(address) ?? [];
  if (ipv4Address) return ipv4Address;
  return isIPv6(address) ? expandIPv6(address).split(':', 4).join(':') : address;
}

/**
 * Each trusted proxy appends its peer to X-Forwarded-For. Entries before the last
 * `trustedProxyHops` come from the client and are ignored.
 */
export function getClientAddress(context: Context, trustedProxyHops: number): string {
  const peerAddress = getConnInfo(context).remote.address ?? '';
  const forwardedAddresses = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const address = [...forwardedAddresses, peerAddress].at(-1 - trustedProxyHops) ?? peerAddress;
  return normalizeAddress(address.trim());
}
