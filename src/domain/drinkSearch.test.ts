import { describe, expect, it } from 'vitest';

import { createDrinkSearch } from './drinkSearch';

function createDrink(name, overrides = {}) {
  return {
    id: name,
    name,
    kind: 'energy',
    caffeineMg: 160,
    volumeMl: 473,
    sugarFree: false,
    ...overrides,
  };
}

function createCatalogDrink(name, overrides = {}) {
  return createDrink(name, { brand: 'Generic', market: 'US', ...overrides });
}

function searchIds(query, { catalog = [], ownDrinks = [], market = 'US' }) {
  return createDrinkSearch(catalog, market)(query, ownDrinks).map((drink) => drink.id);
}

describe('result order', () => {
  it('lists own drinks, then the catalog, for an empty query', () => {
    const catalog = [createCatalogDrink('Volt'), createCatalogDrink('Amp')];
    const ownDrinks = [createDrink('Zap')];
    expect(searchIds('', { catalog, ownDrinks })).toEqual(['Zap', 'Volt', 'Amp']);
  });

  it('ranks name prefix, word prefix, substring, then misspelling', () => {
    const expected = ['Charge Up', 'Blue Charge', 'Recharge', 'Charje'];
    const catalog = [...expected].reverse().map((name) => createCatalogDrink(name));
    expect(searchIds('charge', { catalog })).toEqual(expected);
  });

  it('keeps the given order of own drinks regardless of tier', () => {
    const ownDrinks = [createDrink('Megavolt'), createDrink('Amp'), createDrink('Volt')];
    expect(searchIds('volt', { ownDrinks })).toEqual(['Megavolt', 'Volt']);
  });

  it('ranks an own substring match above a catalog prefix match', () => {
    const drinks = { catalog: [createCatalogDrink('Volt')], ownDrinks: [createDrink('Megavolt')] };
    expect(searchIds('volt', drinks)).toEqual(['Megavolt', 'Volt']);
  });

  it('ranks the device market first within a tier', () => {
    const catalog = [createCatalogDrink('Volt A'), createCatalogDrink('Volt B', { market: 'AU' })];
    expect(searchIds('volt', { catalog, market: 'AU' })).toEqual(['Volt B', 'Volt A']);
  });

  it('ranks by tier before market', () => {
    const catalog = [createCatalogDrink('Megavolt'), createCatalogDrink('Volt', { market: 'AU' })];
    expect(searchIds('volt', { catalog })).toEqual(['Volt', 'Megavolt']);
  });
});

describe('matching', () => {
  it.each([
    ['case', 'VOLT'],
    ['accents', 'acai'],
    ['missing spaces', 'voltzero'],
    ['extra spaces', '  vo lt '],
    ['punctuation', 'volt-zero!'],
    ['word order', 'acai volt'],
    ['stop words', 'volt energy drink'],
    ['a misspelling', 'volt zeor'],
  ])('tolerates %s', (_description, query) => {
    const ownDrinks = [createDrink('Volt, "Zero" Açaí', { id: 'volt' }), createDrink('Amp')];
    expect(searchIds(query, { ownDrinks })).toEqual(['volt']);
  });

  it.each([
    ['モンスター', 'モンス'],
    ['东鹏特饮', '特饮'],
    ['Адреналин', 'АДРЕН'],
    ['핫식스', '핫시'],
    ['كود ريد', 'ريد'],
  ])('finds the non-Latin name %s by %s', (name, query) => {
    const ownDrinks = [createDrink('Amp'), createDrink(name)];
    expect(searchIds(query, { ownDrinks })).toEqual([name]);
  });

  it('matches a brand that is not part of the name', () => {
    const catalog = [createCatalogDrink('Volt', { brand: 'Acme' })];
    expect(searchIds('acme', { catalog })).toEqual(['Volt']);
  });

  it('matches an own drink by its catalog brand', () => {
    const catalog = ['Amp', 'Volt'].map((name) => createCatalogDrink(name, { brand: 'Acme' }));
    const ownDrinks = [createDrink('Volt')];
    expect(searchIds('acme', { catalog, ownDrinks })).toEqual(['Volt', 'Amp']);
  });

  it('does not match the generic brand', () => {
    expect(searchIds('generic', { catalog: [createCatalogDrink('Tea')] })).toEqual([]);
  });

  it('searches for a stop word that is the whole query', () => {
    const catalog = [createCatalogDrink('Amp'), createCatalogDrink('Volt Energy')];
    expect(searchIds('energy', { catalog })).toEqual(['Volt Energy']);
  });

  it('does not treat a short catalog word as a misspelling', () => {
    const drinks = { catalog: [createCatalogDrink('Cola')], ownDrinks: [createDrink('Cold Brew')] };
    expect(searchIds('cola', drinks)).toEqual(['Cola']);
  });

  it('requires every query word to match', () => {
    expect(searchIds('volt mango', { catalog: [createCatalogDrink('Volt Zero')] })).toEqual([]);
  });
});

describe('duplicates', () => {
  it('omits a catalog drink with the id of an own drink', () => {
    const catalog = [createCatalogDrink('Volt')];
    const ownDrinks = [createDrink('Volt', { caffeineMg: 150 })];
    expect(searchIds('', { catalog, ownDrinks })).toEqual(['Volt']);
  });

  it('omits an identical drink from another market', () => {
    const catalog = ['US', 'CA'].map((market) =>
      createCatalogDrink('Volt', { id: market, market }),
    );
    expect(searchIds('volt', { catalog, market: 'CA' })).toEqual(['CA']);
  });

  it('keeps drinks that differ in volume', () => {
    const catalog = [
      createCatalogDrink('Volt'),
      createCatalogDrink('Volt', { id: 'small', volumeMl: 250 }),
    ];
    expect(searchIds('volt', { catalog })).toEqual(['Volt', 'small']);
  });
});
