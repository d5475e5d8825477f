import { withFileReader } from '../../../data/fileStreams';
import { validateFreeSpace } from '../../../data/import/importRecords';
import type { MediaStage } from '../../../data/import/MediaStage';
import { indexById } from '../../../domain/collections';
import { ImportError } from '../../../domain/import/ImportError';
import { parseRecords, validateReferences } from '../../../domain/import/validateRecords';
import { COLLECTIONS, EMPTY_RECORD_SET, type RecordSet } from '../../../domain/records';
import type { Services } from '../../../platform/Services';
import type { BodyFrame, HeaderFrame } from './backupFormat';
import { BackupReader } from './BackupReader';
import type { TaskMonitor } from './ProgressTracker';

export interface BackupContents {
  createdAt: string;
  records: RecordSet;
}

function validateCounts(records: RecordSet, counts: HeaderFrame['counts']): void {
  const collection = COLLECTIONS.find((name) => records[name].length !== counts[name]);
  if (collection) {
    throw new ImportError(
      'damaged',
      `${collection} has ${records[collection].length} records, header.counts has ${counts[collection]}`,
    );
  }
}

/** Reads every `records` frame, and returns the frame that follows them. */
async function readRecordFrames(
  reader: BackupReader,
): Promise<{ records: RecordSet; nextFrame: BodyFrame }> {
  let records = EMPTY_RECORD_SET;
  let frame = await reader.readBodyFrame();
  while (frame.type === 'records') {
    const { collection, bytes } = frame;
    const batch = parseRecords(collection, await reader.readRecordBatch(bytes));
    records = { ...records, [collection]: [...records[collection], ...batch] };
    frame = await reader.readBodyFrame();
  }
  return { records, nextFrame: frame };
}

/** Stages every `media` frame from `firstFrame` on, up to the `done` frame that ends the file. */
async function stageMediaFrames(
  reader: BackupReader,
  firstFrame: BodyFrame,
  records: RecordSet,
  stage: MediaStage,
): Promise<void> {
  const unreadItemById = indexById(records.mediaItems);
  let frame = firstFrame;
  while (frame.type === 'media') {
    const { id, bytes } = frame;
    if (unreadItemById.get(id)?.bytes !== bytes) {
      throw new ImportError('damaged', `no unread media item has id ${id} and ${bytes} bytes`);
    }
    unreadItemById.delete(id);
    await stage.writeFile(id, (sink) => reader.copyPayload(bytes, sink));
    frame = await reader.readBodyFrame();
  }
  if (frame.type !== 'done' || reader.getRemainingByteCount() > 0) {
    throw new ImportError(
      'damaged',
      `expected a final done frame, found ${frame.type} and ${reader.getRemainingByteCount()} more bytes`,
    );
  }
}

/** Validates the whole backup at `path` in one pass, and writes its media files to `stage`. */
export function readBackupFile(
  { fileStore, sha256 }: Pick<Services, 'fileStore' | 'sha256'>,
  path: string,
  stage: MediaStage,
  monitor: TaskMonitor,
): Promise<BackupContents> {
  return withFileReader(fileStore, path, async (file) => {
    const reader = new BackupReader(file, sha256, monitor);
    const { createdAt, counts } = await reader.readHeader();
    await validateFreeSpace(fileStore, file.byteCount);
    const { records, nextFrame } = await readRecordFrames(reader);
    validateCounts(records, counts);
    validateReferences(records);
    await stageMediaFrames(reader, nextFrame, records, stage);
    return { createdAt: new Date(createdAt).toISOString(), records };
  });
}
