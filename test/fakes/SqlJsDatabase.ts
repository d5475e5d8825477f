import type { Database as SqlJsConnection, SqlJsStatic } from 'sql.js';
import type {
  Database,
  SqlCommand,
  SqlConnection,
  SqlRow,
  SqlValue,
} from '../../src/platform/Database';
import type { FakeFileStore } from './FakeFileStore';

export const DATABASE_PATH = '/documents/shopstep.sqlite';

export function queryRows(
  connection: SqlJsConnection,
  sql: string,
  parameters?: SqlValue[],
): SqlRow[] {
  const statement = connection.prepare(sql, parameters);
  const rows: SqlRow[] = [];
  try {
    while (statement.step()) {
      rows.push(statement.getAsObject() as SqlRow);
    }
  } finally {
    statement.free();
  }
  return rows;
}

export function executeTransaction(connection: SqlJsConnection, commands: SqlCommand[]): void {
  if (commands.length === 0) {
    throw new Error('No SQL batch commands provided');
  }
  connection.run('BEGIN');
  try {
    for (const { sql, parameterRows = [[]] } of commands) {
      const statement = connection.prepare(sql);
      parameterRows.forEach((parameters) => statement.run(parameters));
      statement.free();
    }
    connection.run('COMMIT');
  } catch (error) {
    connection.run('ROLLBACK');
    throw error;
  }
}

/** Real SQLite through sql.js, saved to a file of `fileStore`, failing as nitro-sqlite does. */
export class SqlJsDatabase implements Database {
  /** Turned off, commits stay in memory and are lost when the connection closes. */
  isSavedOnCommit = true;
  private isOpen = false;

  constructor(
    private readonly loadSqlJs: () => Promise<SqlJsStatic>,
    private readonly fileStore: FakeFileStore,
  ) {}

  async open(): Promise<SqlConnection> {
    if (this.isOpen) {
      throw new Error(`Database ${DATABASE_PATH} is already open`);
    }
    const sqlJs = await this.loadSqlJs();
    const storedBytes = this.fileStore.bytesByPath.get(DATABASE_PATH);
    const connection = new sqlJs.Database(storedBytes && new Uint8Array(storedBytes));
    this.isOpen = true;
    return {
      query: async (sql, parameters) => queryRows(connection, sql, parameters),
      executeBatch: async (commands) => {
        this.fileStore.disk.recordWrite(1, 'database or disk is full');
        executeTransaction(connection, commands);
        if (this.isSavedOnCommit) {
          await this.fileStore.setFile(DATABASE_PATH, connection.export());
        }
      },
      close: () => {
        this.isOpen = false;
        connection.close();
      },
    };
  }

  async moveToDirectory(directory: string): Promise<void> {
    if (this.fileStore.bytesByPath.has(DATABASE_PATH)) {
      await this.fileStore.move(DATABASE_PATH, `${directory}/shopstep.sqlite`);
    }
  }
}
