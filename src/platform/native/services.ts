import type { Services } from '../Services';
import { createNativeBackupServices } from './backupServices';
import { nativeDatabase } from './database';
import { nativeDevice } from './device';
import { nativeFileStore } from './fileStore';
import { createNativeLabelServices } from './labelServices';
import { createNativeMediaServices } from './mediaServices';
import { nativePermissions } from './permissions';
import { createNativeTransferServices } from './transferServices';

export function createNativeServices(): Services {
  return {
    database: nativeDatabase,
    fileStore: nativeFileStore,
    device: nativeDevice,
    permissions: nativePermissions,
    ...createNativeMediaServices(),
    ...createNativeLabelServices(),
    ...createNativeBackupServices(),
    ...createNativeTransferServices(),
  };
}
