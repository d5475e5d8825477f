import { randomUUID } from 'node:crypto';
import { loadShopStore } from '../../src/data/loadShopStore';
import { getMediaPath } from '../../src/data/mediaFiles';
import type { ShopStore } from '../../src/data/ShopStore';
import { FakeFileStore } from '../fakes/FakeFileStore';
import { InMemoryRepository } from '../fakes/InMemoryRepository';
import { buildRecordSet, type ShopFixture } from '../fixtures/builders';
import { seedShop } from '../fixtures/seedShop';

/** Commits `fixture`, and gives each media item a file of its recorded size. */
export async function seedShopWithFiles(
  store: ShopStore,
  fileStore: FakeFileStore,
  fixture: ShopFixture,
) {
  for (const [index, { fileName, bytes }] of buildRecordSet(fixture).mediaItems.entries()) {
    await fileStore.setFile(
      getMediaPath(fileStore, fileName),
      new Uint8Array(bytes).fill(index + 1),
    );
  }
  await seedShop(store, fixture);
}

/** A store on the in-memory repository. `relaunch` loads another from the same storage. */
export async function createTestStore(fixture: ShopFixture = {}) {
  const fileStore = new FakeFileStore();
  const repository = new InMemoryRepository(fileStore.disk);
  const relaunch = () => loadShopStore({ repository, fileStore, createId: randomUUID });
  const store = await relaunch();
  await seedShopWithFiles(store, fileStore, fixture);
  return { store, fileStore, repository, relaunch };
}
