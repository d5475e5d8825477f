import { getMediaDirectory } from '../../../data/mediaFiles';
import { migrateDatabase } from '../../../data/migrations';
import { ShopStore } from '../../../data/ShopStore';
import { SqliteRepository } from '../../../data/SqliteRepository';
import type { ImportSummary } from '../../../domain/import/planImport';
import { createDefaultSettings } from '../../../domain/settings';
import type { Services } from '../../../platform/Services';
import { replaceAllWithBackup, type StagedBackup } from './stageBackup';

type RecoveryServices = Pick<Services, 'database' | 'fileStore' | 'device'>;

async function setStoredDataAside({
  database,
  fileStore,
  device,
}: RecoveryServices): Promise<void> {
  const directory = `${fileStore.documentDirectory}/unreadable-${device.createId()}`;
  const mediaDirectory = getMediaDirectory(fileStore);
  await fileStore.createDirectory(directory);
  // Media moves first: left beside a new database by a crash, it would be removed as orphaned.
  await fileStore.createDirectory(mediaDirectory);
  await fileStore.move(mediaDirectory, `${directory}/media`);
  await database.moveToDirectory(directory);
  await fileStore.createDirectory(mediaDirectory);
}

/** Sets an unreadable database and its media aside, and restores `backup` into a new database. */
export async function recoverFromBackup(
  services: RecoveryServices,
  backup: StagedBackup,
): Promise<ImportSummary> {
  const { database, fileStore, device } = services;
  await setStoredDataAside(services);

  // openShop would empty the temporary directory, which holds the staged files.
  const connection = await database.open();
  try {
    await migrateDatabase(connection);
    const repository = new SqliteRepository(connection);
    const createId = (): string => device.createId();
    const settings = createDefaultSettings(createId());
    const store = new ShopStore({ repository, fileStore, createId }, settings, {});
    return await replaceAllWithBackup(store, backup);
  } finally {
    connection.close();
  }
}
