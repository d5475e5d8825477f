import { ImportError } from '../../domain/import/ImportError';
import { concatenateBytes } from '../bytes';

/** The size in which payloads are read and written. */
export const CHUNK_BYTES = 1024 ** 2;

/** FileReader implements it. */
export interface ByteSource {
  /** Returns between 1 and `maxByteCount` bytes, or none at the end of the stream. */
  read(maxByteCount: number): Promise<Uint8Array>;
}

/** FileWriter implements it. */
export interface ByteSink {
  write(bytes: Uint8Array): Promise<void>;
}

/** Passes exactly `byteCount` bytes to `sink`, one chunk at a time. */
export async function copyBytes(
  source: ByteSource,
  sink: ByteSink,
  byteCount: number,
): Promise<void> {
  let remainingByteCount = byteCount;
  while (remainingByteCount > 0) {
    const chunk = await source.read(Math.min(remainingByteCount, CHUNK_BYTES));
    if (chunk.length === 0) {
      throw new ImportError(
        'damaged',
        `stream ended ${remainingByteCount} bytes short of byteCount ${byteCount}`,
      );
    }
    remainingByteCount -= chunk.length;
    await sink.write(chunk);
  }
}

/** Reads exactly `byteCount` bytes into memory. */
export async function readBytes(source: ByteSource, byteCount: number): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const sink: ByteSink = {
    async write(chunk) {
      chunks.push(chunk);
    },
  };
  await copyBytes(source, sink, byteCount);
  return chunks.length === 1 ? chunks[0]! : concatenateBytes(chunks);
}
