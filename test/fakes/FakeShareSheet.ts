import type { ShareSheet } from '../../src/platform/ShareSheet';
import { type ExternalFile, readExternalFile } from './FakeDocumentPicker';
import type { FakeFileStore } from './FakeFileStore';

/** As on Android, the chosen app reads the file only after `shareFile` has resolved. */
export class FakeShareSheet implements ShareSheet {
  isCancelled = false;
  private sharedPath = '';

  constructor(private readonly fileStore: FakeFileStore) {}

  async shareFile(path: string): Promise<boolean> {
    if (!path.startsWith(`${this.fileStore.cacheDirectory}/`)) {
      throw new Error(`Failed to find configured root that contains ${path}`);
    }
    this.sharedPath = path;
    return !this.isCancelled;
  }

  readSharedFile(): ExternalFile {
    return readExternalFile(this.fileStore, this.sharedPath);
  }
}
