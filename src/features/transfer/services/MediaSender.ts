import { withFileReader } from '../../../data/fileStreams';
import { type ByteSink, copyBytes } from '../../../data/frames/byteStreams';
import { encodeFrame, readFrame } from '../../../data/frames/frameCodec';
import { getMediaPath } from '../../../data/mediaFiles';
import type { MediaItem } from '../../../domain/records';
import type { FileStore } from '../../../platform/FileStore';
import type { EncryptedStream } from './EncryptedStream';
import {
  type CommittedFrame,
  type ReceiverFrame,
  receiverFrameSchema,
  type SenderFrame,
} from './frames';
import { MAX_SEGMENT_PLAINTEXT_BYTES, MAX_UNACKNOWLEDGED_BYTES } from './protocolLimits';
import { TransferError } from './TransferError';

/** Throws if the frame is a refusal. */
export async function readReceiverFrame(stream: EncryptedStream): Promise<ReceiverFrame> {
  const frame = await readFrame(stream, receiverFrameSchema);
  if (frame.type === 'refused') {
    throw new TransferError(frame.reason, `the receiver refused with reason ${frame.reason}`);
  }
  return frame;
}

/** Streams files with at most MAX_UNACKNOWLEDGED_BYTES in flight, which keeps memory flat. */
export class MediaSender {
  private sentByteCount = 0;
  private acknowledgedByteCount = 0;

  constructor(
    private readonly stream: EncryptedStream,
    private readonly fileStore: FileStore,
    private readonly onAcknowledged: (byteCount: number) => void,
  ) {}

  async sendFile({ id, bytes, fileName }: MediaItem): Promise<void> {
    const sink: ByteSink = { write: (chunk) => this.sendChunk(chunk) };
    await this.stream.write(encodeFrame<SenderFrame>({ type: 'media', id, bytes }));
    await withFileReader(this.fileStore, getMediaPath(this.fileStore, fileName), (reader) => {
      // Chunks much smaller than the window keep it full.
      const read = (maxByteCount: number): Promise<Uint8Array> =>
        reader.read(Math.min(maxByteCount, MAX_SEGMENT_PLAINTEXT_BYTES));
      return copyBytes({ read }, sink, bytes);
    });
  }

  /** Sends `done`, and resolves once the receiver has stored everything. */
  async finishTransfer(): Promise<CommittedFrame> {
    await this.stream.sendFrame({ type: 'done' });
    let frame = await readReceiverFrame(this.stream);
    while (frame.type !== 'committed') {
      this.applyAck(frame);
      frame = await readReceiverFrame(this.stream);
    }
    return frame;
  }

  private async sendChunk(chunk: Uint8Array): Promise<void> {
    const endOffset = this.sentByteCount + chunk.length;
    while (endOffset - this.acknowledgedByteCount > MAX_UNACKNOWLEDGED_BYTES) {
      this.applyAck(await readReceiverFrame(this.stream));
    }
    this.sentByteCount = endOffset;
    await this.stream.write(chunk);
  }

  private applyAck(frame: ReceiverFrame): void {
    if (frame.type !== 'ack') {
      throw new TransferError('invalidData', `expected frame type ack, got ${frame.type}`);
    }
    const { receivedByteCount } = frame;
    if (receivedByteCount < this.acknowledgedByteCount || receivedByteCount > this.sentByteCount) {
      const range = `${this.acknowledgedByteCount}..${this.sentByteCount}`;
      const message = `receivedByteCount ${receivedByteCount} is outside ${range}`;
      throw new TransferError('invalidData', message);
    }
    this.acknowledgedByteCount = receivedByteCount;
    this.onAcknowledged(receivedByteCount);
  }
}
