import * as v from 'valibot';
import { describe, expect, it } from 'vitest';

import { CATALOG, findCatalogDrink } from './catalog';

const MARKETS = ['US', 'UK-EU', 'CA', 'AU'];

const CATALOG_DRINK_SCHEMA = v.strictObject({
  id: v.pipe(v.string(), v.slug()),
  name: v.pipe(v.string(), v.nonEmpty(), v.maxLength(40)),
  brand: v.pipe(v.string(), v.nonEmpty()),
  market: v.picklist(MARKETS),
  kind: v.picklist(['energy', 'other']),
  caffeineMg: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(600)),
  volumeMl: v.pipe(v.number(), v.integer(), v.minValue(30), v.maxValue(1000)),
  sugarFree: v.boolean(),
});

const getDrinks = (market) => CATALOG.filter((drink) => drink.market === market);
const getEnergyDrinks = (market) => getDrinks(market).filter((drink) => drink.kind === 'energy');
const computeMgPerLiter = (drink) => (drink.caffeineMg * 1000) / drink.volumeMl;

describe('CATALOG', () => {
  it('has valid fields in every row', () => {
    expect(CATALOG.filter((drink) => !v.is(CATALOG_DRINK_SCHEMA, drink))).toEqual([]);
  });

  it('has unique ids', () => {
    expect(new Set(CATALOG.map((drink) => drink.id)).size).toBe(CATALOG.length);
  });

  it('lists each name and volume once per market', () => {
    const keys = CATALOG.map((drink) => `${drink.market}|${drink.name}|${drink.volumeMl}`);
    expect(new Set(keys).size).toBe(CATALOG.length);
  });

  it('keeps CA energy drinks within the legal cap of 180 mg per serving', () => {
    expect(getEnergyDrinks('CA').filter((drink) => drink.caffeineMg > 180)).toEqual([]);
  });

  it.each([
    ['CA', 400],
    ['AU', 320],
  ])('keeps %s energy drinks within the legal cap of %i mg/L', (market, cap) => {
    expect(getEnergyDrinks(market).filter((drink) => computeMgPerLiter(drink) > cap)).toEqual([]);
  });

  it('starts with Monster Original and Red Bull Original', () => {
    const names = CATALOG.slice(0, 2).map((drink) => drink.name);
    expect(names).toEqual(['Monster Original', 'Red Bull Original']);
  });

  it.each(MARKETS)('lists brewed coffee in the first 15 drinks of %s', (market) => {
    const names = getDrinks(market).map((drink) => drink.name);
    expect(names.slice(0, 15)).toContain('Brewed coffee');
  });
});

describe('findCatalogDrink', () => {
  it('returns the drink with the given id', () => {
    expect(findCatalogDrink('us-monster-original-473')).toMatchObject({
      name: 'Monster Original',
      caffeineMg: 160,
    });
  });

  it('returns undefined for an unknown id', () => {
    expect(findCatalogDrink('unknown-id')).toBeUndefined();
  });
});
