import { addDays, type Day } from './days';
import type { Drink } from './drinks';
import { listLogs } from './logs';
import type { Records } from './records';

const RANKED_DAY_COUNT = 30;

/**
 * The user's drinks in search order: by entries in the last 30 days, ties by recency, then the usual
 * drink, then the other custom drinks.
 */
export function rankOwnDrinks(
  records: Records,
  today: Day,
  usualDrink: Drink | null,
  findCatalogDrink: (id: string) => Drink | undefined,
): Drink[] {
  const logs = listLogs(records.logsByDay, addDays(today, 1 - RANKED_DAY_COUNT), RANKED_DAY_COUNT);
  // Counting from the newest log orders the map by recency, which the stable sort keeps for ties.
  const entryCounts = new Map<string, number>();
  for (const { drink } of logs.reverse()) {
    entryCounts.set(drink.id, (entryCounts.get(drink.id) ?? 0) + 1);
  }
  const loggedDrinks = [...entryCounts]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .flatMap(([id]) => records.drink.get(id) ?? findCatalogDrink(id) ?? []);

  const drinks = [...loggedDrinks, ...(usualDrink ? [usualDrink] : []), ...records.drink.values()];
  return [...new Map(drinks.map((drink) => [drink.id, drink])).values()];
}
