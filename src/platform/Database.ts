export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlCommand {
  /** One statement. */
  sql: string;
  /** The statement runs once per row. Without rows it runs once. */
  parameterRows?: SqlValue[][];
}

export interface SqlConnection {
  query(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
  /** Runs `commands`, which must not be empty, in one transaction. */
  executeBatch(commands: SqlCommand[]): Promise<void>;
  close(): void;
}

export interface Database {
  /** Opens the database file, creating it if needed. Rejects while a connection is open. */
  open(): Promise<SqlConnection>;
  /** Moves the closed database's files into the existing `directory`. */
  moveToDirectory(directory: string): Promise<void>;
}
