import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import { App } from '../../src/app/App';
import { openShop } from '../../src/data/loadShopStore';
import { readRecords } from '../../src/data/Repository';
import { SqliteRepository } from '../../src/data/SqliteRepository';
import { COLLECTIONS } from '../../src/domain/records';
import { SqlJsDatabase } from '../fakes/SqlJsDatabase';
import type { ShopFixture } from '../fixtures/builders';
import { createFakeServices } from './createFakeServices';
import { seedShopWithFiles } from './createTestStore';

type FakeServices = ReturnType<typeof createFakeServices>;

/** Reads the database file as the next launch would find it. */
export async function readStoredRecords({ fileStore }: FakeServices) {
  const connection = await new SqlJsDatabase(initSqlJs, fileStore).open();
  const records = await readRecords(new SqliteRepository(connection), COLLECTIONS);
  connection.close();
  return records;
}

/** Launches the whole app on a fake phone, first storing `fixture` if one is given. */
export async function renderApp(
  fixture?: ShopFixture,
  services: FakeServices = createFakeServices(),
) {
  if (fixture) {
    const { store, close } = await openShop(services);
    await seedShopWithFiles(store, services.fileStore, fixture);
    close();
  }
  render(<App services={services} />);
  await waitFor(() => expect(screen.queryByRole('progressbar', { name: 'Loading' })).toBeNull());
  return { services, user: userEvent.setup(), readRecords: () => readStoredRecords(services) };
}
