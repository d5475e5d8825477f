import type { ProcedurePosition } from '../../../domain/procedurePosition';
import type { Category } from '../../../domain/records';
import { getSearchText } from '../../../domain/search';
import type { ShopState } from '../../../domain/shopState';

export interface SectionRow {
  /** A `placeholder` stands in for the cards of an empty category. */
  kind: 'header' | 'placeholder';
  /** `null` is Uncategorized. */
  category: Category | null;
  procedureCount: number;
  isCollapsed: boolean;
}

/** A card's row is its procedure id: a card reads its own record, so a save rebuilds no row. */
export type LibraryRow = SectionRow | string;

export function isCardRow(row: LibraryRow): row is string {
  return typeof row === 'string';
}

export function getCategoryId({ category }: Pick<SectionRow, 'category'>): string | null {
  return category?.id ?? null;
}

export function getRowKey(row: LibraryRow): string {
  return isCardRow(row) ? row : `${row.kind}:${getCategoryId(row)}`;
}

/** `concat` copies whole arrays natively, where `flat` and a spread visit each row. */
function concatRows(rowLists: (readonly LibraryRow[])[]): LibraryRow[] {
  return ([] as LibraryRow[]).concat(...rowLists);
}

function buildSectionRows(
  category: Category | null,
  procedureIds: readonly string[],
  isCollapsed: boolean,
): LibraryRow[] {
  const procedureCount = procedureIds.length;
  const header: SectionRow = { kind: 'header', category, procedureCount, isCollapsed };
  if (isCollapsed) {
    return [header];
  }
  return procedureCount === 0
    ? [header, { ...header, kind: 'placeholder' }]
    : concatRows([[header], procedureIds]);
}

/** Every category with its cards, and Uncategorized last. */
export function buildLibraryRows(
  categories: ShopState['categories'],
  order: ShopState['procedureIdsByCategoryId'],
  collapsedCategoryIds: ReadonlySet<string | null>,
): LibraryRow[] {
  return concatRows(
    [...categories, null].map((category) => {
      const categoryId = getCategoryId({ category });
      const procedureIds = order.get(categoryId) ?? [];
      return buildSectionRows(category, procedureIds, collapsedCategoryIds.has(categoryId));
    }),
  );
}

/** The cards whose title or a label contains `normalizedQuery`, under their categories. */
export function buildSearchRows(state: ShopState, normalizedQuery: string): LibraryRow[] {
  function isMatch(procedureId: string): boolean {
    const content = state.contentByProcedureId.get(procedureId);
    return content !== undefined && getSearchText(content.procedure).includes(normalizedQuery);
  }

  return concatRows(
    [...state.categories, null].map((category) => {
      const procedureIds = state.procedureIdsByCategoryId.get(getCategoryId({ category })) ?? [];
      const matchingIds = procedureIds.filter(isMatch);
      return matchingIds.length > 0 ? buildSectionRows(category, matchingIds, false) : [];
    }),
  );
}

/** The position of the card at `cardIndex` in `rows`: its category is the header above it. */
export function getDropPosition(rows: readonly LibraryRow[], cardIndex: number): ProcedurePosition {
  const procedureId = getRowKey(rows[cardIndex]!);
  for (let rowIndex = cardIndex - 1; rowIndex >= 0; rowIndex--) {
    const row = rows[rowIndex]!;
    if (!isCardRow(row)) {
      return { procedureId, categoryId: getCategoryId(row), index: cardIndex - rowIndex - 1 };
    }
  }
  throw new RangeError(`rows has no header above cardIndex ${cardIndex}`);
}
