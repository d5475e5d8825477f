import type { ChangeSet } from '../domain/changeSet';
import type { History } from '../domain/deletion';
import {
  type Collection,
  COLLECTIONS,
  type ExecutionRun,
  getRecordKey,
  type RecordByCollection,
  type StoredRecord,
} from '../domain/records';
import type { SqlCommand, SqlConnection, SqlValue } from '../platform/Database';
import type { HistoryOwnerField, Repository } from './Repository';

function createCommands(collection: Collection, changes: ChangeSet): SqlCommand[] {
  const removedRecords: readonly StoredRecord[] = changes.remove?.[collection] ?? [];
  const putRecords: readonly StoredRecord[] = changes.put?.[collection] ?? [];
  const commands: SqlCommand[] = [];
  if (changes.replacesAll) {
    commands.push({ sql: `DELETE FROM ${collection}` });
  }
  if (removedRecords.length > 0) {
    commands.push({
      sql: `DELETE FROM ${collection} WHERE id = ?`,
      parameterRows: removedRecords.map((record) => [getRecordKey(record)]),
    });
  }
  if (putRecords.length > 0) {
    commands.push({
      sql: `INSERT OR REPLACE INTO ${collection} (id, json) VALUES (?, ?)`,
      parameterRows: putRecords.map((record) => [getRecordKey(record), JSON.stringify(record)]),
    });
  }
  return commands;
}

export class SqliteRepository implements Repository {
  constructor(private readonly connection: SqlConnection) {}

  listRecords<C extends Collection>(collection: C): Promise<RecordByCollection[C][]> {
    return this.selectRecords(collection);
  }

  async getHistory(field: HistoryOwnerField, id: string): Promise<History> {
    const clause = `WHERE json_extract(json, '$.${field}') = ?`;
    return {
      quizAttempts: await this.selectRecords('quizAttempts', clause, [id]),
      executionRuns: await this.selectRecords('executionRuns', clause, [id]),
    };
  }

  listRecentRuns(procedureId: string, maxRunCount: number): Promise<ExecutionRun[]> {
    const clause = `WHERE json_extract(json, '$.procedureId') = ?
      ORDER BY json_extract(json, '$.startedAt') DESC LIMIT ?`;
    return this.selectRecords('executionRuns', clause, [procedureId, maxRunCount]);
  }

  listRunningRuns(): Promise<ExecutionRun[]> {
    return this.selectRecords('executionRuns', "WHERE json_extract(json, '$.state') = 'running'");
  }

  commit(changes: ChangeSet): Promise<void> {
    return this.connection.executeBatch(
      COLLECTIONS.flatMap((collection) => createCommands(collection, changes)),
    );
  }

  private async selectRecords<C extends Collection>(
    collection: C,
    clause: string = '',
    parameters: SqlValue[] = [],
  ): Promise<RecordByCollection[C][]> {
    const rows = await this.connection.query(
      `SELECT json FROM ${collection} ${clause}`,
      parameters,
    );
    return rows.map((row) => JSON.parse(String(row.json)));
  }
}
