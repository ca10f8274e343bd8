import { createHash } from 'node:crypto';
import ipaddr from 'ipaddr.js';

/** 24 bits. A longer hash could be reversed by trying every IPv4 address; this one fits about 256. */
const KEY_LENGTH = 6;
const IPV6_PREFIX_BYTES = 8;

/** One subscriber controls a whole IPv6 /64, so only that prefix counts. IPv4 addresses count whole. */
const getNetworkBytes = (ipAddress: string) =>
  Buffer.from(ipaddr.process(ipAddress).toByteArray().slice(0, IPV6_PREFIX_BYTES));

/**
 * Derives a rate-limit key from the X-Forwarded-For header. Cloud Run writes its last entry; the
 * client can forge all others, including the first, which `request.ip` returns.
 * Returns null if there is no such entry, as on the emulator.
 */
export function getClientKey(forwardedFor: string | undefined): string | null {
  const ipAddress = forwardedFor?.split(',').at(-1)?.trim();
  if (!ipAddress || !ipaddr.isValid(ipAddress)) return null;
  return createHash('sha256').update(getNetworkBytes(ipAddress)).digest('hex').slice(0, KEY_LENGTH);
}
