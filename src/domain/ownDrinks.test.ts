import { expect, it } from 'vitest';
import {
  buildLog,
  buildRecords,
  ENERGY_DRINK,
  getDay,
  getInstant,
} from '../../test/support/builders';
import { findCatalogDrink } from '../content/catalog';
import { rankOwnDrinks } from './ownDrinks';

const CUSTOM_DRINKS = ['first', 'second'].map((id) => ({ ...ENERGY_DRINK, id }));

function rankDrinkIds(dayNumbersById: Record<string, number[]>) {
  const log = Object.entries(dayNumbersById).flatMap(([id, dayNumbers]) =>
    dayNumbers.map((dayNumber) => buildLog(getInstant(dayNumber), 1, { id })),
  );
  return rankOwnDrinks(
    buildRecords({ log, drink: CUSTOM_DRINKS }),
    getDay(31),
    ENERGY_DRINK,
    findCatalogDrink,
  ).map(({ id }) => id);
}

it('lists a custom drink that was logged 5 times first', () => {
  expect(rankDrinkIds({ second: [2, 3, 4, 5, 6], [ENERGY_DRINK.id]: [31] })).toEqual([
    'second',
    ENERGY_DRINK.id,
    'first',
  ]);
});

it('breaks ties by recency', () => {
  expect(rankDrinkIds({ first: [5], second: [6] })).toEqual(['second', 'first', ENERGY_DRINK.id]);
});

it('ignores logs older than 30 days', () => {
  expect(rankDrinkIds({ second: [1] })).toEqual([ENERGY_DRINK.id, 'first', 'second']);
});
