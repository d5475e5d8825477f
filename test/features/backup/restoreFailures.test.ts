import { mergeRecords } from '../../../src/data/import/importRecords';
import { openShop } from '../../../src/data/loadShopStore';
import { getMediaDirectory } from '../../../src/data/mediaFiles';
import type { ShopStore } from '../../../src/data/ShopStore';
import { createImportChoices } from '../../../src/domain/import/importChoices';
import { recoverFromBackup } from '../../../src/features/backup/services/recoverFromBackup';
import {
  replaceAllWithBackup,
  type StagedBackup,
} from '../../../src/features/backup/services/stageBackup';
import type { FakeDisk } from '../../fakes/FakeDisk';
import { DATABASE_PATH } from '../../fakes/SqlJsDatabase';
import { createFakeServices } from '../../support/createFakeServices';
import { seedShopWithFiles } from '../../support/createTestStore';
import {
  buildSmallShop,
  createBackupBytes,
  createPhone,
  listTemporaryFiles,
  readShopData,
  stageBytes,
} from './backupSupport';

type Services = ReturnType<typeof createFakeServices>;
type ImportBackup = (store: ShopStore, backup: StagedBackup) => Promise<unknown>;

const oldShop = buildSmallShop('Mop the floor');
const newShop = buildSmallShop('Close the register');

/** Runs `task` with a crash at write `failedIndex`: that write and every later one fail. */
async function runWithCrash(disk: FakeDisk, failedIndex: number, task: () => Promise<unknown>) {
  disk.writeCount = 0;
  disk.shouldFailWrite = (writeIndex) => writeIndex >= failedIndex;
  const [{ status }] = await Promise.allSettled([task()]);
  disk.shouldFailWrite = () => false;
  return { isRejected: status === 'rejected', writeCount: disk.writeCount };
}

async function readAfterRelaunch(services: Services) {
  const { store, close } = await openShop(services);
  const data = await readShopData({ store });
  close();
  const mediaFileNames = await services.fileStore.listFileNames(
    getMediaDirectory(services.fileStore),
  );
  return {
    data,
    mediaFileCount: mediaFileNames.length,
    temporaryFiles: listTemporaryFiles(services.fileStore),
  };
}

describe.each<[string, ImportBackup]>([
  ['Replace all', replaceAllWithBackup],
  [
    'Merge',
    (store, { records, stage }) => mergeRecords(store, records, createImportChoices(''), stage),
  ],
])('%s', (_, importBackup) => {
  async function restoreWithCrash(bytes: Uint8Array, failedIndex: number) {
    const services = createFakeServices();
    const { store, close } = await openShop(services);
    await seedShopWithFiles(store, services.fileStore, oldShop);
    const outcome = await runWithCrash(services.fileStore.disk, failedIndex, async () =>
      importBackup(store, await stageBytes(services, bytes)),
    );
    close();
    return { ...outcome, phone: await readAfterRelaunch(services) };
  }

  test('leaves the old data if it fails at any write, and otherwise the new, whole', async () => {
    const bytes = await createBackupBytes(newShop);
    const { phone: oldPhone } = await restoreWithCrash(bytes, 0);
    const { phone: newPhone, writeCount } = await restoreWithCrash(bytes, Infinity);
    expect(newPhone).not.toEqual(oldPhone);

    for (let failedIndex = 0; failedIndex < writeCount; failedIndex++) {
      const { phone, isRejected } = await restoreWithCrash(bytes, failedIndex);

      expect(phone).toEqual(isRejected ? oldPhone : newPhone);
    }
  });
});

describe('recovering from an unreadable database', () => {
  const damagedDatabaseBytes = new Uint8Array(4096).fill(1);
  const oldMediaBytes = new Uint8Array([9, 8, 7]);

  async function recoverWithCrash(failedIndex: number) {
    const services = createFakeServices();
    const { fileStore } = services;
    await fileStore.setFile(DATABASE_PATH, damagedDatabaseBytes);
    await fileStore.setFile(`${getMediaDirectory(fileStore)}/old.jpg`, oldMediaBytes);
    const backup = await stageBytes(services, await createBackupBytes(newShop));
    const { writeCount } = await runWithCrash(fileStore.disk, failedIndex, () =>
      recoverFromBackup(services, backup),
    );
    return { services, writeCount };
  }

  test('gives the next launch the data of the backup', async () => {
    const { services } = await recoverWithCrash(Infinity);

    const { data } = await readAfterRelaunch(services);

    expect(data).toEqual(await readShopData(await createPhone(newShop)));
  });

  test('moves the old database and media into one directory', async () => {
    const { fileStore } = (await recoverWithCrash(Infinity)).services;

    const names = await fileStore.listFileNames(fileStore.documentDirectory);

    const directory = `/documents/${names.find((name) => name.startsWith('unreadable-'))}`;
    expect(fileStore.getFile(`${directory}/shopstep.sqlite`)).toEqual(damagedDatabaseBytes);
    expect(fileStore.getFile(`${directory}/media/old.jpg`)).toEqual(oldMediaBytes);
  });

  test('deletes neither of them if it fails at any write, even two launches later', async () => {
    const { writeCount } = await recoverWithCrash(Infinity);

    for (let failedIndex = 0; failedIndex < writeCount; failedIndex++) {
      const { services } = await recoverWithCrash(failedIndex);
      await Promise.allSettled([readAfterRelaunch(services)]);
      await Promise.allSettled([readAfterRelaunch(services)]);

      expect([...services.fileStore.bytesByPath.values()]).toEqual(
        expect.arrayContaining([damagedDatabaseBytes, oldMediaBytes]),
      );
    }
  });
});
