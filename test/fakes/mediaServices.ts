import type { MediaServices } from '../../src/platform/MediaServices';
import type { FakeFileStore } from './FakeFileStore';

export function createFakeMediaServices(_fileStore: FakeFileStore): MediaServices {
  return {};
}
