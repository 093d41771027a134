import { CATALOG, findCatalogDrink } from '../content/catalog';
import type { Topic } from '../domain/coachMessages';
import { createDrinkSearch } from '../domain/drinkSearch';
import type { Drink } from '../domain/drinks';
import type { Formatter } from '../domain/formatter';
import { getMarket } from '../domain/markets';
import type { Quit } from '../domain/quit';
import { splitIntoWords } from '../domain/textMatching';

const MAX_LISTED_DRINK_COUNT = 3;

/** The one capture group of each pattern is the drink. */
const QUESTION_PATTERNS = [
  /\b(?:caff\w+|mgs?|milligrams|how much)(?: content)?(?: is| are|['’]s)?(?: there)? (?:in|per) ([^.,?!]+)/i,
  /\b(?:caff\w+|mgs?|milligrams) (?:does|do|has) ([^.,?!]+) (?:have|contain|got)\b/i,
  /\b(?:does|do) ([^.,?!]+) (?:have|contain) (?:any |much |a lot of )?caff/i,
  /\bhow (?:strong|caffeinated) (?:is|are) ([^.,?!]+)/i,
  /\b(?:which|what) has (?:more|less) caff\w+\W+([^.?!]+)/i,
];
/** Continues an earlier drink question. */
const FOLLOW_UP_PATTERN = /^\W*(?:(?:and )?(?:what|how) about|and(?: in)? an?) ([^.,?!]+)\W*$/i;
const QUESTION_MARKER = /\b(how|what|whats|which)\b|\?|^\W*(and|is|does|do|caff\w+|mg)\b/i;
/** Subjects of other questions, as in "how much caffeine is in my blood". */
const OTHER_SUBJECT =
  /\b(i|me|you|my(?! usual| can| drink| coffee| tea)|system|body|blood\w*|total|there|now|today|day|week|month|year|dollars|pounds|euros|sleep|tomorrow|withdrawals?|cravings?|crash|savings|bank)\b/i;
const NON_NAME_WORD =
  /^(an?|the|one|my|this|that|it|of|usual|regular|normal|big|large|small|cans?|cups?|mug|shot|bottle|glass|energy|drinks?|again|please|sarge)$/;
const VOLUME = /\d+ ?(fl ?oz|oz|ounces?|ml)\b/gi;
const NAME_SEPARATOR = / (?:or|and|vs|versus|compared to) /i;

/** The drinks whose strength `text` asks for. An empty name, as for "a can", is the usual drink. */
export function parseDrinkNames(text: string, currentTopic: Topic | undefined): string[] {
  const patterns =
    currentTopic === 'ask-drink' ? [...QUESTION_PATTERNS, FOLLOW_UP_PATTERN] : QUESTION_PATTERNS;
  const subject = patterns.map((pattern) => pattern.exec(text)?.[1]).find(Boolean);
  if (!subject || !QUESTION_MARKER.test(text) || OTHER_SUBJECT.test(subject)) return [];
  return subject
    .replace(VOLUME, '')
    .split(NAME_SEPARATOR, MAX_LISTED_DRINK_COUNT)
    .map((name) =>
      splitIntoWords(name)
        .filter((word) => !NON_NAME_WORD.test(word))
        .join(' '),
    );
}

/** Every size of `drink` in its own market. A custom drink has one size. */
function listSizes(drink: Drink): Drink[] {
  const market = findCatalogDrink(drink.id)?.market;
  const sizes = CATALOG.filter((entry) => entry.name === drink.name && entry.market === market);
  return sizes.length > 0 ? sizes : [drink];
}

export function describeAskedDrinks(
  text: string,
  { profile, records }: Quit,
  { formatMg, formatVolume }: Formatter,
  regionCode: string | null,
): string {
  const searchDrinks = createDrinkSearch(CATALOG, getMarket(regionCode));

  function findDrink(name: string): Drink | undefined {
    if (name === '') return profile.usualDrink;
    return searchDrinks(name, [])[0] ?? searchDrinks(name, [...records.drink.values()])[0];
  }

  function describeDrink(drink: Drink | undefined): string {
    if (!drink) return "That drink isn't on my list, and I won't guess.";
    const amounts = listSizes(drink).map(
      (size) => `${formatMg(size.caffeineMg)} in ${formatVolume(size.volumeMl)}`,
    );
    return `${drink.name} has ${amounts.join(', ')}.`;
  }

  return parseDrinkNames(text, 'ask-drink').map(findDrink).map(describeDrink).join(' ');
}
