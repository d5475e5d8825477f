import { type ByteSink, copyBytes } from '../../../data/frames/byteStreams';
import { readFrame } from '../../../data/frames/frameCodec';
import type { MediaStage } from '../../../data/import/MediaStage';
import { indexById } from '../../../domain/collections';
import type { EncryptedStream } from './EncryptedStream';
import { type MediaFile, type SenderFrame, senderFrameSchema } from './frames';
import { IDLE_TIMEOUT_MS, MAX_UNACKNOWLEDGED_BYTES } from './protocolLimits';
import { TransferError } from './TransferError';

const ACK_INTERVAL_BYTES = MAX_UNACKNOWLEDGED_BYTES / 4;
const KEEPALIVE_INTERVAL_MS = IDLE_TIMEOUT_MS / 10;

/** Stages the accepted files, and acknowledges their bytes once they are written. */
export class MediaReceiver {
  private receivedByteCount = 0;
  private acknowledgedByteCount = 0;

  constructor(
    private readonly stream: EncryptedStream,
    private readonly onReceived: (byteCount: number) => void,
  ) {}

  /** Resolves at `done`, provided that exactly `mediaFiles` came before it. */
  async receiveFiles(
    mediaFiles: readonly MediaFile[],
    firstFrame: SenderFrame,
    stage: MediaStage,
  ): Promise<void> {
    const pendingFileById = indexById(mediaFiles);
    let frame = firstFrame;
    while (frame.type === 'media') {
      const { id, bytes } = frame;
      if (pendingFileById.get(id)?.bytes !== bytes) {
        throw new TransferError('invalidData', `media ${id} of ${bytes} bytes was not accepted`);
      }
      pendingFileById.delete(id);
      await stage.writeFile(id, (sink) =>
        copyBytes(this.stream, { write: (chunk) => this.storeChunk(sink, chunk) }, bytes),
      );
      frame = await readFrame(this.stream, senderFrameSchema);
    }
    if (pendingFileById.size > 0) {
      throw new TransferError(
        'invalidData',
        `frame done precedes ${pendingFileById.size} accepted files`,
      );
    }
  }

  sendAck(): Promise<void> {
    this.acknowledgedByteCount = this.receivedByteCount;
    return this.stream.sendFrame({ type: 'ack', receivedByteCount: this.receivedByteCount });
  }

  /** Repeats the ack while `task` runs, so that a slow link or commit is not taken for silence. */
  async withKeepalive<Result>(task: () => Promise<Result>): Promise<Result> {
    const timer = setInterval(() => {
      this.onReceived(this.receivedByteCount);
      this.sendAck().catch(() => this.stream.close());
    }, KEEPALIVE_INTERVAL_MS);
    try {
      return await task();
    } finally {
      clearInterval(timer);
    }
  }

  private async storeChunk(sink: ByteSink, chunk: Uint8Array): Promise<void> {
    await sink.write(chunk);
    this.receivedByteCount += chunk.length;
    this.onReceived(this.receivedByteCount);
    if (this.receivedByteCount - this.acknowledgedByteCount >= ACK_INTERVAL_BYTES) {
      await this.sendAck();
    }
  }
}
