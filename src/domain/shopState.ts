import type { ProcedureContent } from './procedureContent';
import type { AppSettings, Category, Learner, Progress } from './records';

/**
 * Every stored record except runs and quiz attempts. Each commit publishes a new ShopState.
 *
 * `contentByProcedureId` and `progressByLearnerId` are updated in place, so that a save costs the
 * same at any library size. Their values are immutable; their own identity signals nothing.
 */
export interface ShopState {
  settings: AppSettings;
  /** In display order. */
  categories: readonly Category[];
  /** Ordered by name. */
  learners: readonly Learner[];
  /** In display order; `null` is Uncategorized. Replaced only when a card's position changes. */
  procedureIdsByCategoryId: ReadonlyMap<string | null, readonly string[]>;
  contentByProcedureId: ReadonlyMap<string, ProcedureContent>;
  /** The inner key is the procedure id. */
  progressByLearnerId: ReadonlyMap<string, ReadonlyMap<string, Progress>>;
}

export function getContent(state: ShopState, procedureId: string): ProcedureContent {
  const content = state.contentByProcedureId.get(procedureId);
  if (!content) {
    throw new RangeError(`no procedure has procedureId ${procedureId}`);
  }
  return content;
}

export function listCategoryContents(
  state: ShopState,
  categoryId: string | null,
): ProcedureContent[] {
  const procedureIds = state.procedureIdsByCategoryId.get(categoryId) ?? [];
  return procedureIds.map((procedureId) => getContent(state, procedureId));
}

/** Every procedure in Library order: by category, with Uncategorized last. */
export function listContents(state: ShopState): ProcedureContent[] {
  const categoryIds = [...state.categories.map((category) => category.id), null];
  return categoryIds.flatMap((categoryId) => listCategoryContents(state, categoryId));
}

export function findCategory(state: ShopState, categoryId: string | null): Category | undefined {
  return state.categories.find((category) => category.id === categoryId);
}

export function findLearner(state: ShopState, learnerId: string | null): Learner | undefined {
  return state.learners.find((learner) => learner.id === learnerId);
}

export function findCurrentLearner(state: ShopState): Learner | undefined {
  return findLearner(state, state.settings.currentLearnerId);
}

export function findProgress(
  state: ShopState,
  learnerId: string,
  procedureId: string,
): Progress | undefined {
  return state.progressByLearnerId.get(learnerId)?.get(procedureId);
}

export function listProcedureProgress(state: ShopState, procedureId: string): Progress[] {
  return state.learners.flatMap((learner) => findProgress(state, learner.id, procedureId) ?? []);
}

export function listLearnerProgress(state: ShopState, learnerId: string): Progress[] {
  return Array.from(state.progressByLearnerId.get(learnerId)?.values() ?? []);
}
