import type { BackupServices } from '../../src/platform/BackupServices';
import type { PreviewOptions } from '../previewOptions';
import type { BrowserFileStore } from './BrowserFileStore';

export function createPreviewBackupServices(
  _fileStore: BrowserFileStore,
  _options: PreviewOptions,
): BackupServices {
  return {};
}
