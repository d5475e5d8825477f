import type { z } from 'zod';
import { ImportError } from '../../domain/import/ImportError';
import { concatenateBytes } from '../bytes';
import { type ByteSource, readBytes } from './byteStreams';

const LENGTH_PREFIX_BYTES = 4;
export const MAX_FRAME_BYTES = 32 * 1024 ** 2;

export function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

/** Throws an ImportError unless `bytes` is UTF-8 JSON that `schema` accepts. */
export function decodeJson<Value>(bytes: Uint8Array, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)));
  } catch (error) {
    throw new ImportError('damaged', `invalid JSON of ${bytes.length} bytes: ${error}`);
  }
}

/** Puts the 4-byte big-endian length of `body` before it. */
export function prefixWithLength(body: Uint8Array): Uint8Array {
  const prefix = new Uint8Array(LENGTH_PREFIX_BYTES);
  new DataView(prefix.buffer).setUint32(0, body.length);
  return concatenateBytes([prefix, body]);
}

function validateLength(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new ImportError(
      'tooLarge',
      `frame length ${byteCount} exceeds maxByteCount (${maxByteCount})`,
    );
  }
}

/** Reads what `prefixWithLength` wrote. A length over `maxByteCount` is refused before the body. */
export async function readLengthPrefixed(
  source: ByteSource,
  maxByteCount: number,
): Promise<Uint8Array> {
  const prefix = await readBytes(source, LENGTH_PREFIX_BYTES);
  const byteCount = new DataView(prefix.buffer, prefix.byteOffset).getUint32(0);
  validateLength(byteCount, maxByteCount);
  return readBytes(source, byteCount);
}

/** Throws an ImportError for a frame that `readFrame` would refuse. */
export function encodeFrame<Frame extends { type: string }>(frame: Frame): Uint8Array {
  const body = encodeJson(frame);
  validateLength(body.length, MAX_FRAME_BYTES);
  return prefixWithLength(body);
}

export async function readFrame<Frame>(
  source: ByteSource,
  schema: z.ZodType<Frame>,
  maxByteCount: number = MAX_FRAME_BYTES,
): Promise<Frame> {
  return decodeJson(await readLengthPrefixed(source, maxByteCount), schema);
}
