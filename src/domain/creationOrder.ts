import type { Instant } from './time';

interface CreatedRecord {
  id: string;
  createdAt: Instant;
}

/** Oldest first. Ties break by id, so that every device gets the same order. */
export function compareByCreation(first: CreatedRecord, second: CreatedRecord): number {
  return first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1);
}
