import type { HistoryOwnerField, Repository } from '../../src/data/Repository';
import type { ChangeSet } from '../../src/domain/changeSet';
import type { History } from '../../src/domain/deletion';
import {
  type Collection,
  COLLECTIONS,
  type ExecutionRun,
  getRecordKey,
  type RecordByCollection,
} from '../../src/domain/records';
import { FakeDisk } from './FakeDisk';

export class InMemoryRepository implements Repository {
  private readonly tables = Object.fromEntries(
    COLLECTIONS.map((collection) => [collection, new Map()]),
  ) as Record<Collection, Map<string, string>>;

  constructor(private readonly disk: FakeDisk = new FakeDisk()) {}

  async listRecords<C extends Collection>(collection: C): Promise<RecordByCollection[C][]> {
    return this.parseTable(collection);
  }

  async getHistory(field: HistoryOwnerField, id: string): Promise<History> {
    const quizAttempts = this.parseTable('quizAttempts');
    const executionRuns = this.parseTable('executionRuns');
    return {
      quizAttempts: quizAttempts.filter((attempt) => attempt[field] === id),
      executionRuns: executionRuns.filter((run) => run[field] === id),
    };
  }

  async listRecentRuns(procedureId: string, maxRunCount: number): Promise<ExecutionRun[]> {
    const { executionRuns } = await this.getHistory('procedureId', procedureId);
    return [...executionRuns]
      .sort((first, second) => second.startedAt.localeCompare(first.startedAt))
      .slice(0, maxRunCount);
  }

  async listRunningRuns(): Promise<ExecutionRun[]> {
    return this.parseTable('executionRuns').filter((run) => run.state === 'running');
  }

  async commit({ put, remove, replacesAll }: ChangeSet): Promise<void> {
    this.disk.recordWrite(1, 'database or disk is full');
    for (const collection of COLLECTIONS) {
      const table = this.tables[collection];
      if (replacesAll) {
        table.clear();
      }
      remove?.[collection]?.forEach((record) => table.delete(getRecordKey(record)));
      put?.[collection]?.forEach((record) =>
        table.set(getRecordKey(record), JSON.stringify(record)),
      );
    }
  }

  private parseTable<C extends Collection>(collection: C): RecordByCollection[C][] {
    return [...this.tables[collection].values()].map((json) => JSON.parse(json));
  }
}
