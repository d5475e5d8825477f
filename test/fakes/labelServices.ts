import type { LabelServices } from '../../src/platform/LabelServices';
import type { FakeFileStore } from './FakeFileStore';

export function createFakeLabelServices(_fileStore: FakeFileStore): LabelServices {
  return {};
}
