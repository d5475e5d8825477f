import type { BackupServices } from './BackupServices';
import type { Database } from './Database';
import type { Device } from './Device';
import type { FileStore } from './FileStore';
import type { LabelServices } from './LabelServices';
import type { MediaServices } from './MediaServices';
import type { Permissions } from './Permissions';
import type { TransferServices } from './TransferServices';

/** Every device capability. Each entry point builds one and hands it to `App`. */
export interface Services extends MediaServices, LabelServices, BackupServices, TransferServices {
  database: Database;
  fileStore: FileStore;
  device: Device;
  permissions: Permissions;
}
