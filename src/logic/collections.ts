export type NonEmptyArray<Item> = [Item, ...Item[]];

export function isNonEmpty<Item>(items: Item[]): items is NonEmptyArray<Item> {
  return items.length > 0;
}

/** Groups are in the order of their first item, and keep the order of `items`. */
export function groupItems<Item>(
  items: readonly Item[],
  getKey: (item: Item) => unknown,
): NonEmptyArray<Item>[] {
  const groups = new Map<unknown, NonEmptyArray<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}

/** Calls `compute` once for each distinct argument. */
export function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    const cachedValue = values.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = compute(key);
    values.set(key, value);
    return value;
  };
}

/** Returns a function that numbers distinct keys from 1, in the order of their first use. */
export function createKeyNumbering(): (key: string) => number {
  let keyCount = 0;
  return memoize(() => (keyCount += 1));
}
