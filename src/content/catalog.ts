import type { CatalogDrink } from '../domain/drinks';
import drinks from './drinks.json';

/**
 * Ordered by estimated popularity within each market. Stored logs reference the ids, so an id is
 * never renamed or reused. The JSON import widens `kind` and `market` to `string`;
 * catalog.test.ts validates both.
 */
export const CATALOG = drinks as readonly CatalogDrink[];

const DRINKS_BY_ID: ReadonlyMap<string, CatalogDrink> = new Map(
  CATALOG.map((drink) => [drink.id, drink]),
);

export function findCatalogDrink(id: string): CatalogDrink | undefined {
  return DRINKS_BY_ID.get(id);
}
