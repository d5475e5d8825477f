import type { ChangeSet } from '../domain/changeSet';
import { compareBySortIndex, groupBy, indexById } from '../domain/collections';
import type { ProcedureContent } from '../domain/procedureContent';
import type { AppSettings, Learner, MediaItem, Procedure, Progress, Step } from '../domain/records';
import type { ShopState } from '../domain/shopState';
import { moveProcedureIds, type ProcedureMove } from './procedureOrder';

const nameCollator = new Intl.Collator();

function compareLearners(first: Learner, second: Learner): number {
  return nameCollator.compare(first.displayName, second.displayName);
}

function compareSteps(first: Step, second: Step): number {
  return first.index - second.index;
}

/** Returns `records` itself when nothing changes, so that its subscribers do not render. */
function updateList<Item extends { id: string }>(
  records: readonly Item[],
  compare: (first: Item, second: Item) => number,
  removedRecords: readonly Item[] = [],
  putRecords: readonly Item[] = [],
): readonly Item[] {
  if (removedRecords.length === 0 && putRecords.length === 0) {
    return records;
  }
  const recordById = indexById(records);
  removedRecords.forEach((record) => recordById.delete(record.id));
  putRecords.forEach((record) => recordById.set(record.id, record));
  return Array.from(recordById.values()).sort(compare);
}

/** Maintains a ShopState at a cost proportional to each change, not to the library. */
export class ShopIndex {
  private readonly contentByProcedureId = new Map<string, ProcedureContent>();
  private readonly progressByLearnerId = new Map<string, Map<string, Progress>>();
  private readonly procedureIdByStepId = new Map<string, string>();
  state: ShopState;

  constructor(settings: AppSettings) {
    this.state = {
      settings,
      categories: [],
      learners: [],
      procedureIdsByCategoryId: new Map(),
      contentByProcedureId: this.contentByProcedureId,
      progressByLearnerId: this.progressByLearnerId,
    };
  }

  apply(changes: ChangeSet): void {
    const { put, remove } = changes;
    const { settings, categories, learners, procedureIdsByCategoryId } = this.state;
    const moves = this.applyProcedures(changes);
    this.applyChildRecords(changes);
    this.applyProgress(changes);
    this.state = {
      ...this.state,
      settings: put?.settings?.at(-1) ?? settings,
      categories: updateList(categories, compareBySortIndex, remove?.categories, put?.categories),
      learners: updateList(learners, compareLearners, remove?.learners, put?.learners),
      procedureIdsByCategoryId: moveProcedureIds(procedureIdsByCategoryId, moves, this.state),
    };
  }

  /** The stored version of `mediaItem`, if there is one. */
  findMediaItem(mediaItem: MediaItem): MediaItem | undefined {
    const content = this.contentByProcedureId.get(this.getOwnerId(mediaItem));
    return content?.mediaItems.find(({ id }) => id === mediaItem.id);
  }

  private getOwnerId(record: { procedureId: string } | MediaItem): string {
    return 'stepId' in record
      ? (this.procedureIdByStepId.get(record.stepId) ?? '')
      : record.procedureId;
  }

  private applyProcedures({ put, remove }: ChangeSet): ProcedureMove[] {
    const moves: ProcedureMove[] = [];
    for (const { id } of remove?.procedures ?? []) {
      moves.push({ previous: this.contentByProcedureId.get(id)?.procedure });
      this.contentByProcedureId.delete(id);
    }
    put?.procedures?.forEach((procedure: Procedure) => {
      const content = this.contentByProcedureId.get(procedure.id);
      moves.push({ previous: content?.procedure, next: procedure });
      this.contentByProcedureId.set(procedure.id, {
        ...(content ?? { steps: [], mediaItems: [], quizQuestions: [] }),
        procedure,
      });
    });
    return moves;
  }

  private applyChildRecords({ put, remove }: ChangeSet): void {
    const groupByOwner = <Item extends { procedureId: string } | MediaItem>(
      records: readonly Item[] = [],
    ): Map<string, Item[]> => groupBy(records, (record) => this.getOwnerId(record));

    const removedSteps = groupByOwner(remove?.steps);
    const removedMedia = groupByOwner(remove?.mediaItems);
    const removedQuestions = groupByOwner(remove?.quizQuestions);
    remove?.steps?.forEach((step) => this.procedureIdByStepId.delete(step.id));
    put?.steps?.forEach((step) => this.procedureIdByStepId.set(step.id, step.procedureId));
    const putSteps = groupByOwner(put?.steps);
    const putMedia = groupByOwner(put?.mediaItems);
    const putQuestions = groupByOwner(put?.quizQuestions);

    const groups = [removedSteps, removedMedia, removedQuestions, putSteps, putMedia, putQuestions];
    for (const id of new Set(groups.flatMap((group) => Array.from(group.keys())))) {
      const content = this.contentByProcedureId.get(id);
      if (content) {
        const { procedure, steps, mediaItems, quizQuestions } = content;
        this.contentByProcedureId.set(id, {
          procedure,
          steps: updateList(steps, compareSteps, removedSteps.get(id), putSteps.get(id)),
          mediaItems: updateList(
            mediaItems,
            compareBySortIndex,
            removedMedia.get(id),
            putMedia.get(id),
          ),
          quizQuestions: updateList(
            quizQuestions,
            compareBySortIndex,
            removedQuestions.get(id),
            putQuestions.get(id),
          ),
        });
      }
    }
  }

  private applyProgress({ put, remove }: ChangeSet): void {
    remove?.progress?.forEach(({ learnerId, procedureId }) => {
      this.progressByLearnerId.get(learnerId)?.delete(procedureId);
    });
    remove?.learners?.forEach((learner) => this.progressByLearnerId.delete(learner.id));
    put?.progress?.forEach((progress) => {
      const progressByProcedureId = this.progressByLearnerId.get(progress.learnerId) ?? new Map();
      progressByProcedureId.set(progress.procedureId, progress);
      this.progressByLearnerId.set(progress.learnerId, progressByProcedureId);
    });
  }
}
