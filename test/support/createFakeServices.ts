import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import { createFakeBackupServices } from '../fakes/backupServices';
import { FakeDevice } from '../fakes/FakeDevice';
import { FakeFileStore } from '../fakes/FakeFileStore';
import { FakePermissions } from '../fakes/FakePermissions';
import { createFakeLabelServices } from '../fakes/labelServices';
import { createFakeMediaServices } from '../fakes/mediaServices';
import { SqlJsDatabase } from '../fakes/SqlJsDatabase';
import { createFakeTransferServices } from '../fakes/transferServices';

/** A phone. Passing another phone's `fileStore` relaunches it with its stored data. */
export function createFakeServices(fileStore = new FakeFileStore()) {
  return {
    fileStore,
    database: new SqlJsDatabase(initSqlJs, fileStore),
    device: new FakeDevice(),
    permissions: new FakePermissions(),
    ...createFakeMediaServices(fileStore),
    ...createFakeLabelServices(),
    ...createFakeBackupServices(fileStore),
    ...createFakeTransferServices(),
  };
}
