import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import { migrateDatabase, SCHEMA_VERSION } from '../../src/data/migrations';
import { readRecords } from '../../src/data/Repository';
import { SqliteRepository } from '../../src/data/SqliteRepository';
import { COLLECTIONS } from '../../src/domain/records';
import { createDefaultSettings } from '../../src/domain/settings';
import { FakeFileStore } from '../fakes/FakeFileStore';
import { InMemoryRepository } from '../fakes/InMemoryRepository';
import { SqlJsDatabase } from '../fakes/SqlJsDatabase';
import {
  buildAttempt,
  buildCategory,
  buildContent,
  buildLearner,
  buildProgress,
  buildRecordSet,
  buildRun,
  createSequentialId,
} from '../fixtures/builders';

async function openMigratedConnection(fileStore = new FakeFileStore()) {
  const connection = await new SqlJsDatabase(initSqlJs, fileStore).open();
  await migrateDatabase(connection);
  return connection;
}

const content = buildContent({ steps: [{ mediaItems: [{}] }], quizQuestions: [{}] });
const sam = buildLearner();

describe.each([
  [
    'SqliteRepository',
    async (fileStore) => new SqliteRepository(await openMigratedConnection(fileStore)),
  ],
  ['InMemoryRepository', async (fileStore) => new InMemoryRepository(fileStore.disk)],
])('%s', (_, createRepository) => {
  let fileStore;
  let repository;

  beforeEach(async () => {
    fileStore = new FakeFileStore();
    repository = await createRepository(fileStore);
  });

  test('returns the records of every collection as they were put', async () => {
    const records = buildRecordSet({
      contents: [content],
      categories: [buildCategory()],
      learners: [sam],
      progress: [buildProgress(sam, content)],
      quizAttempts: [buildAttempt(sam, content)],
      executionRuns: [buildRun(content)],
      settings: [createDefaultSettings(createSequentialId())],
    });

    await repository.commit({ put: records });

    expect(await readRecords(repository, COLLECTIONS)).toEqual(records);
  });

  test('replaces a record that has the same key', async () => {
    await repository.commit({ put: { progress: [buildProgress(sam, content)] } });
    const completed = buildProgress(sam, content, { status: 'completed' });

    await repository.commit({ put: { progress: [completed] } });

    expect(await repository.listRecords('progress')).toEqual([completed]);
  });

  test('removes only the named records', async () => {
    const linh = buildLearner({ displayName: 'Linh' });
    await repository.commit({ put: { learners: [sam, linh] } });

    await repository.commit({ remove: { learners: [sam] } });

    expect(await repository.listRecords('learners')).toEqual([linh]);
  });

  test('replacesAll leaves only the records that it puts', async () => {
    await repository.commit({ put: buildRecordSet({ contents: [content] }) });

    await repository.commit({ replacesAll: true, put: { learners: [sam] } });

    expect(await readRecords(repository, COLLECTIONS)).toEqual(buildRecordSet({ learners: [sam] }));
  });

  test.each(["Robert'); DROP TABLE learners;--", 'a\u0000b', '\ud83d', 'Đóng 收银 🧋\r\n'])(
    'keeps the text %j as it is',
    async (displayName) => {
      await repository.commit({ put: { learners: [{ ...sam, displayName }] } });

      expect(await repository.listRecords('learners')).toEqual([{ ...sam, displayName }]);
    },
  );

  test('keeps the previous record when the disk is full', async () => {
    await repository.commit({ put: { learners: [sam] } });
    fileStore.disk.freeByteCount = 0;

    const commit = repository.commit({ put: { learners: [{ ...sam, displayName: 'Samuel' }] } });

    await expect(commit).rejects.toThrow('disk is full');
    expect(await repository.listRecords('learners')).toEqual([sam]);
  });

  test('finds the history of one learner', async () => {
    const attempt = buildAttempt(sam, content);
    const run = buildRun(content, { learnerId: sam.id });
    await repository.commit({
      put: {
        quizAttempts: [attempt, buildAttempt(buildLearner(), content)],
        executionRuns: [run, buildRun(content)],
      },
    });

    expect(await repository.getHistory('learnerId', sam.id)).toEqual({
      quizAttempts: [attempt],
      executionRuns: [run],
    });
  });

  test('lists the newest runs of a procedure first, up to maxRunCount', async () => {
    const [second, first, third] = [2, 1, 3].map((day) =>
      buildRun(content, { startedAt: `2026-03-0${day}T08:00:00.000Z` }),
    );
    await repository.commit({
      put: { executionRuns: [second, first, third, buildRun(buildContent())] },
    });

    expect(await repository.listRecentRuns(content.procedure.id, 2)).toEqual([third, second]);
  });

  test('lists only the runs that are running', async () => {
    const running = buildRun(content, { state: 'running' });
    await repository.commit({ put: { executionRuns: [running, buildRun(content)] } });

    expect(await repository.listRunningRuns()).toEqual([running]);
  });
});

test('a new database records the schema version', async () => {
  const connection = await openMigratedConnection();

  expect(await connection.query('PRAGMA user_version')).toEqual([{ user_version: SCHEMA_VERSION }]);
});

test('a SQLite commit that fails part-way writes nothing', async () => {
  const connection = await openMigratedConnection();
  const repository = new SqliteRepository(connection);
  await connection.executeBatch([{ sql: 'DROP TABLE learners' }]);

  const commit = repository.commit({ put: { categories: [buildCategory()], learners: [sam] } });

  await expect(commit).rejects.toThrow('no such table');
  expect(await repository.listRecords('categories')).toEqual([]);
});
