import { useMemo } from 'react';
import { CATALOG, findCatalogDrink } from '../../content/catalog';
import type { Drink } from '../../domain/drinks';
import { createDrinkSearch } from '../../domain/drinkSearch';
import { getMarket } from '../../domain/markets';
import { rankOwnDrinks } from '../../domain/ownDrinks';
import { getLocalDay } from '../../domain/time';
import { useAppState, useRuntime } from '../hooks/useRuntime';

export function useOwnDrinks(): Drink[] {
  const { clock } = useRuntime().services;
  const records = useAppState((state) => state.records);
  const today = useAppState((state) => getLocalDay(state.now, clock));
  const usualDrink = useAppState((state) => state.quit?.profile.usualDrink ?? null);
  return useMemo(
    () => rankOwnDrinks(records, today, usualDrink, findCatalogDrink),
    [records, today, usualDrink],
  );
}

export function useDrinkSearch(): (query: string) => Drink[] {
  const { regionCode } = useRuntime().services.locale;
  const searchDrinks = useMemo(
    () => createDrinkSearch(CATALOG, getMarket(regionCode)),
    [regionCode],
  );
  const ownDrinks = useOwnDrinks();
  return (query) => searchDrinks(query, ownDrinks);
}
