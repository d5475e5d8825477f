import type { TransferServices } from '../../src/platform/TransferServices';
import type { PreviewOptions } from '../previewOptions';
import type { BrowserFileStore } from './BrowserFileStore';

export function createPreviewTransferServices(
  _fileStore: BrowserFileStore,
  _options: PreviewOptions,
): TransferServices {
  return {};
}
