import type { ChangeSet } from './changeSet';
import type { Procedure } from './records';
import { getContent, type ShopState } from './shopState';
import { SORT_INDEX_GAP } from './sortIndex';

type ProcedureOrder = ShopState['procedureIdsByCategoryId'];

/** A card's position in the Library. An `index` past the category's end means last. */
export interface ProcedurePosition {
  procedureId: string;
  categoryId: string | null;
  index: number;
}

export function getProcedurePosition(state: ShopState, procedure: Procedure): ProcedurePosition {
  const { id: procedureId, categoryId } = procedure;
  const index = state.procedureIdsByCategoryId.get(categoryId)?.indexOf(procedureId) ?? -1;
  return { procedureId, categoryId, index };
}

/** The card order of `state` once the card is at `position`. Copies only the categories involved. */
export function getOrderAfterMove(state: ShopState, position: ProcedurePosition): ProcedureOrder {
  const order = new Map(state.procedureIdsByCategoryId);
  const source = getProcedurePosition(state, getContent(state, position.procedureId).procedure);

  const sourceIds = order.get(source.categoryId)?.slice() ?? [];
  sourceIds.splice(source.index, 1);
  order.set(source.categoryId, sourceIds);

  const destinationIds = order.get(position.categoryId)?.slice() ?? [];
  destinationIds.splice(position.index, 0, position.procedureId);
  return order.set(position.categoryId, destinationIds);
}

/** Returns `null` when no integer lies between the sort indexes of `previous` and `next`. */
function findSortIndexBetween(previous?: Procedure, next?: Procedure): number | null {
  if (!next) {
    return previous ? previous.sortIndex + SORT_INDEX_GAP : 0;
  }
  if (!previous) {
    return next.sortIndex - SORT_INDEX_GAP;
  }
  const sortIndex = Math.floor((previous.sortIndex + next.sortIndex) / 2);
  return sortIndex > previous.sortIndex ? sortIndex : null;
}

/**
 * Rewrites the moved record alone, or renumbers its category when the gap there is used up.
 * A move is not an edit, so `revision` and `updatedAt` stay.
 */
export function moveProcedure(state: ShopState, position: ProcedurePosition): ChangeSet {
  const { procedureId, categoryId } = position;
  const getProcedure = (id: string): Procedure => getContent(state, id).procedure;
  const orderedIds = getOrderAfterMove(state, position).get(categoryId) ?? [];
  const index = orderedIds.indexOf(procedureId);
  if (state.procedureIdsByCategoryId.get(categoryId)?.[index] === procedureId) {
    return {};
  }

  const [previous, next] = [orderedIds[index - 1], orderedIds[index + 1]].map((id) =>
    id ? getProcedure(id) : undefined,
  );
  const sortIndex = findSortIndexBetween(previous, next);
  const procedures =
    sortIndex === null
      ? orderedIds.map((id, cardIndex) => ({
          ...getProcedure(id),
          categoryId,
          sortIndex: cardIndex * SORT_INDEX_GAP,
        }))
      : [{ ...getProcedure(procedureId), categoryId, sortIndex }];
  return { put: { procedures } };
}
