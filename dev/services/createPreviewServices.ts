import initSqlJs, { type SqlJsStatic } from 'sql.js';
import type { Device } from '../../src/platform/Device';
import type { Services } from '../../src/platform/Services';
import { FakePermissions } from '../../test/fakes/FakePermissions';
import { SqlJsDatabase } from '../../test/fakes/SqlJsDatabase';
import { getAssetUrl } from '../assets';
import type { PreviewOptions } from '../previewOptions';
import { createPreviewBackupServices } from './backupServices';
import type { BrowserFileStore } from './BrowserFileStore';
import { createPreviewLabelServices } from './labelServices';
import { createPreviewMediaServices } from './mediaServices';
import { createPreviewTransferServices } from './transferServices';

const browserDevice: Device = {
  createId: () => crypto.randomUUID(),
  getLanguageTags: () => [...navigator.languages],
  triggerHaptic: () => {},
  acquireWakeLock: () => () => {},
};

export type PreviewServices = Services & { database: SqlJsDatabase };

function loadSqlJs(): Promise<SqlJsStatic> {
  return initSqlJs({ locateFile: () => getAssetUrl(require('sql.js/dist/sql-wasm-browser.wasm')) });
}

export function createPreviewServices(
  fileStore: BrowserFileStore,
  options: PreviewOptions,
): PreviewServices {
  const permissions = new FakePermissions();
  if (options.isCameraDenied) {
    permissions.deniedNames.add('camera');
  }
  if (options.isMicrophoneDenied) {
    permissions.deniedNames.add('microphone');
  }

  return {
    fileStore,
    permissions,
    database: new SqlJsDatabase(loadSqlJs, fileStore),
    device: browserDevice,
    ...createPreviewMediaServices(fileStore, options),
    ...createPreviewLabelServices(options),
    ...createPreviewBackupServices(fileStore, options),
    ...createPreviewTransferServices(options),
  };
}
