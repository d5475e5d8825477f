import type { DocumentPicker, PickedDocument } from '../../src/platform/DocumentPicker';
import type { FakeFileStore } from './FakeFileStore';

/** A file outside the app's storage. */
export interface ExternalFile {
  name: string;
  bytes: Uint8Array;
}

export function readExternalFile(fileStore: FakeFileStore, path: string): ExternalFile {
  return { name: path.slice(path.lastIndexOf('/') + 1), bytes: fileStore.getFile(path) };
}

export function createPickedDocument(
  fileStore: FakeFileStore,
  { name, bytes }: ExternalFile,
): PickedDocument {
  return {
    name,
    byteCount: bytes.length,
    async copyToPath(targetPath) {
      if (bytes.length === 0) {
        throw new Error('keepLocalCopy failed: No data was copied to the destination file');
      }
      const writer = await fileStore.openWriter(targetPath);
      await writer.write(bytes);
      await writer.close();
    },
  };
}

export class FakeDocumentPicker implements DocumentPicker {
  /** The file that the user picks; null cancels the dialog. */
  fileToPick: ExternalFile | null = null;
  saveOutcome: 'saved' | 'cancelled' | 'failed' = 'saved';
  readonly savedFiles: ExternalFile[] = [];
  /** Set it to simulate an app that was killed during `copyToPath`. */
  hasPartialCopy = false;
  private isDialogOpen = false;

  constructor(private readonly fileStore: FakeFileStore) {}

  async pickDocument(): Promise<PickedDocument | null> {
    await this.showDialog();
    return this.fileToPick && createPickedDocument(this.fileStore, this.fileToPick);
  }

  async saveDocument(path: string): Promise<boolean> {
    await this.showDialog();
    if (this.saveOutcome === 'failed') {
      throw new Error('saveDocuments failed: No output stream found for destination file');
    }
    if (this.saveOutcome === 'saved') {
      this.savedFiles.push(readExternalFile(this.fileStore, path));
    }
    return this.saveOutcome === 'saved';
  }

  async removePartialCopies(): Promise<void> {
    this.hasPartialCopy = false;
  }

  private async showDialog(): Promise<void> {
    if (this.isDialogOpen) {
      throw new Error('ASYNC_OP_IN_PROGRESS: a dialog is already open');
    }
    this.isDialogOpen = true;
    await Promise.resolve();
    this.isDialogOpen = false;
  }
}
