import type { ChangeSet, RuleContext } from './changeSet';
import { moveItem } from './collections';
import type { Category } from './records';
import { findCategory, listCategoryContents, type ShopState } from './shopState';
import { getNextCategorySortIndex, getNextProcedureSortIndex, SORT_INDEX_GAP } from './sortIndex';

export function createCategory(state: ShopState, name: string, context: RuleContext): Category {
  return {
    id: context.createId(),
    name: name.trim(),
    sortIndex: getNextCategorySortIndex(state),
    createdAt: context.now,
  };
}

export function renameCategory(state: ShopState, categoryId: string, name: string): ChangeSet {
  const category = findCategory(state, categoryId);
  return category ? { put: { categories: [{ ...category, name: name.trim() }] } } : {};
}

export function moveCategory(state: ShopState, categoryId: string, toIndex: number): ChangeSet {
  const fromIndex = state.categories.findIndex((category) => category.id === categoryId);
  if (fromIndex === -1) {
    return {};
  }
  const categories = moveItem(state.categories, fromIndex, toIndex).flatMap(
    (category, sortIndex) => (category.sortIndex === sortIndex ? [] : { ...category, sortIndex }),
  );
  return { put: { categories } };
}

/** The category's procedures go to the end of Uncategorized, in their order. */
export function deleteCategory(state: ShopState, categoryId: string): ChangeSet {
  const category = findCategory(state, categoryId);
  if (!category) {
    return {};
  }
  const firstSortIndex = getNextProcedureSortIndex(state, null);
  const procedures = listCategoryContents(state, categoryId).map(({ procedure }, index) => ({
    ...procedure,
    categoryId: null,
    sortIndex: firstSortIndex + index * SORT_INDEX_GAP,
  }));
  return { remove: { categories: [category] }, put: { procedures } };
}
