import sortBy from 'lodash/sortBy';

export type Shuffle = <Item>(items: readonly Item[]) => Item[];

/** Returns a shuffle driven by a Mulberry32 generator: the same `seed` yields the same permutations. */
export function createShuffle(seed: number): Shuffle {
  let state = seed;
  function generateUint32(): number {
    state = (state + 0x6d2b79f5) | 0;
    let hash = Math.imul(state ^ (state >>> 15), state | 1);
    hash ^= hash + Math.imul(hash ^ (hash >>> 7), hash | 61);
    return (hash ^ (hash >>> 14)) >>> 0;
  }
  return (items) => sortBy(items, generateUint32);
}
