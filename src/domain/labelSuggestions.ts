import { groupBy } from './collections';
import { getNameKey } from './names';
import { listContents, type ShopState } from './shopState';

const MAX_SUGGESTION_COUNT = 8;

/** The labels in use that `currentLabels` lacks, most used first. */
export function listLabelSuggestions(state: ShopState, currentLabels: readonly string[]): string[] {
  const usedLabels = listContents(state).flatMap(({ procedure }) => procedure.labels);
  const usagesByNameKey = groupBy(usedLabels, getNameKey);
  currentLabels.forEach((label) => usagesByNameKey.delete(getNameKey(label)));
  return Array.from(usagesByNameKey.values())
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_SUGGESTION_COUNT)
    .flatMap((usages) => usages.slice(0, 1));
}
