import { concatenateBytes } from '../../../data/bytes';

/** A FIFO of bytes that copies only to join chunks. */
export class ByteQueue {
  byteCount = 0;
  private readonly chunks: Uint8Array[] = [];

  push(chunk: Uint8Array): void {
    this.chunks.push(chunk);
    this.byteCount += chunk.length;
  }

  /** Removes and returns the first `maxByteCount` bytes, or all of them if there are fewer. */
  take(maxByteCount: number): Uint8Array {
    const parts: Uint8Array[] = [];
    let missingByteCount = Math.min(maxByteCount, this.byteCount);
    this.byteCount -= missingByteCount;
    while (missingByteCount > 0) {
      const chunk = this.chunks.shift()!;
      if (chunk.length > missingByteCount) {
        this.chunks.unshift(chunk.subarray(missingByteCount));
      }
      const part = chunk.subarray(0, missingByteCount);
      parts.push(part);
      missingByteCount -= part.length;
    }
    return parts.length === 1 ? parts[0]! : concatenateBytes(parts);
  }
}
