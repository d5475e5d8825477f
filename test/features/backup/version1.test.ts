// The files in fixtures/version1 are what release 1.0 wrote. They are never regenerated.
import { readFileSync } from 'node:fs';
import { openShop } from '../../../src/data/loadShopStore';
import { DATABASE_PATH } from '../../fakes/SqlJsDatabase';
import expectedRecords from '../../fixtures/version1/records.json';
import { createFakeServices } from '../../support/createFakeServices';
import { createPhone, readShopData, restoreBytes, sortRecords } from './backupSupport';

function readFixture(fileName: string) {
  return readFileSync(`${__dirname}/../../fixtures/version1/${fileName}`);
}

test('a version 1 database opens whole', async () => {
  const services = createFakeServices();
  await services.fileStore.setFile(DATABASE_PATH, readFixture('shopstep.sqlite'));

  const { store } = await openShop(services);

  expect(sortRecords(await store.readAllRecords())).toMatchObject(expectedRecords);
});

test('a version 1 backup restores whole', async () => {
  const { settings, mediaItems, ...otherRecords } = expectedRecords;
  const phone = await createPhone();

  await restoreBytes(phone, readFixture('shop.procbackup'));

  expect(await readShopData(phone)).toMatchObject({
    ...otherRecords,
    currentLearnerId: settings[0]?.currentLearnerId,
    // Each media file of the fixture holds the id of its record.
    mediaItems: mediaItems.map(({ fileName: _fileName, ...item }) => ({
      ...item,
      base64: Buffer.from(item.id).toString('base64'),
    })),
  });
});
