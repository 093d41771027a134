import { describe, expect, it } from 'vitest';

import { createDrinkSearch } from '../domain/drinkSearch';
import { CATALOG } from './catalog';

const searchDrinks = createDrinkSearch(CATALOG, 'US');

describe('searching the bundled catalog', () => {
  it.each([
    ['redbull', 'Red Bull Original'],
    ['celcius', 'Celsius Original'],
    ['ALANI NU', 'Alani Nu Energy'],
    ['white monster', 'Monster Zero Ultra (White)'],
    ['monster energy', 'Monster Original'],
    ['monstr', 'Monster Original'],
    ['coke', 'Coca-Cola'],
    ['coke zero', 'Coca-Cola Zero Sugar'],
    ['coffee', 'Brewed coffee'],
    ['expresso', 'Espresso (single)'],
    ['rock star', 'Rockstar Original'],
    ['riegn', 'Reign Total Body Fuel'],
    ['mtn dew', 'Mountain Dew'],
    ['five hour', '5-hour Energy Extra Strength'],
    ['mcdonalds', "McDonald's Coffee Medium"],
  ])('answers %j with %s first', (query, expected) => {
    expect(searchDrinks(query, [])[0].name).toBe(expected);
  });

  it('lists the 500 ml Monster first in the UK and EU', () => {
    const [firstDrink] = createDrinkSearch(CATALOG, 'UK-EU')('monster', []);
    expect(firstDrink.id).toBe('uk-eu-monster-original-500');
  });

  it('finds every drink by its full name', () => {
    const isFound = ({ name }) => searchDrinks(name, []).some((drink) => drink.name === name);
    expect(CATALOG.filter((drink) => !isFound(drink))).toEqual([]);
  });
});
