import { getContent, type ShopState } from './shopState';

/** Cards are numbered sparsely, so that a move rewrites one record. */
export const SORT_INDEX_GAP = 2 ** 20;

/** The sort index that puts a procedure at the end of the category `categoryId`. */
export function getNextProcedureSortIndex(state: ShopState, categoryId: string | null): number {
  const lastId = state.procedureIdsByCategoryId.get(categoryId)?.at(-1);
  return lastId ? getContent(state, lastId).procedure.sortIndex + SORT_INDEX_GAP : 0;
}

export function getNextCategorySortIndex(state: ShopState): number {
  return (state.categories.at(-1)?.sortIndex ?? -1) + 1;
}
