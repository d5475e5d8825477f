import { getMediaPath, getTemporaryDirectory } from '../../../src/data/mediaFiles';
import type { ShopStore } from '../../../src/data/ShopStore';
import { COLLECTIONS, getRecordKey, type RecordSet } from '../../../src/domain/records';
import { exportBackup } from '../../../src/features/backup/services/exportBackup';
import {
  replaceAllWithBackup,
  stageBackup,
} from '../../../src/features/backup/services/stageBackup';
import { createPickedDocument } from '../../fakes/FakeDocumentPicker';
import type { FakeFileStore } from '../../fakes/FakeFileStore';
import {
  buildAttempt,
  buildCategory,
  buildContent,
  buildLearner,
  buildProgress,
  buildRun,
  type ShopFixture,
} from '../../fixtures/builders';
import { createFakeServices } from '../../support/createFakeServices';
import { createTestStore } from '../../support/createTestStore';

export const MIB = 1024 ** 2;

export function createMonitor(signal = new AbortController().signal) {
  return { signal, onProgress: () => {}, onFileWritten: () => {} };
}

/** A shop with a record in every collection, and two media files. */
export function buildSmallShop(title = 'Close the register') {
  const category = buildCategory();
  const learner = buildLearner();
  const content = buildContent({
    title,
    categoryId: category.id,
    steps: [
      { highlightNote: 'Khóa cửa trước.\n先锁门 🔒', mediaItems: [{ bytes: 5 }, { bytes: 7 }] },
    ],
    quizQuestions: [{}],
  });
  return {
    categories: [category],
    contents: [content],
    currentLearner: learner,
    progress: [buildProgress(learner, content)],
    quizAttempts: [buildAttempt(learner, content)],
    executionRuns: [buildRun(content, { learnerId: learner.id })],
  };
}

export async function createPhone(fixture: ShopFixture = {}) {
  const testStore = await createTestStore(fixture);
  return { ...testStore, services: createFakeServices(testStore.fileStore) };
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;

export async function saveBackup({ services, store }: Phone) {
  await exportBackup(services, store, 'directory', createMonitor());
  return services.documentPicker.savedFiles.at(-1)!.bytes;
}

export async function createBackupBytes(fixture: ShopFixture) {
  return saveBackup(await createPhone(fixture));
}

export function stageBytes(
  services: Phone['services'],
  bytes: Uint8Array,
  name = 'shop.procbackup',
) {
  const document = createPickedDocument(services.fileStore, { name, bytes });
  return stageBackup(services, document, createMonitor());
}

export async function restoreBytes({ services, store }: Phone, bytes: Uint8Array, name?: string) {
  const backup = await stageBytes(services, bytes, name);
  try {
    return await replaceAllWithBackup(store, backup);
  } finally {
    await backup.discard();
  }
}

export function sortRecords(records: RecordSet): RecordSet {
  return Object.fromEntries(
    COLLECTIONS.map((collection) => [
      collection,
      [...records[collection]].sort((first, second) =>
        getRecordKey(first).localeCompare(getRecordKey(second)),
      ),
    ]),
  ) as unknown as RecordSet;
}

/** Everything that a restore must return: each file's bytes stand in place of its name. */
export async function readShopData({ store }: { store: ShopStore }) {
  const fileStore = store.fileStore as FakeFileStore;
  const { mediaItems, settings, ...records } = sortRecords(await store.readAllRecords());
  return {
    ...records,
    currentLearnerId: settings[0]?.currentLearnerId,
    mediaItems: mediaItems.map(({ fileName, ...item }) => {
      const bytes = fileStore.bytesByPath.get(getMediaPath(fileStore, fileName));
      return { ...item, base64: bytes && Buffer.from(bytes).toString('base64') };
    }),
  };
}

export function listTemporaryFiles(fileStore: FakeFileStore) {
  return [...fileStore.bytesByPath.keys()].filter((path) =>
    path.startsWith(getTemporaryDirectory(fileStore)),
  );
}
