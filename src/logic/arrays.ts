export function replaceAt<Item>(items: readonly Item[], index: number, newItem: Item): Item[] {
  return items.map((item, itemIndex) => (itemIndex === index ? newItem : item));
}

export function removeAt<Item>(items: readonly Item[], index: number): Item[] {
  return items.filter((_, itemIndex) => itemIndex !== index);
}

export function insertAt<Item>(items: readonly Item[], index: number, newItem: Item): Item[] {
  return [...items.slice(0, index), newItem, ...items.slice(index)];
}
