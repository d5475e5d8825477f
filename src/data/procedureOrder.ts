import { compareBySortIndex, groupBy } from '../domain/collections';
import type { Procedure } from '../domain/records';
import { getContent, type ShopState } from '../domain/shopState';

type ProcedureOrder = ShopState['procedureIdsByCategoryId'];

/** A procedure record before and after a commit; one side is absent on creation and deletion. */
export interface ProcedureMove {
  previous?: Procedure;
  next?: Procedure;
}

function isPositionChanged({ previous, next }: ProcedureMove): boolean {
  return previous?.categoryId !== next?.categoryId || previous?.sortIndex !== next?.sortIndex;
}

/** Binary search for the index at which `procedure` belongs in the ordered `procedureIds`. */
function findInsertionIndex(
  procedureIds: string[],
  procedure: Procedure,
  state: ShopState,
): number {
  let lowIndex = 0;
  let highIndex = procedureIds.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const middle = getContent(state, procedureIds[middleIndex]!).procedure;
    if (compareBySortIndex(middle, procedure) < 0) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

function insertProcedureIds(ids: string[], procedures: Procedure[], state: ShopState): void {
  // Every category is empty at startup, where one sort is cheaper than a search per record.
  if (ids.length === 0) {
    procedures.sort(compareBySortIndex).forEach(({ id }) => ids.push(id));
    return;
  }
  for (const procedure of procedures) {
    ids.splice(findInsertionIndex(ids, procedure, state), 0, procedure.id);
  }
}

/**
 * Applies `moves` to `order`, copying only the categories that they touch.
 * `state.contentByProcedureId` must already hold the moved records.
 */
export function moveProcedureIds(
  order: ProcedureOrder,
  moves: readonly ProcedureMove[],
  state: ShopState,
): ProcedureOrder {
  const effectiveMoves = moves.filter(isPositionChanged);
  if (effectiveMoves.length === 0) {
    return order;
  }

  const copiedIdsByCategoryId = new Map<string | null, string[]>();
  function getMutableIds(categoryId: string | null): string[] {
    const ids = copiedIdsByCategoryId.get(categoryId) ?? order.get(categoryId)?.slice() ?? [];
    copiedIdsByCategoryId.set(categoryId, ids);
    return ids;
  }

  for (const { previous } of effectiveMoves) {
    if (previous) {
      const ids = getMutableIds(previous.categoryId);
      ids.splice(ids.indexOf(previous.id), 1);
    }
  }
  const insertedProcedures = effectiveMoves.flatMap(({ next }) => next ?? []);
  groupBy(insertedProcedures, ({ categoryId }) => categoryId).forEach((procedures, categoryId) => {
    insertProcedureIds(getMutableIds(categoryId), procedures, state);
  });

  const nextOrder = new Map(order);
  copiedIdsByCategoryId.forEach((ids, categoryId) => nextOrder.set(categoryId, ids));
  return nextOrder;
}
