import type { TransferServices } from '../../src/platform/TransferServices';
import type { FakeFileStore } from './FakeFileStore';

export function createFakeTransferServices(_fileStore: FakeFileStore): TransferServices {
  return {};
}
