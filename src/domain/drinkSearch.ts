import type { CatalogDrink, Drink, Market } from './drinks';
import { createFuzzyPrefixMatcher, splitIntoWords } from './textMatching';

type DrinkSearch = (query: string, ownDrinks: readonly Drink[]) => Drink[];

interface IndexEntry {
  drink: Drink;
  /** The name's words concatenated, such as `redbullzero`. */
  compactName: string;
  /** Name and brand from each word onward (`redbullzero`, `bullzero`, `zero`), plus synonyms. */
  keys: string[];
}

interface QueryTerm {
  word: string;
  isFuzzyMatch: (key: string) => boolean;
}

/** In result order. */
const MATCH_TIERS = ['namePrefix', 'wordPrefix', 'substring', 'misspelling'] as const;
type MatchTier = (typeof MATCH_TIERS)[number];

/** The `brand` of unbranded drinks such as brewed coffee. It is not searchable. */
const GENERIC_BRAND = 'Generic';
const STOP_WORDS = ['energy', 'drink'];
const MAX_SHORT_WORD_LENGTH = 5;
const SYNONYMS: ReadonlyMap<string, string> = new Map([
  ['5', 'five'],
  ['coca', 'coke'],
  ['mountain', 'mtn'],
]);

/**
 * Indexes `catalog` once. The returned function lists the matching `ownDrinks` in their given
 * order, then catalog matches by tier, with `market` first within each tier.
 */
export function createDrinkSearch(catalog: readonly CatalogDrink[], market: Market): DrinkSearch {
  const brandsById = new Map(catalog.map((drink) => [drink.id, drink.brand]));
  const catalogEntries = [
    ...catalog.filter((drink) => drink.market === market),
    ...catalog.filter((drink) => drink.market !== market),
  ].map((drink) => createIndexEntry(drink, drink.brand));

  return (query, ownDrinks) => {
    const terms = parseQuery(query).map((word) => createQueryTerm(word, catalogEntries));
    if (terms.length === 0) {
      return removeDuplicates([...ownDrinks, ...catalogEntries.map((entry) => entry.drink)]);
    }
    const ownMatches = ownDrinks.filter(
      (drink) => getMatchTier(createIndexEntry(drink, brandsById.get(drink.id)), terms) !== null,
    );
    return removeDuplicates([...ownMatches, ...rankMatches(catalogEntries, terms)]);
  };
}

function createIndexEntry(drink: Drink, brand: string = GENERIC_BRAND): IndexEntry {
  const nameWords = splitIntoWords(drink.name);
  const isBrandIndexed = brand !== GENERIC_BRAND && !drink.name.includes(brand);
  const brandWords = isBrandIndexed ? splitIntoWords(brand) : [];
  const synonyms = nameWords.flatMap((word) => SYNONYMS.get(word) ?? []);
  return {
    drink,
    compactName: nameWords.join(''),
    keys: [...listSuffixes(nameWords), ...listSuffixes(brandWords), ...synonyms],
  };
}

function listSuffixes(words: readonly string[]): string[] {
  return words.map((_, index) => words.slice(index).join(''));
}

/** Drops stop words unless nothing else remains, so `monster energy` finds Monster Original. */
function parseQuery(query: string): string[] {
  const words = splitIntoWords(query);
  const significantWords = words.filter((word) => !STOP_WORDS.includes(word));
  return significantWords.length > 0 ? significantWords : words;
}

function createQueryTerm(word: string, catalogEntries: readonly IndexEntry[]): QueryTerm {
  // Short words are often one edit apart, so `cola` would otherwise match "Cold Brew".
  const isKnownShortWord =
    word.length <= MAX_SHORT_WORD_LENGTH &&
    catalogEntries.some((entry) => hasWordPrefix(entry, word));
  return { word, isFuzzyMatch: isKnownShortWord ? () => false : createFuzzyPrefixMatcher(word) };
}

function rankMatches(entries: readonly IndexEntry[], terms: readonly QueryTerm[]): Drink[] {
  const matches = entries.map((entry) => ({
    drink: entry.drink,
    tier: getMatchTier(entry, terms),
  }));
  return MATCH_TIERS.flatMap((tier) =>
    matches.filter((match) => match.tier === tier).map((match) => match.drink),
  );
}

function getMatchTier(entry: IndexEntry, terms: readonly QueryTerm[]): MatchTier | null {
  if (terms.every(({ word }) => hasWordPrefix(entry, word))) {
    const isNamePrefix = terms.some(({ word }) => entry.compactName.startsWith(word));
    return isNamePrefix ? 'namePrefix' : 'wordPrefix';
  }
  const unmatchedTerms = terms.filter(({ word }) => !entry.keys.some((key) => key.includes(word)));
  if (unmatchedTerms.length === 0) return 'substring';
  const isMisspelling = unmatchedTerms.every((term) => entry.keys.some(term.isFuzzyMatch));
  return isMisspelling ? 'misspelling' : null;
}

function hasWordPrefix(entry: IndexEntry, word: string): boolean {
  return entry.keys.some((key) => key.startsWith(word));
}

/** Keeps the first of the drinks that share an id, or that differ only in id and market. */
function removeDuplicates(drinks: readonly Drink[]): Drink[] {
  const seenIds = new Set<string>();
  const seenSignatures = new Set<string>();
  return drinks.filter(({ id, name, kind, caffeineMg, volumeMl, sugarFree }) => {
    const signature = `${name}|${kind}|${caffeineMg}|${volumeMl}|${sugarFree}`;
    const isDuplicate = seenIds.has(id) || seenSignatures.has(signature);
    seenIds.add(id);
    seenSignatures.add(signature);
    return !isDuplicate;
  });
}
