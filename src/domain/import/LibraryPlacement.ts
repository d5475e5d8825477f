import { compareBySortIndex } from '../collections';
import { isSameName } from '../names';
import type { Category, Procedure } from '../records';
import type { ShopState } from '../shopState';
import { getNextCategorySortIndex, getNextProcedureSortIndex, SORT_INDEX_GAP } from '../sortIndex';

/** Gives imported procedures a local category and a position at its end. */
export class LibraryPlacement {
  readonly createdCategories: Category[] = [];
  private readonly localIdByIncomingId = new Map<string | null, string>();
  private readonly appendedCountByCategoryId = new Map<string | null, number>();

  /** Each of `incomingCategories` matches a local one by id, then by name, or is created. */
  constructor(
    private readonly state: ShopState,
    incomingCategories: readonly Category[],
  ) {
    for (const incoming of [...incomingCategories].sort(compareBySortIndex)) {
      const candidates = [...state.categories, ...this.createdCategories];
      const match =
        candidates.find(({ id }) => id === incoming.id) ??
        candidates.find(({ name }) => isSameName(name, incoming.name));
      if (!match) {
        const sortIndex = getNextCategorySortIndex(state) + this.createdCategories.length;
        this.createdCategories.push({ ...incoming, sortIndex });
      }
      this.localIdByIncomingId.set(incoming.id, match?.id ?? incoming.id);
    }
  }

  getLocalCategoryId(incomingCategoryId: string | null): string | null {
    return this.localIdByIncomingId.get(incomingCategoryId) ?? null;
  }

  appendProcedure(procedure: Procedure, categoryId: string | null): Procedure {
    const appendedCount = this.appendedCountByCategoryId.get(categoryId) ?? 0;
    this.appendedCountByCategoryId.set(categoryId, appendedCount + 1);
    const sortIndex =
      getNextProcedureSortIndex(this.state, categoryId) + appendedCount * SORT_INDEX_GAP;
    return { ...procedure, categoryId, sortIndex };
  }
}
