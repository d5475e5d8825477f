import type { ByteSink, ByteSource } from '../../../data/frames/byteStreams';
import { encodeFrame, prefixWithLength, readLengthPrefixed } from '../../../data/frames/frameCodec';
import { type CipherKey, NONCE_BYTES, TAG_BYTES } from '../../../platform/Cipher';
import { ByteQueue } from './ByteQueue';
import type { Connection } from './Connection';
import type { TransferFrame } from './frames';
import { MAX_SEGMENT_PLAINTEXT_BYTES } from './protocolLimits';
import { rethrowAs, TransferError } from './TransferError';

export type Role = 'receiver' | 'sender';

const MAX_SEGMENT_BYTES = NONCE_BYTES + MAX_SEGMENT_PLAINTEXT_BYTES + TAG_BYTES;
const DIRECTION_BY_WRITER = { receiver: 0, sender: 1 };

/** Authenticating both makes a reflected, repeated, dropped or reordered segment fail. */
function encodeAdditionalData(writer: Role, sequenceNumber: number): Uint8Array {
  const view = new DataView(new ArrayBuffer(5));
  view.setUint8(0, DIRECTION_BY_WRITER[writer]);
  view.setUint32(1, sequenceNumber);
  return new Uint8Array(view.buffer);
}

/**
 * A byte stream in length-prefixed AES-GCM segments. An empty segment means that its writer
 * cancelled; unlike a frame, it can interrupt a payload.
 */
export class EncryptedStream implements ByteSource, ByteSink {
  private readonly unreadBytes = new ByteQueue();
  private readonly unsentBytes = new ByteQueue();
  private readSegmentCount = 0;
  private sentSegmentCount = 0;
  private sendQueueTail = Promise.resolve();
  private isEnded = false;

  constructor(
    readonly connection: Connection,
    private readonly key: CipherKey,
    private readonly role: Role,
  ) {}

  async read(maxByteCount: number): Promise<Uint8Array> {
    if (this.unreadBytes.byteCount === 0) {
      this.unreadBytes.push(await this.readSegment());
    }
    if (this.isEnded) {
      throw new TransferError('cancelled', 'the stream was ended during a read');
    }
    return this.unreadBytes.take(maxByteCount);
  }

  /** Holds back less than a segment until `flush`, so that small files share one. */
  async write(bytes: Uint8Array): Promise<void> {
    // Flushing first lets the chunks of a large file become segments without being copied.
    if (bytes.length >= MAX_SEGMENT_PLAINTEXT_BYTES) {
      await this.flush();
    }
    this.unsentBytes.push(bytes);
    while (this.unsentBytes.byteCount >= MAX_SEGMENT_PLAINTEXT_BYTES) {
      await this.sendSegment(this.unsentBytes.take(MAX_SEGMENT_PLAINTEXT_BYTES));
    }
  }

  async flush(): Promise<void> {
    if (this.unsentBytes.byteCount > 0) {
      await this.sendSegment(this.unsentBytes.take(MAX_SEGMENT_PLAINTEXT_BYTES));
    }
  }

  async sendFrame(frame: TransferFrame): Promise<void> {
    await this.write(encodeFrame(frame));
    await this.flush();
  }

  /** Sends `frame`, which must fit one segment, as the last thing on the stream. */
  endWithFrame(frame: TransferFrame): void {
    this.endWithSegment(encodeFrame(frame));
  }

  cancel(): void {
    this.endWithSegment(new Uint8Array(0));
  }

  /** Leaves a stream that has already ended to deliver its last segments. */
  close(): void {
    if (!this.isEnded) {
      this.isEnded = true;
      this.connection.close();
    }
  }

  private endWithSegment(plaintext: Uint8Array): void {
    this.sendSegment(plaintext).catch(() => this.connection.close());
    this.isEnded = true;
    this.connection.closeAfterPeer();
  }

  private async readSegment(): Promise<Uint8Array> {
    const message = await readLengthPrefixed(this.connection, MAX_SEGMENT_BYTES).catch(
      rethrowAs({ tooLarge: 'invalidData' }),
    );
    const peerRole = this.role === 'sender' ? 'receiver' : 'sender';
    const plaintext = await this.key
      .decrypt(message, encodeAdditionalData(peerRole, this.readSegmentCount++))
      .catch(rethrowAs({ unknown: 'invalidData' }));
    if (plaintext.length === 0) {
      throw new TransferError('cancelledByPeer', 'the peer sent an empty segment');
    }
    return plaintext;
  }

  /** Encryption is asynchronous, so segments queue to reach the socket in sequence. */
  private async sendSegment(plaintext: Uint8Array): Promise<void> {
    if (this.isEnded) {
      return;
    }
    const additionalData = encodeAdditionalData(this.role, this.sentSegmentCount++);
    this.sendQueueTail = this.sendQueueTail.then(async () => {
      this.connection.write(prefixWithLength(await this.key.encrypt(plaintext, additionalData)));
    });
    await this.sendQueueTail;
  }
}
