import type { ChangeSet } from '../domain/changeSet';
import type { History } from '../domain/deletion';
import {
  type Collection,
  EMPTY_RECORD_SET,
  type ExecutionRun,
  type RecordByCollection,
  type RecordSet,
} from '../domain/records';

export type HistoryOwnerField = 'procedureId' | 'learnerId';

export interface Repository {
  /** In no particular order. */
  listRecords<C extends Collection>(collection: C): Promise<RecordByCollection[C][]>;
  /** The quiz attempts and runs whose `field` equals `id`. */
  getHistory(field: HistoryOwnerField, id: string): Promise<History>;
  /** Newest first. */
  listRecentRuns(procedureId: string, maxRunCount: number): Promise<ExecutionRun[]>;
  listRunningRuns(): Promise<ExecutionRun[]>;
  /** Writes all of the non-empty `changes`, or rejects and writes nothing. */
  commit(changes: ChangeSet): Promise<void>;
}

/** Reads `collections`; every other collection of the result is empty. */
export async function readRecords(
  repository: Repository,
  collections: readonly Collection[],
): Promise<RecordSet> {
  const entries = await Promise.all(
    collections.map(async (collection) => [collection, await repository.listRecords(collection)]),
  );
  return { ...EMPTY_RECORD_SET, ...Object.fromEntries(entries) };
}
