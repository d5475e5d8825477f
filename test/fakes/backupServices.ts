import type { BackupServices } from '../../src/platform/BackupServices';
import type { FakeFileStore } from './FakeFileStore';

export function createFakeBackupServices(_fileStore: FakeFileStore): BackupServices {
  return {};
}
