import type { MediaServices } from '../../src/platform/MediaServices';
import type { PreviewOptions } from '../previewOptions';
import type { BrowserFileStore } from './BrowserFileStore';

export function createPreviewMediaServices(
  _fileStore: BrowserFileStore,
  _options: PreviewOptions,
): MediaServices {
  return {};
}
