import type { Gallery, GalleryFile } from '../../src/platform/Gallery';
import type { FakeFileStore } from './FakeFileStore';
import { readMediaFixture, writeUniqueFile } from './mediaFixtures';

export interface GallerySelection {
  kind: GalleryFile['kind'];
  durationSec?: number;
  bytes?: Uint8Array;
}

/** Ignores `maxCount`, as older Android pickers do. */
export class FakeGallery implements Gallery {
  /** What the user picks. An empty list cancels. */
  selections: GallerySelection[] = [{ kind: 'photo' }];
  pickError: Error | null = null;
  readonly requestedMaxCounts: number[] = [];

  constructor(private readonly fileStore: FakeFileStore) {}

  async pickFiles(maxCount: number): Promise<GalleryFile[]> {
    this.requestedMaxCounts.push(maxCount);
    if (this.pickError) {
      throw this.pickError;
    }
    return Promise.all(
      this.selections.map(async ({ kind, durationSec = 4, bytes = readMediaFixture(kind) }) => ({
        kind,
        path: await writeUniqueFile(this.fileStore, this.fileStore.cacheDirectory, bytes),
        durationSec: kind === 'video' ? durationSec : null,
      })),
    );
  }
}
