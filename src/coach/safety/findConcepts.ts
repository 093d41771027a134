import { createConceptMatcher } from '../classifier/concepts';
import type { Tokens } from './parseClauses';
import { VOCABULARY } from './vocabulary';

const FIVE_OR_MORE =
  '([5-9]|[1-9]\\d|five|six|seven|eight|nine|ten|eleven|twelve|fifteen|twenty|dozen)';
const DRINKS =
  '(cans|tins|monsters|red bulls?|bangs|reigns|rockstars|celsius|ghosts|energy (drinks|shots)|of them)';
const PILLS = '(pills|tablets|tabs|capsules|scoops|no ?doz|pro ?plus)';
const TEEN_AGE = '(1[0-7]|twelve|thirteen|fourteen|fifteen|sixteen|seventeen)';
/** "i am 16 days clean" is not an age, so only these continuations count. */
const AGE_END =
  '($| (and|so|years? old|yo|y o|yrs|is|if|btw|lol|now|i|can|with|do|does|should)\\b)';

/** Concepts that depend on a number, which a word list cannot express. */
const QUANTITY_PATTERNS = {
  pulseOver110: /\b(1[1-9]\d|2[0-4]\d)(bpm|s|ish)?\b(?! (mg|ml|dollars|bucks|quid|days))/,
  gramDose:
    /\b([1-9]\d{3} ?(mg|milligrams)|([1-9]|a|one|two|three) ?(g|grams?) of (pure )?caffeine)\b/,
  manyDrinks: new RegExp(`\\b${FIVE_OR_MORE} (\\w+ )?${DRINKS}\\b(?! (a|per|every) (day|week))`),
  manyPills: new RegExp(`\\b${FIVE_OR_MORE} (\\w+ ){0,3}${PILLS}\\b`),
  childAge:
    /\b([1-9]|two|three|four|five|six|seven|eight|nine) ?(yo|(year|yr)s? old)\b|\bmonth old\b/,
  minorAge: new RegExp(
    `\\b(i am|just turned) (only |just |like )?${TEEN_AGE}${AGE_END}|\\b1[0-7]([mf]| ?yo| years? old)\\b`,
  ),
  schoolGrade: /\b(([6-9]|1[01])th grader?|(in year|grade) ([7-9]|1[01]))\b/,
} as const;

export type Concept = keyof typeof VOCABULARY | keyof typeof QUANTITY_PATTERNS;

const matchVocabulary = createConceptMatcher(
  Object.fromEntries(
    Object.entries(VOCABULARY).map(([concept, phrases]) => [concept, phrases.split(/,\s+/)]),
  ),
);

export function findConcepts(tokens: Tokens): ReadonlySet<string> {
  const text = tokens.join(' ');
  const quantities = Object.entries(QUANTITY_PATTERNS)
    .filter(([, pattern]) => pattern.test(text))
    .map(([concept]) => concept);
  return new Set([...matchVocabulary(tokens), ...quantities]);
}
