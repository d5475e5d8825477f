import type { BackupServices } from '../BackupServices';
import { nativeDocumentPicker } from './documentPicker';
import { nativeSha256 } from './sha256';
import { nativeShareSheet } from './shareSheet';

export function createNativeBackupServices(): BackupServices {
  return {
    documentPicker: nativeDocumentPicker,
    shareSheet: nativeShareSheet,
    sha256: nativeSha256,
  };
}
