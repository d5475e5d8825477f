import { abandonInterruptedRun } from '../domain/executionRuns';
import { COLLECTIONS } from '../domain/records';
import { createDefaultSettings } from '../domain/settings';
import type { Services } from '../platform/Services';
import { getMediaDirectory, getTemporaryDirectory, removeOrphanedMediaFiles } from './mediaFiles';
import { migrateDatabase } from './migrations';
import { readRecords } from './Repository';
import { ShopStore, type ShopStoreDependencies } from './ShopStore';
import { SqliteRepository } from './SqliteRepository';

const STARTUP_COLLECTIONS = COLLECTIONS.filter(
  (collection) => collection !== 'executionRuns' && collection !== 'quizAttempts',
);

async function resetTemporaryDirectory({ fileStore }: ShopStore): Promise<void> {
  await fileStore.remove(getTemporaryDirectory(fileStore));
  await fileStore.createDirectory(getTemporaryDirectory(fileStore));
}

function abandonInterruptedRuns(store: ShopStore): Promise<void> {
  return store.commit(async () => {
    const runs = await store.repository.listRunningRuns();
    return { put: { executionRuns: runs.map(abandonInterruptedRun) } };
  });
}

/** Reads the records, then cleans up after the previous launch. */
export async function loadShopStore(dependencies: ShopStoreDependencies): Promise<ShopStore> {
  const { repository, fileStore, createId } = dependencies;
  const records = await readRecords(repository, STARTUP_COLLECTIONS);
  const [storedSettings] = records.settings;
  const settings = storedSettings ?? createDefaultSettings(createId());
  const store = new ShopStore(dependencies, settings, records);

  if (!storedSettings) {
    await store.commit(() => ({ put: { settings: [settings] } }));
  }
  await fileStore.createDirectory(getMediaDirectory(fileStore));
  // A failed cleanup must not lock staff out on a full disk; the next launch repeats it.
  await Promise.allSettled([
    resetTemporaryDirectory(store),
    abandonInterruptedRuns(store),
    // Beside a new database, unreferenced files may be all that is left of a lost one.
    storedSettings && removeOrphanedMediaFiles(fileStore, store.getState()),
  ]);
  return store;
}

export interface OpenShop {
  store: ShopStore;
  close: () => void;
}

/** Opens and migrates the database. On failure it is closed again, unchanged. */
export async function openShop({
  database,
  fileStore,
  device,
}: Pick<Services, 'database' | 'fileStore' | 'device'>): Promise<OpenShop> {
  const connection = await database.open();
  try {
    await migrateDatabase(connection);
    const repository = new SqliteRepository(connection);
    const store = await loadShopStore({ repository, fileStore, createId: () => device.createId() });
    return { store, close: () => connection.close() };
  } catch (error) {
    connection.close();
    throw error;
  }
}
