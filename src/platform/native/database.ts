import { open } from 'react-native-nitro-sqlite';
import type { Database, SqlRow } from '../Database';
import { nativeFileStore } from './fileStore';

/** nitro-sqlite keeps this file in the document directory on both systems. */
const DATABASE_FILE_NAME = 'shopstep.sqlite';

let queueTail: Promise<unknown> = Promise.resolve();

/**
 * Runs one database operation at a time. nitro-sqlite runs queries on a thread pool without a lock,
 * and on iOS compiles SQLite with SQLITE_THREADSAFE=0, so overlapping calls corrupt memory.
 */
function enqueue<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
  const result = queueTail.then(operation);
  queueTail = result.catch(() => undefined);
  return result;
}

async function moveDatabaseFiles(directory: string): Promise<void> {
  const { documentDirectory } = nativeFileStore;
  const fileNames = await nativeFileStore.listFileNames(documentDirectory);
  // The prefix also matches SQLite's rollback journal.
  for (const fileName of fileNames.filter((name) => name.startsWith(DATABASE_FILE_NAME))) {
    await nativeFileStore.move(`${documentDirectory}/${fileName}`, `${directory}/${fileName}`);
  }
}

export const nativeDatabase: Database = {
  async open() {
    const connection = await enqueue(() => open({ name: DATABASE_FILE_NAME }));
    return {
      async query(sql, parameters) {
        const { rows } = await enqueue(() => connection.executeAsync<SqlRow>(sql, parameters));
        return rows._array;
      },
      // Unlike transaction(), executeBatchAsync keeps the original error on a full disk.
      async executeBatch(commands) {
        const batch = commands.map(({ sql, parameterRows }) => ({
          query: sql,
          params: parameterRows,
        }));
        await enqueue(() => connection.executeBatchAsync(batch));
      },
      close() {
        void enqueue(() => connection.close());
      },
    };
  },

  moveToDirectory: (directory) => enqueue(() => moveDatabaseFiles(directory)),
};
