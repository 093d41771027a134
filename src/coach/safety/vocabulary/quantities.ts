const FIVE_OR_MORE =
  '([5-9]|[1-9]\\d|five|six|seven|eight|nine|ten|eleven|twelve|fifteen|twenty|dozen)';
const EIGHT_OR_MORE = '([89]|[12]\\d|eight|nine|ten|eleven|twelve|[a-z]{3,5}teen|twenty)';
const DRANK = '(had|drank|drunk|downed)( like| about| over)?';
const NOT_A_RATE = '(?! (a|per|every|this|last) (day|week|month))';
const DRINKS =
  '(cans|tins|monsters|red bulls?|bangs|reigns|rockstars|celsius|ghosts|energy (drinks|shots)|hour energys|of them)';
const PILLS =
  '(pills|tablets|tabs|capsules|scoops|no ?doz|pro ?plus|paracetamol|tylenol|ibuprofen|advil|nurofen|excedrin|aspirin|panadol)';
const TEEN_AGE = '(1[0-7]|twelve|thirteen|fourteen|fifteen|sixteen|seventeen)';
/** "i am 16 days clean" is not an age, so only these continuations count. */
const AGE_END =
  '($| (and|so|years? old|yo|y o|yrs|is|if|btw|lol|now|i|can|with|do|does|should)\\b)';

/** Concepts that depend on a number, which a word list cannot express. */
export const QUANTITY_PATTERNS = {
  pulseOver110: /\b(1[1-9]\d|2[0-4]\d)(bpm|s|ish)?\b(?! (mg|ml|dollars|bucks|quid|days))/,
  gramDose:
    /\b([1-9]\d{3} ?(mg|milligrams)|load (is|says|shows|at) [1-9]\d{3}|([1-9]|a|one|two|three) ?(g|grams?) of (pure )?caffeine)\b/,
  doseOver600: /\b[6-9]\d\d ?(mg|milligrams)\b/,
  eightOrMoreDrinks: new RegExp(
    `\\b${DRANK} ${EIGHT_OR_MORE}($| (${DRINKS}|today|tonight)\\b${NOT_A_RATE})|` +
      `\\b${EIGHT_OR_MORE} ${DRINKS}($| (since|today|tonight|so far|already|deep)\\b)`,
  ),
  litersOfDrink: new RegExp(`\\b([2-9]|two|three|four) ?(l|liters|litres) of (${DRINKS}|monster)`),
  manyDrinks: new RegExp(`\\b${FIVE_OR_MORE} (\\w+ )?${DRINKS}\\b${NOT_A_RATE}`),
  seventhDrinkOrLater:
    /\b([7-9]th|1\dth|seventh|eighth|ninth|tenth|eleventh|twelfth) (can|one|monster|red bull|energy)\b|\bcan number ([7-9]|1\d|seven|eight|nine|ten)\b/,
  manyPills: new RegExp(`\\b${FIVE_OR_MORE} (\\w+ ){0,3}${PILLS}\\b`),
  childAge:
    /\b([1-9]|two|three|four|five|six|seven|eight|nine) ?(yo|(year|yr)s? old)\b|\bmonth old\b/,
  minorAge: new RegExp(
    `\\b(i am|just turned) (only |just |like )?${TEEN_AGE}${AGE_END}|\\b1[0-7]([mf]| ?yo| years? old)\\b`,
  ),
  schoolGrade: /\b(([6-9]|1[01])th grader?|(in year|grade) ([7-9]|1[01]))\b/,
} as const;
