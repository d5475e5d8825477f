import { type ByteSink, type ByteSource, readBytes } from '../../../data/frames/byteStreams';
import { encodeFrame, readFrame } from '../../../data/frames/frameCodec';
import { ImportError } from '../../../domain/import/ImportError';
import type { Sha256 } from '../../../platform/Sha256';
import { CHECKSUM_BLOCK_BYTES, type ChecksumFrame, checksumFrameSchema } from './backupFormat';

interface PayloadCopy {
  source: ByteSource;
  sink: ByteSink;
  byteCount: number;
  sha256: Sha256;
}

const HEX_BY_BYTE = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

function encodeHex(bytes: Uint8Array): string {
  return bytes.reduce((hex, byte) => hex + HEX_BY_BYTE[byte], '');
}

/** Returns the digest of each copied block. */
async function copyBlocks({ source, sink, byteCount, sha256 }: PayloadCopy): Promise<string[]> {
  const digests: string[] = [];
  for (let offset = 0; offset < byteCount; offset += CHECKSUM_BLOCK_BYTES) {
    const block = await readBytes(source, Math.min(byteCount - offset, CHECKSUM_BLOCK_BYTES));
    digests.push(encodeHex(await sha256.computeDigest(block)));
    await sink.write(block);
  }
  return digests;
}

/** Copies a payload into the backup at `sink`, followed by its checksum frame. */
export async function writePayload(copy: PayloadCopy): Promise<void> {
  const digests = await copyBlocks(copy);
  await copy.sink.write(encodeFrame<ChecksumFrame>({ type: 'checksum', sha256: digests }));
}

/** Copies a payload out of the backup at `source`. Rejects afterwards if its checksum differs. */
export async function readPayload(copy: PayloadCopy): Promise<void> {
  const digests = await copyBlocks(copy);
  const { sha256: expectedDigests } = await readFrame(copy.source, checksumFrameSchema);
  if (digests.join() !== expectedDigests.join()) {
    throw new ImportError('damaged', `checksum mismatch in a payload of ${copy.byteCount} bytes`);
  }
}
