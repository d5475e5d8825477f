import { open } from 'react-native-nitro-sqlite';
import type { Database, SqlRow } from '../Database';
import { nativeFileStore } from './fileStore';

/** nitro-sqlite keeps this file in the document directory on both systems. */
const DATABASE_FILE_NAME = 'shopstep.sqlite';

export const nativeDatabase: Database = {
  async open() {
    const connection = open({ name: DATABASE_FILE_NAME });
    return {
      async query(sql, parameters) {
        return (await connection.executeAsync<SqlRow>(sql, parameters)).rows._array;
      },
      // Unlike transaction(), executeBatchAsync keeps the original error on a full disk.
      async executeBatch(commands) {
        await connection.executeBatchAsync(
          commands.map(({ sql, parameterRows }) => ({ query: sql, params: parameterRows })),
        );
      },
      close: () => connection.close(),
    };
  },

  async moveToDirectory(directory) {
    const { documentDirectory } = nativeFileStore;
    const fileNames = await nativeFileStore.listFileNames(documentDirectory);
    // The prefix also matches SQLite's rollback journal.
    for (const fileName of fileNames.filter((name) => name.startsWith(DATABASE_FILE_NAME))) {
      await nativeFileStore.move(`${documentDirectory}/${fileName}`, `${directory}/${fileName}`);
    }
  },
};
