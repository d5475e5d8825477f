import type { PhotoEncoder, PixelSize } from '../../src/platform/PhotoEncoder';
import type { FakeFileStore } from './FakeFileStore';
import { assertDecodable, readMediaFixture, writeUniqueFile } from './mediaFixtures';

const SOURCE_SIZE = { width: 3024, height: 4032 };

export class FakePhotoEncoder implements PhotoEncoder {
  readonly targetSizes: PixelSize[] = [];

  constructor(private readonly fileStore: FakeFileStore) {}

  /** On a full disk it truncates the file and still resolves, as Android's encoder does. */
  async encode(path: string, getTargetSize: (size: PixelSize) => PixelSize): Promise<string> {
    const { fileStore } = this;
    assertDecodable(fileStore, path);
    this.targetSizes.push(getTargetSize(SOURCE_SIZE));
    const bytes = readMediaFixture('photo').slice(0, fileStore.disk.freeByteCount);
    return writeUniqueFile(fileStore, fileStore.cacheDirectory, bytes);
  }
}
