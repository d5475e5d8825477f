export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const itemsByKey = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = itemsByKey.get(key);
    if (group) {
      group.push(item);
    } else {
      itemsByKey.set(key, [item]);
    }
  }
  return itemsByKey;
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const reorderedItems = [...items];
  reorderedItems.splice(toIndex, 0, ...reorderedItems.splice(fromIndex, 1));
  return reorderedItems;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Breaks ties by id, so the order is the same after every launch. */
export function compareBySortIndex(
  first: { id: string; sortIndex: number },
  second: { id: string; sortIndex: number },
): number {
  return first.sortIndex - second.sortIndex || (first.id < second.id ? -1 : 1);
}
