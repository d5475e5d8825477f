import type { DocumentPicker } from './DocumentPicker';
import type { Sha256 } from './Sha256';
import type { ShareSheet } from './ShareSheet';

export interface BackupServices {
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
  sha256: Sha256;
}
