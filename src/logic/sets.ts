/** Returns a copy of `items` with `item` removed if present, else added. */
export function toggleMember<Item>(items: ReadonlySet<Item>, item: Item): Set<Item> {
  const newItems = new Set(items);
  if (!newItems.delete(item)) newItems.add(item);
  return newItems;
}
