import type { BackupServices } from '../BackupServices';

export function createNativeBackupServices(): BackupServices {
  return {};
}
