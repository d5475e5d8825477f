import type { BackupServices } from '../../src/platform/BackupServices';
import { FakeDocumentPicker } from './FakeDocumentPicker';
import type { FakeFileStore } from './FakeFileStore';
import { FakeShareSheet } from './FakeShareSheet';
import { nodeSha256 } from './nodeSha256';

interface FakeBackupServices extends BackupServices {
  documentPicker: FakeDocumentPicker;
  shareSheet: FakeShareSheet;
}

export function createFakeBackupServices(fileStore: FakeFileStore): FakeBackupServices {
  return {
    documentPicker: new FakeDocumentPicker(fileStore),
    shareSheet: new FakeShareSheet(fileStore),
    sha256: nodeSha256,
  };
}
