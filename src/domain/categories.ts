import type { RuleContext } from './changeSet';
import type { Category } from './records';
import type { ShopState } from './shopState';
import { getNextCategorySortIndex } from './sortIndex';

export function createCategory(state: ShopState, name: string, context: RuleContext): Category {
  return {
    id: context.createId(),
    name: name.trim(),
    sortIndex: getNextCategorySortIndex(state),
    createdAt: context.now,
  };
}
