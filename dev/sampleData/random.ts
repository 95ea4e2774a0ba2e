export interface Random {
  /** From 0 inclusive to 1 exclusive. */
  nextFraction(): number;
  /** Both ends are inclusive. */
  nextInteger(min: number, max: number): number;
  nextUuid(): string;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A 32-bit xorshift generator: the same non-zero `seed` gives the same values everywhere. */
export function createRandom(seed: number): Random {
  let state = seed;

  function nextUint32(): number {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return state >>> 0;
  }

  const nextFraction = () => nextUint32() / 2 ** 32;
  const nextInteger = (min: number, max: number) =>
    min + Math.floor(nextFraction() * (max - min + 1));
  const nextHex = (digitCount: number) =>
    nextUint32().toString(16).padStart(8, '0').slice(0, digitCount);

  return {
    nextFraction,
    nextInteger,
    nextUuid: () =>
      `${nextHex(8)}-${nextHex(4)}-4${nextHex(3)}-8${nextHex(3)}-${nextHex(4)}${nextHex(8)}`,
    pickItem(items) {
      const item = items[nextInteger(0, items.length - 1)];
      if (item === undefined) throw new RangeError('items must not be empty');
      return item;
    },
  };
}
