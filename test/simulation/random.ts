import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

/** A deterministic generator: it hashes the seed with a counter. */
export function createRandom(seed: number) {
  let counter = 0;

  function createId() {
    counter += 1;
    return createHash('sha256').update(`${seed}:${counter}`).digest('hex').slice(0, 12);
  }

  /** From 0 to `limit` - 1. */
  function pickInteger(limit: number) {
    return parseInt(createId(), 16) % limit;
  }

  return {
    createId,
    pickInteger,
    pickItem: <Item>(items: readonly Item[]) => items[pickInteger(items.length)]!,
  };
}
