import { sumBy } from './collections';
import { isDraft, type ProcedureContent } from './procedureContent';
import type { QuizAttempt, RecordSet } from './records';
import { listContents, listLearnerProgress, type ShopState } from './shopState';

/** What the sender chose to share. */
export interface ShareSelection {
  procedureIds: ReadonlySet<string>;
  isMediaIncluded: boolean;
  /** The learners whose progress is included. */
  learnerIds: ReadonlySet<string>;
}

export type SharedRecords = Omit<RecordSet, 'executionRuns' | 'settings'>;

/** The procedures that meet the save rule, in Library order. */
export function listShareableContents(state: ShopState): ProcedureContent[] {
  return listContents(state).filter((content) => !isDraft(content));
}

export function sumMediaBytes(contents: readonly ProcedureContent[]): number {
  return sumBy(contents, ({ mediaItems }) => sumBy(mediaItems, (item) => item.bytes));
}

/** Media items are content, so they are listed even when their files are left out. */
export function selectSharedRecords(
  state: ShopState,
  quizAttempts: readonly QuizAttempt[],
  selection: ShareSelection,
): SharedRecords {
  const contents = listShareableContents(state).filter(({ procedure }) =>
    selection.procedureIds.has(procedure.id),
  );
  const procedures = contents.map((content) => content.procedure);
  const learners = state.learners.filter(({ id }) => selection.learnerIds.has(id));
  const procedureIds = new Set(procedures.map(({ id }) => id));
  const categoryIds = new Set(procedures.map(({ categoryId }) => categoryId));

  return {
    categories: state.categories.filter(({ id }) => categoryIds.has(id)),
    procedures,
    steps: contents.flatMap((content) => content.steps),
    mediaItems: contents.flatMap((content) => content.mediaItems),
    quizQuestions: contents.flatMap((content) => content.quizQuestions),
    learners,
    progress: learners
      .flatMap(({ id }) => listLearnerProgress(state, id))
      .filter(({ procedureId }) => procedureIds.has(procedureId)),
    quizAttempts: quizAttempts.filter(
      ({ learnerId, procedureId }) =>
        selection.learnerIds.has(learnerId) && procedureIds.has(procedureId),
    ),
  };
}
