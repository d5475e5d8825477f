import { withFileReader, withFileWriter } from '../../../data/fileStreams';
import type { ByteSource } from '../../../data/frames/byteStreams';
import { encodeFrame, encodeJson, MAX_FRAME_BYTES } from '../../../data/frames/frameCodec';
import { validateFreeSpace } from '../../../data/import/importRecords';
import { getMediaPath } from '../../../data/mediaFiles';
import { sumBy } from '../../../domain/collections';
import { COLLECTIONS, type StoredRecord } from '../../../domain/records';
import type { Services } from '../../../platform/Services';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BodyFrame,
  type HeaderFrame,
  MAX_FRAME_RECORD_COUNT,
} from './backupFormat';
import type { BackupSnapshot } from './backupSnapshot';
import { writePayload } from './checksummedPayload';
import { ProgressTracker, type TaskMonitor } from './ProgressTracker';

/** Encodes `batch` as one JSON array, or as several if one would exceed MAX_FRAME_BYTES. */
function encodeBatch(batch: readonly StoredRecord[]): Uint8Array[] {
  const payload = encodeJson(batch);
  if (payload.length <= MAX_FRAME_BYTES) {
    return [payload];
  }
  if (batch.length === 1) {
    throw new RangeError(`a record of ${payload.length} bytes exceeds MAX_FRAME_BYTES`);
  }
  const middleIndex = Math.ceil(batch.length / 2);
  return [batch.slice(0, middleIndex), batch.slice(middleIndex)].flatMap(encodeBatch);
}

function encodeRecordPayloads(records: readonly StoredRecord[]): Uint8Array[] {
  const payloads: Uint8Array[] = [];
  for (let index = 0; index < records.length; index += MAX_FRAME_RECORD_COUNT) {
    payloads.push(...encodeBatch(records.slice(index, index + MAX_FRAME_RECORD_COUNT)));
  }
  return payloads;
}

function createHeaderFrame({ createdAt, records }: BackupSnapshot): HeaderFrame {
  const countEntries = COLLECTIONS.map((collection) => [collection, records[collection].length]);
  const counts: HeaderFrame['counts'] = Object.fromEntries(countEntries);
  return { type: 'header', format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, counts };
}

function createMemorySource(bytes: Uint8Array): ByteSource {
  let offset = 0;
  return {
    async read(maxByteCount) {
      const chunk = bytes.subarray(offset, offset + maxByteCount);
      offset += chunk.length;
      return chunk;
    },
  };
}

/** Writes `snapshot` and its media files to `path`, after checking the free space. */
export async function writeBackupFile(
  { fileStore, sha256 }: Pick<Services, 'fileStore' | 'sha256'>,
  snapshot: BackupSnapshot,
  path: string,
  monitor: TaskMonitor,
): Promise<void> {
  const { records, mediaItemsWithFile } = snapshot;
  const recordPayloads = COLLECTIONS.flatMap((collection) =>
    encodeRecordPayloads(records[collection]).map((payload) => ({ collection, payload })),
  );
  const payloadByteCount =
    sumBy(recordPayloads, ({ payload }) => payload.length) +
    sumBy(mediaItemsWithFile, (item) => item.bytes);
  await validateFreeSpace(fileStore, payloadByteCount);
  const tracker = new ProgressTracker(payloadByteCount, monitor);

  await withFileWriter(fileStore, path, async (sink) => {
    async function writeSection(
      frame: Extract<BodyFrame, { bytes: number }>,
      source: ByteSource,
    ): Promise<void> {
      await sink.write(encodeFrame(frame));
      await writePayload({
        source: tracker.trackSource(source),
        sink,
        byteCount: frame.bytes,
        sha256,
      });
    }

    await sink.write(encodeFrame(createHeaderFrame(snapshot)));
    for (const { collection, payload } of recordPayloads) {
      const frame = { type: 'records', collection, bytes: payload.length } as const;
      await writeSection(frame, createMemorySource(payload));
    }
    for (const { id, bytes, fileName } of mediaItemsWithFile) {
      await withFileReader(fileStore, getMediaPath(fileStore, fileName), (reader) =>
        writeSection({ type: 'media', id, bytes }, reader),
      );
    }
    await sink.write(encodeFrame<BodyFrame>({ type: 'done' }));
  });
}
