import { MediaStage } from '../../../src/data/import/MediaStage';
import { getMediaPath } from '../../../src/data/mediaFiles';
import { sumBy } from '../../../src/domain/collections';
import { readBackupFile } from '../../../src/features/backup/services/readBackupFile';
import { writeBackupFile } from '../../../src/features/backup/services/writeBackupFile';
import { FakeFileStore } from '../../fakes/FakeFileStore';
import { buildContent, buildRecordSet, FIXTURE_TIME } from '../../fixtures/builders';
import { createMonitor, MIB } from './backupSupport';

const GIB = 1024 * MIB;

/** Keeps a file as the chunks that were written to it, so gigabytes can share one buffer. */
class ChunkedFileStore extends FakeFileStore {
  readonly chunksByPath = new Map<string, Uint8Array[]>();

  override async getByteCount(path: string) {
    return sumBy(this.chunksByPath.get(path)!, (chunk) => chunk.length);
  }

  override async openWriter(path: string) {
    const chunks: Uint8Array[] = [];
    this.chunksByPath.set(path, chunks);
    return {
      async write(bytes: Uint8Array) {
        chunks.push(bytes);
      },
      async close() {},
    };
  }

  override async openReader(path: string) {
    const chunks = this.chunksByPath.get(path)!;
    let chunkIndex = 0;
    let chunkOffset = 0;
    return {
      byteCount: await this.getByteCount(path),
      async read(maxByteCount: number) {
        if (chunkOffset >= chunks[chunkIndex]!.length) {
          chunkOffset -= chunks[chunkIndex++]!.length;
        }
        const bytes = chunks[chunkIndex]!.subarray(chunkOffset, chunkOffset + maxByteCount);
        chunkOffset += bytes.length;
        return bytes;
      },
      seek(offset: number) {
        [chunkIndex, chunkOffset] = [0, offset];
      },
      close() {},
    };
  }
}

test('five files of 1 GiB make a backup past 4 GB that reads back whole', async () => {
  const fileStore = new ChunkedFileStore();
  const services = { fileStore, sha256: { computeDigest: async () => new Uint8Array(32) } };
  const content = buildContent({ steps: [{ mediaItems: Array(5).fill({ bytes: GIB }) }] });
  const { mediaItems } = content;
  const fileChunks = Array(GIB / MIB).fill(new Uint8Array(MIB));
  for (const { fileName } of mediaItems) {
    fileStore.chunksByPath.set(getMediaPath(fileStore, fileName), fileChunks);
  }
  const records = buildRecordSet({ contents: [content] });
  const snapshot = { createdAt: FIXTURE_TIME, records, mediaItemsWithFile: mediaItems };
  const stage = new MediaStage(fileStore, '/cache');

  await writeBackupFile(services, snapshot, '/cache/backup', createMonitor());
  await readBackupFile(services, '/cache/backup', stage, createMonitor());

  const stagedByteCounts = mediaItems.map(({ id }) => fileStore.getByteCount(stage.getPath(id)));
  expect(await Promise.all(stagedByteCounts)).toEqual(Array(5).fill(GIB));
});
