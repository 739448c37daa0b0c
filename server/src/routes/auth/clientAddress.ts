import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';
import type { AppEnv } from '../../dependencies.js';

/**
 * Identifies the client for rate limiting: its IPv4 address, or its IPv6 /64 prefix, because one
 * subscriber controls a whole prefix. Each trusted proxy appends one X-Forwarded-For entry; the
 * entries before those come from the client and are ignored.
 */
export function getClientAddress(context: Context<AppEnv>): string {
  const { trustedProxyCount } = context.var.dependencies.config;
  const forwardedAddresses = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const forwardedAddress = forwardedAddresses[forwardedAddresses.length - trustedProxyCount];
  const addressText = [forwardedAddress?.trim(), getConnInfo(context).remote.address].find(
    (candidate) => candidate !== undefined && ipaddr.isValid(candidate),
  );
  if (addressText === undefined) return 'unknown';

  const address = ipaddr.process(addressText);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
