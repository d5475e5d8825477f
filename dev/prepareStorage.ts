import { openShop } from '../src/data/loadShopStore';
import { getMediaPath } from '../src/data/mediaFiles';
import { SCHEMA_VERSION } from '../src/data/migrations';
import type { Services } from '../src/platform/Services';
import { DATABASE_PATH } from '../test/fakes/SqlJsDatabase';
import type { ShopFixture } from '../test/fixtures/builders';
import { buildLargeShop } from '../test/fixtures/largeShop';
import { seedShop } from '../test/fixtures/seedShop';
import { loadMediaFixture } from './assets';
import type { PreviewOptions } from './previewOptions';
import { buildLongShop } from './samples/longShop';
import { buildSampleShop } from './samples/sampleShop';
import type { BrowserFileStore } from './services/BrowserFileStore';
import type { PreviewServices } from './services/createPreviewServices';

const LOW_FREE_BYTE_COUNT = 120e6;

function buildFixture(sample: string | null): ShopFixture {
  if (sample === null) {
    return {};
  }
  if (sample === 'long') {
    return buildLongShop();
  }
  return Number(sample) > 0 ? buildLargeShop(Number(sample)) : buildSampleShop();
}

async function installFixture(
  services: Services,
  fileStore: BrowserFileStore,
  fixture: ShopFixture,
): Promise<void> {
  const { store, close } = await openShop(services);
  for (const mediaItem of fixture.contents?.flatMap((content) => content.mediaItems) ?? []) {
    const bytes = await loadMediaFixture(mediaItem.kind);
    mediaItem.bytes = bytes.length;
    await fileStore.setFile(getMediaPath(fileStore, mediaItem.fileName), bytes);
  }
  await seedShop(store, fixture);
  close();
}

/** Puts the phone's storage in the state that the URL options describe. */
export async function prepareStorage(
  services: PreviewServices,
  fileStore: BrowserFileStore,
  options: PreviewOptions,
): Promise<void> {
  await fileStore.loadStoredFiles();
  const isFreshInstall = !fileStore.bytesByPath.has(DATABASE_PATH);
  if (isFreshInstall && (options.sample !== null || options.disk === 'full')) {
    await installFixture(services, fileStore, buildFixture(options.sample));
  }

  if (options.database === 'damaged') {
    await fileStore.setFile(DATABASE_PATH, new Uint8Array(4096).fill(1));
  }
  if (options.database === 'newer') {
    const connection = await services.database.open();
    await connection.executeBatch([{ sql: `PRAGMA user_version = ${SCHEMA_VERSION + 1}` }]);
    connection.close();
  }
  services.database.isSavedOnCommit = options.database !== 'memory';
  if (options.disk !== null) {
    fileStore.disk.freeByteCount = options.disk === 'full' ? 0 : LOW_FREE_BYTE_COUNT;
  }
}
