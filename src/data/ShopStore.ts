import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  type ChangeSet,
  isEmptyChangeSet,
  type RuleContext,
  validateChangeSet,
} from '../domain/changeSet';
import { type ContentEdit, editProcedure } from '../domain/contentChanges';
import { deleteLearner, deleteProcedure } from '../domain/deletion';
import { type AppSettings, COLLECTIONS, type Learner, type RecordSet } from '../domain/records';
import type { ShopState } from '../domain/shopState';
import type { FileStore } from '../platform/FileStore';
import { listMediaItems, removeMediaFiles } from './mediaFiles';
import { readRecords, type Repository } from './Repository';
import { ShopIndex } from './ShopIndex';

export type Rule = (state: ShopState, context: RuleContext) => ChangeSet | Promise<ChangeSet>;

export interface ShopStoreDependencies {
  repository: Repository;
  fileStore: FileStore;
  createId: () => string;
}

/** The only writer of records. State is published after the repository has committed it. */
export class ShopStore {
  readonly repository: Repository;
  readonly fileStore: FileStore;
  readonly createId: () => string;
  readonly stateStore: StoreApi<ShopState>;
  private index: ShopIndex;
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(
    dependencies: ShopStoreDependencies,
    settings: AppSettings,
    records: Partial<RecordSet>,
  ) {
    this.repository = dependencies.repository;
    this.fileStore = dependencies.fileStore;
    this.createId = dependencies.createId;
    this.index = new ShopIndex(settings);
    this.index.apply({ put: records });
    this.stateStore = createStore(() => this.index.state);
  }

  getState(): ShopState {
    return this.stateStore.getState();
  }

  /**
   * Runs `rule` once every earlier commit has settled, and stores its changes atomically.
   * The files of removed and replaced media items are deleted afterwards.
   */
  commit(rule: Rule): Promise<void> {
    return this.enqueue(async () => {
      const context = { now: new Date().toISOString(), createId: this.createId };
      const changes = await rule(this.getState(), context);
      if (isEmptyChangeSet(changes)) {
        return;
      }
      validateChangeSet(changes);
      await this.repository.commit(changes);
      const obsoleteFileNames = this.listObsoleteFileNames(changes);
      this.publish(changes);
      await removeMediaFiles(this.fileStore, obsoleteFileNames);
    });
  }

  editProcedure(procedureId: string, edit: ContentEdit): Promise<void> {
    return this.commit((state, context) => editProcedure(state, procedureId, edit, context));
  }

  deleteProcedure(procedureId: string): Promise<void> {
    return this.commit(async (state) =>
      deleteProcedure(
        state,
        procedureId,
        await this.repository.getHistory('procedureId', procedureId),
      ),
    );
  }

  deleteLearner(learner: Learner): Promise<void> {
    return this.commit(async (state) =>
      deleteLearner(state, learner, await this.repository.getHistory('learnerId', learner.id)),
    );
  }

  /** A consistent snapshot of every stored record. Deadlocks if a rule awaits it. */
  readAllRecords(): Promise<RecordSet> {
    return this.enqueue(() => readRecords(this.repository, COLLECTIONS));
  }

  private enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queueTail.then(task);
    this.queueTail = result.catch(() => undefined);
    return result;
  }

  private publish(changes: ChangeSet): void {
    if (changes.replacesAll) {
      this.index = new ShopIndex(this.getState().settings);
    }
    this.index.apply(changes);
    this.stateStore.setState(this.index.state, true);
  }

  private listObsoleteFileNames({ put, remove, replacesAll }: ChangeSet): string[] {
    const putItems = put?.mediaItems ?? [];
    const previousItems = replacesAll
      ? listMediaItems(this.getState())
      : [
          ...(remove?.mediaItems ?? []),
          ...putItems.flatMap((item) => this.index.findMediaItem(item) ?? []),
        ];
    const keptFileNames = new Set(putItems.map((item) => item.fileName));
    return previousItems.map((item) => item.fileName).filter((name) => !keptFileNames.has(name));
  }
}
