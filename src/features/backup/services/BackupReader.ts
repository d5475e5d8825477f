import { z } from 'zod';
import { concatenateBytes } from '../../../data/bytes';
import type { ByteSink, ByteSource } from '../../../data/frames/byteStreams';
import {
  decodeJson,
  MAX_FRAME_BYTES,
  readFrame,
  readLengthPrefixed,
} from '../../../data/frames/frameCodec';
import { ImportError } from '../../../domain/import/ImportError';
import { MAX_MEDIA_FILE_BYTES } from '../../../domain/limits';
import type { FileReader } from '../../../platform/FileStore';
import type { Sha256 } from '../../../platform/Sha256';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BodyFrame,
  bodyFrameSchema,
  type HeaderFrame,
  headerFrameSchema,
  MAX_FRAME_RECORD_COUNT,
  versionFrameSchema,
} from './backupFormat';
import { readPayload } from './checksummedPayload';
import { ProgressTracker, type TaskMonitor } from './ProgressTracker';

const SIGNATURE_SEARCH_BYTES = 1024;
const recordBatchSchema = z.array(z.unknown()).max(MAX_FRAME_RECORD_COUNT);

/** Reads a backup's frames and payloads in order, and enforces their limits and checksums. */
export class BackupReader {
  private readonly tracker: ProgressTracker;
  private readonly source: ByteSource;

  constructor(
    private readonly file: FileReader,
    private readonly sha256: Sha256,
    monitor: TaskMonitor,
  ) {
    this.tracker = new ProgressTracker(file.byteCount, monitor);
    this.source = this.tracker.trackSource(file);
  }

  getRemainingByteCount(): number {
    return this.tracker.getRemainingByteCount();
  }

  async readHeader(): Promise<HeaderFrame> {
    await this.validateSignature();
    const bytes = await readLengthPrefixed(this.source, MAX_FRAME_BYTES);
    const { version } = decodeJson(bytes, versionFrameSchema);
    if (version > BACKUP_VERSION) {
      throw new ImportError(
        'newerVersion',
        `version ${version} exceeds BACKUP_VERSION (${BACKUP_VERSION})`,
      );
    }
    return decodeJson(bytes, headerFrameSchema);
  }

  /** The caller reads the payload of a `records` or `media` frame next. */
  async readBodyFrame(): Promise<BodyFrame> {
    const frame = await readFrame(this.source, bodyFrameSchema);
    if (frame.type !== 'done') {
      const maxByteCount = frame.type === 'media' ? MAX_MEDIA_FILE_BYTES : MAX_FRAME_BYTES;
      this.validatePayloadLength(frame.bytes, maxByteCount);
    }
    return frame;
  }

  async readRecordBatch(byteCount: number): Promise<unknown[]> {
    const blocks: Uint8Array[] = [];
    const sink: ByteSink = {
      async write(block) {
        blocks.push(block);
      },
    };
    await this.copyPayload(byteCount, sink);
    return decodeJson(concatenateBytes(blocks), recordBatchSchema);
  }

  copyPayload(byteCount: number, sink: ByteSink): Promise<void> {
    return readPayload({ source: this.source, sink, byteCount, sha256: this.sha256 });
  }

  /** Tells another kind of file from a backup whose header is damaged. */
  private async validateSignature(): Promise<void> {
    const leadingText = new TextDecoder().decode(await this.file.read(SIGNATURE_SEARCH_BYTES));
    this.file.seek(0);
    if (!leadingText.includes(`"${BACKUP_FORMAT}"`)) {
      throw new ImportError(
        'notBackup',
        `the first ${SIGNATURE_SEARCH_BYTES} bytes do not name the format ${BACKUP_FORMAT}`,
      );
    }
  }

  private validatePayloadLength(byteCount: number, maxByteCount: number): void {
    if (byteCount > maxByteCount) {
      throw new ImportError(
        'tooLarge',
        `payload length ${byteCount} exceeds maxByteCount (${maxByteCount})`,
      );
    }
    if (byteCount > this.getRemainingByteCount()) {
      throw new ImportError(
        'damaged',
        `payload length ${byteCount} exceeds the remaining ${this.getRemainingByteCount()} bytes`,
      );
    }
  }
}
