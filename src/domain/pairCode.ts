import { z } from 'zod';

export const TRANSFER_VERSION = 1;

/** 10/8, 172.16/12 and 192.168/16 (private), 169.254/16 (link-local) and 127/8 (loopback). */
const LOCAL_ADDRESS_PATTERN = /^(10|172\.(1[6-9]|2\d|3[01])|192\.168|169\.254|127)\./;

export function isLocalAddress(ipAddress: string): boolean {
  return z.regexes.ipv4.test(ipAddress) && LOCAL_ADDRESS_PATTERN.test(ipAddress);
}

/** The JSON in the QR code that a sending phone shows. */
export const pairCodeSchema = z.object({
  t: z.literal('pair'),
  ip: z.string().refine(isLocalAddress, { error: 'ip is not a local IPv4 address' }),
  port: z.int().min(1).max(65535),
  code: z.string().regex(/^\d{6}$/),
  dev: z.string().max(200),
  version: z.literal(TRANSFER_VERSION),
  /** 32 bytes in base64. */
  encryptionKey: z.string().regex(/^[A-Za-z0-9+/]{43}=$/),
});

export type PairCode = z.infer<typeof pairCodeSchema>;
