import type { BackupServices } from '../../src/platform/BackupServices';
import { createPickedDocument, readExternalFile } from '../../test/fakes/FakeDocumentPicker';
import type { PreviewOptions } from '../previewOptions';
import type { BrowserFileStore } from './BrowserFileStore';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Never settles when the URL option's `value` is "stalled", and rejects when it is "failed". */
async function simulateFault(value: string | null): Promise<void> {
  if (value === 'stalled') {
    await new Promise(() => {});
  }
  if (value === 'failed') {
    throw new Error('simulated failure: a URL option has the value "failed"');
  }
}

/** `?hash=` puts a fault into every digest, and `?dialog=` into every save or share dialog. */
export function createPreviewBackupServices(
  fileStore: BrowserFileStore,
  options: PreviewOptions,
): BackupServices {
  async function downloadFile(path: string): Promise<boolean> {
    await simulateFault(options.parameters.get('dialog'));
    const link = document.createElement('a');
    link.href = fileStore.getFileUri(path);
    link.download = readExternalFile(fileStore, path).name;
    link.click();
    return true;
  }

  return {
    documentPicker: {
      async pickDocument() {
        const file = await chooseFile();
        if (!file) {
          return null;
        }
        const bytes = new Uint8Array(await file.arrayBuffer());
        return createPickedDocument(fileStore, { name: file.name, bytes });
      },
      saveDocument: downloadFile,
      removePartialCopies: async () => {},
    },
    shareSheet: { shareFile: downloadFile },
    sha256: {
      async computeDigest(bytes) {
        await simulateFault(options.parameters.get('hash'));
        return new Uint8Array(await crypto.subtle.digest('SHA-256', bytes as BufferSource));
      },
    },
  };
}
