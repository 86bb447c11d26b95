/** Returns `items` with the item at `fromIndex` moved to `toIndex`, which is clamped to the list. */
export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const reorderedItems = [...items];
  reorderedItems.splice(Math.max(0, toIndex), 0, ...reorderedItems.splice(fromIndex, 1));
  return reorderedItems;
}
