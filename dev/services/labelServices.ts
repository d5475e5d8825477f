import type { LabelServices } from '../../src/platform/LabelServices';
import type { PreviewOptions } from '../previewOptions';
import type { BrowserFileStore } from './BrowserFileStore';

export function createPreviewLabelServices(
  _fileStore: BrowserFileStore,
  _options: PreviewOptions,
): LabelServices {
  return {};
}
