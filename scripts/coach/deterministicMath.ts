// Training uses only operations that IEEE 754 defines exactly (+, -, *, /, sqrt), so every Node
// version and CPU produces the same weights. Math.exp and Math.pow are implementation-defined.

/** Approximates e^exponent as (1 + exponent / 1024)^1024, for `exponent` <= 0. */
export function approximateExp(exponent: number): number {
  let result = Math.max(0, 1 + exponent / 1024);
  for (let squaringCount = 0; squaringCount < 10; squaringCount++) result *= result;
  return result;
}

const LEHMER_MULTIPLIER = 48271;
const LEHMER_MODULUS = 2147483647;

/** Returns a Lehmer generator of numbers in (0, 1). `seed` must be a positive integer. */
export function createRandomGenerator(seed: number): () => number {
  let state = seed;
  return () => {
    const product = state * LEHMER_MULTIPLIER;
    state = product - Math.floor(product / LEHMER_MODULUS) * LEHMER_MODULUS;
    return state / LEHMER_MODULUS;
  };
}

export function shuffleItems<Item>(items: readonly Item[], getRandom: () => number): Item[] {
  return items
    .map((item) => ({ item, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
